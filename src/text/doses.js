export default {
  today: {
    nextDose: 'Next dose',
    today: 'All of today',
    tomorrow: 'Tomorrow',
    yesterday: 'Not on time yesterday',
    toTake_zero: 'All done for now',
    toTake_one: '1 medicine left to take',
    toTake_other: '{{count}} medicines to take',
    nothing: 'Nothing scheduled',
    addSchedule: 'Add schedule',
    refill: 'Time to refill {{name}}',
    zone: {
      title: 'Times here are {{home}} time',
      text: 'It is {{homeTime}} in {{home}}. This phone is on {{here}} time, where it is {{hereTime}}.',
    },
    week: {
      title: 'Last 7 days',
      taken: 'On time',
      late: 'Late',
      skipped: 'Skipped',
      missed: 'Missed',
    },
  },
  dose: {
    state: {
      pending: 'Coming up',
      due: 'Due now',
      taken: 'Taken',
      late: 'Taken late',
      skipped: 'Skipped',
      missed: 'Missed',
    },
    action: {
      taken: 'Taken',
      early: 'I took it early',
      past: 'I did take it',
      snooze: 'Snooze 10 min',
      skip: 'Skip',
      undo: 'Undo',
    },
    recorded: {
      taken: 'Marked by {{who}} {{when}}',
      skipped: 'Skipped by {{who}} {{when}}',
      opened: 'Box opened {{when}}',
    },
    caution: {
      early: 'It is not yet time for this dose.',
      past: 'The time for this dose has passed. Do not double up. If in doubt, ask a pharmacist.',
      opened:
        'If compartment {{no}} was already opened for this dose, do not take more.',
      wasOpened:
        'Compartment {{no}} was opened {{when}}. If you took this dose then, do not take more.',
      empty: 'The stock says that no pills are left.',
    },
    fromCompartment: '{{pills}} from compartment {{no}}',
    lastTaken: 'Last taken {{when}}.',
    snoozedUntil: 'Snoozed until {{time}}',
    noSnoozes: 'This dose cannot be snoozed again.',
  },
  reminders: {
    doseChannel: 'Dose reminders',
    noticeChannel: 'Missed doses and refills',
    testTitle: 'This is a test reminder',
    testBody: 'Reminders work on this phone.',
    show: 'Show me',
    denied: {
      title: 'Reminders are switched off',
      text: 'This phone does not let the app notify you, so it cannot tell you about a dose.',
      mend: 'Allow notifications',
    },
    inexact: {
      title: 'Reminders may come late',
      text: 'This phone can hold a reminder back for an hour, unless you allow “Alarms & reminders”.',
      mend: 'Allow alarms',
    },
  },
};
