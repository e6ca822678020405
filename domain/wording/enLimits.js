export default {
  refusal: {
    tooMany_currentMedicines:
      'At most {{most}} medicines can be taken at one time. Stop one that is no longer taken.',
    tooMany_medicines:
      'The limit of {{most}} medicines, with the stopped ones, has been reached. Start an old one again, or delete one that was never taken.',
    tooMany_dosesADay:
      'All medicines together can have at most {{most}} doses a day. Check their times, and stop any that is no longer taken.',
    tooMany_medicineKilobytes:
      'The history of changes to these medicines is full, at {{most}} KB. A medicine can still be stopped, and doses recorded. For other changes, start a new profile.',
    tooMany_readings:
      'The limit of {{most}} readings in 90 days has been reached.',
    tooMany_milestones:
      'The limit of {{most}} milestones in two years has been reached.',
    tooMany_appointments:
      'The limit of {{most}} coming appointments has been reached.',
    tooMany_outings: 'The limit of {{most}} outings at once has been reached.',
    tooMany_boxSettings:
      'The pill box told of more than {{most}} settings. Unpair it, and pair it again.',
    tooMany_dosesDaily:
      'The limit of {{most}} extra doses in one day has been reached.',
    tooMany_movesDaily:
      'The limit of {{most}} refills and counts in one day has been reached.',
    tooMany_pausesDaily:
      'The limit of {{most}} pauses that end on one day has been reached.',
    tooMany_outingsDaily:
      'The limit of {{most}} outings that end on one day has been reached.',
    tooMany_appointmentsDaily:
      'The limit of {{most}} appointments on one day has been reached.',
    tooOld_history:
      'This change lies too far back for a history this large. Only the last {{most}} days can be changed.',
  },
  notice: {
    missed: {
      title_outage_one: 'No record yet of one of {{senior}}’s doses',
      title_outage_other: 'No record yet of {{count}} of {{senior}}’s doses',
      outage:
        'Our server was down from {{from}} until {{until}}, so what was taken may not have reached it yet. Please ask, or have the app opened.',
    },
  },
};
