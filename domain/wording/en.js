export default {
  clock: {
    yesterday: 'yesterday at {{time}}',
    today: 'today at {{time}}',
    tomorrow: 'tomorrow at {{time}}',
    dated: '{{date}} at {{time}}',
    elsewhere: '{{time}} in {{place}}',
    span: '{{start}} to {{end}}',
  },
  input: {
    required: 'Please fill this in.',
    choose: 'Please choose one.',
    text: 'This must be text.',
    tooLong: 'Use at most {{most}} characters.',
    hiddenCharacters: 'This holds characters that cannot be shown. Retype it.',
    time: 'Type a time such as 8, 8:30, 8 pm or 20:00.',
    timeRepeated: 'This time is already in the list.',
    timesCount: 'Give from 1 to {{most}} times a day.',
    days: 'Choose at least one day.',
    weekday: 'A day is a number from 0 (Sunday) to 6 (Saturday).',
    date: 'Type a real date, such as 2027-03-14 or 14 March 2027.',
    dateAmbiguous:
      '“{{text}}” could be day first or month first. Type the month in words, such as 2 March 2027.',
    endBeforeStart: 'The last day is before the first day.',
    instant: 'Give a time in ISO 8601 with its offset: 2027-03-14T08:00:00Z.',
    wholeNumber: 'Type a whole number from {{least}} to {{most}}.',
    quantity: 'Type just the amount, such as 2, ½, 1/2, 0.5 or 1 1/2.',
    quarters: 'Use wholes, halves or quarters, such as 1, 0.5 or 0.25.',
    quantityRange: 'Type an amount from {{least}} to {{most}}.',
    amountTooLarge:
      'One dose can be at most {{most}}. Check the unit, and that this is not the strength.',
    otherUnit: 'This is not the unit chosen for this medicine.',
    oneRepeat: 'Give only one of days, everyDays and everyMonths.',
    unknownField: 'There is no field “{{field}}” here.',
    schedulesCount: 'A medicine can have at most {{most}} schedules or steps.',
    schedulesOrAsNeeded: 'Give either schedules or asNeeded, and not both.',
    scheduleOrSchedules: 'Give either schedule or schedules, and not both.',
    gapHours: 'Type a number of hours, at most {{most}}.',
    overDayLimit: 'One dose is more than this. Check both amounts.',
    noAmounts: 'Give an amount for at least one day.',
    pastStart: 'A change cannot start in the past. Leave this empty for today.',
    drugCode: 'A drug code (RxCUI) is made of digits only. It can be left out.',
    zone: 'Choose a time zone such as Europe/Berlin.',
    contact: 'Type an e-mail address or a phone number.',
    email:
      'This e-mail address is not complete. It looks like ann@example.com.',
    phone:
      'This phone number is not complete. Start with the country code, as in +1 415 555 0123.',
    numberToCall: 'Type a phone number in digits, such as +1 415 555 0123.',
    code: 'The code has 6 digits.',
    decimal: 'Type a number such as 36.8 or 36,8, with at most two decimals.',
    range: '{{what}} must be from {{least}} to {{most}} {{unit}}.',
    swapped:
      'The lower number must be less than the upper one. Are they swapped?',
    unit: 'Use one of these units: {{units}}.',
    area: 'Please choose an area.',
    geohash: 'An area is a geohash of exactly 5 characters.',
    services: 'Choose at least one service.',
    currency: 'This is not a currency’s code. Type one such as USD or EUR.',
    rate: 'Type an hourly rate from 0.01 to {{most}}.',
    invitation: 'An invitation code has 8 letters and digits.',
  },
  refusal: {
    invalid: '{{reason}}',
    notFound: 'This does not exist, or you are not in its care circle.',
    bookingOver:
      'Your booking ended more than 24 hours ago, so you can no longer see or write anything here.',
    notYours: 'You can change only the entries that you wrote.',
    inPast: 'This time has already passed. Check the date, year and time.',
    inFuture: 'This time is still to come. Check the date and time.',
    noArea: 'Choose the area where the senior lives first.',
    bookingLength: 'A booking lasts from 2 hours to 14 days.',
    bookingTooSoon: 'A booking must start at least 3 hours from now.',
    bookingTooFar: 'A booking can start at most a year from now.',
    notOffered: 'This caretaker does not offer that service in this area.',
    notAvailable: 'This caretaker is not available at that time.',
    rateChanged: 'The caretaker’s rate has changed. Search again to see it.',
    overlap: 'You have already accepted a booking at that time.',
    notApproved:
      'Your profile must be approved before you can accept a booking.',
    bookingState: 'This booking is {{state}}, so that is no longer possible.',
    tooLateToCancel:
      'A booking can be cancelled only until 2 hours before it starts.',
    notCompleted: 'A booking can be rated once it is completed.',
    alreadyRated: 'This booking has already been rated.',
    badPhoto: 'This is not a JPEG or PNG photo of at most 50 megapixels.',
    profileChanged:
      'This profile changed while you were reading it. Please read it again.',
    noInformation: 'Information unavailable',
    notAllowed: 'Your role in this care circle does not allow this.',
    signedOut: 'Please sign in again.',
    profileNeeded: 'Choose a role, and give your name and time zone.',
    wrongInvitation:
      'That invitation code is wrong, used or expired. Ask for a new one.',
    alreadyMember: 'You are already in this care circle.',
    seniorTaken: 'This profile already belongs to a senior’s own account.',
    seniorStays: 'A senior cannot be removed from their own care circle.',
    lastMember:
      'You are the only one in this care circle. Invite someone before you leave.',
    tooMany: 'The limit of {{most}} {{things}} has been reached.',
    tooFast: 'Too many tries. Please wait {{minutes}} min and try again.',
    tooLarge: 'The request is too large.',
    unreadable:
      'The request could not be read. Send well-formed JSON in UTF-8.',
    tooOld: 'This change is over a year old. Check the date on the phone.',
    rangeTooLong: 'Ask for at most {{most}} days at a time.',
    rangeBackwards: '“from” is later than “to”.',
    keyReused: 'This Idempotency-Key was already used for another request.',
    noSender: {
      email: 'This server cannot send e-mail. Use a phone number.',
      phone: 'This server cannot send text messages. Use an e-mail address.',
    },
    sendFailed: 'The code could not be sent. Please try again in a moment.',
    alreadyEnded: 'The last day has already passed. Check its date and year.',
    idTaken: 'A record with this id already exists.',
    schedulesClash:
      'Two schedules both give a dose on {{date}} at {{time}}. Make them one, with the whole amount.',
    severalSchedules:
      'This medicine has several schedules. Send them all, as “schedules”.',
    severalAmounts:
      'This medicine has several amounts. Send “schedules”, each with its amount.',
    changePlanned:
      'Another change is planned from {{date}}. Give the day on which yours starts, and it will take that one’s place.',
    startsTooLate: 'A change can start at most a year from now.',
    tooFarBack: 'This can lie at most {{most}} days in the past.',
    longBeforeDue:
      'This is over 2 days before the dose was due. Check the date.',
    pauseTooLong:
      'A pause can end at most {{most}} days from now. It can be made longer later.',
    pauseBackwards: 'A pause must end after it starts.',
    hasRecords:
      '{{name}} has recorded doses, so it cannot be deleted. Stop it instead.',
    staleEdit:
      '{{what}} was changed by {{who}} in the meantime, so your change was not saved.\n\nIt now says: {{theirs}}\n\nYou had: {{yours}}',
    deletedMeanwhile:
      'This was deleted in the meantime, so your change was not saved.',
    takenMeanwhile:
      'That dose of {{name}} was taken in the meantime, so your change was not saved. Please make it again.',
    recordChanged:
      'The record of this dose was changed in the meantime. Please look at it again.',
    updateApp:
      'This app is too old for the server. Please update it. Your changes are kept on the phone until then.',
    updateServer:
      'The server is too old for this app. Your changes are kept on the phone until it is updated.',
    notAtBox: 'Only the senior, or someone at the box, can say what was taken.',
    movedMeanwhile:
      '{{name}} was moved or stopped in the meantime. Check where its pills are.',
    outingTooLong: 'Doses can be taken along for at most {{most}} days.',
    tooLateToSnooze:
      'This dose is about to count as missed, so it cannot be snoozed.',
    compartmentTaken:
      'Compartment {{no}} holds {{name}}. A compartment holds one medicine.',
    notDue: 'Only a dose that is due can be snoozed.',
    snoozedEnough:
      'This dose has been snoozed {{most}} times. That is the limit.',
    noBox: 'No pill box is paired.',
    otherBox: 'This came from a pill box that is no longer paired.',
    tooEarlyToUnlock:
      'It is too early to unlock compartment {{no}}. It opens for its next dose {{when}}.',
  },
  things: {
    pauses: 'pauses',
    members: 'people in a care circle',
    seniors: 'care circles',
  },
  notice: {
    missed: {
      title_one: '{{senior}} may have missed a dose',
      title_other: '{{senior}} may have missed {{count}} doses',
    },
    corrected: {title: 'Correction: news of {{senior}}’s medicine'},
    refill: {
      title: '{{senior}} needs a refill',
      title_order: '{{senior}} needs to order more medicine',
      title_fillAndOrder: '{{senior}} needs to order more medicine',
      none: '{{name}} has run out.',
      left: '{{name}} has {{amount}} left.',
      fill: 'Fill compartment {{no}} from the {{amount}} at home.',
      topUp: 'Top it up from the {{amount}} at home.',
      order: 'Order more.',
    },
    tooMuch: {
      title: '{{senior}} may have taken too much',
      loss: 'Compartment {{no}} holds {{amount}} of {{name}} fewer than it should, and no recorded dose explains that.',
    },
    lidForced: {
      title: 'A locked lid of {{senior}}’s pill box was opened',
      body: 'Compartment {{no}} ({{name}}) was opened on {{when}}, although it was locked. Please check what was taken.',
    },
    boxTrouble: {
      title: '{{senior}}’s pill box needs attention',
      title_mended: 'Good news of {{senior}}’s pill box',
      lowBattery:
        'Its battery is at {{battery}}%. Charge it: when it is nearly flat, every lock opens.',
      lowBattery_mended: 'Its battery has been charged.',
      flatBattery: 'Its battery is flat, so every lock is open. Charge it now.',
      flatBattery_mended:
        'Its battery has been charged, and its locks hold again.',
      reset:
        'It was reset. It does not ring or lock until a phone has set it up again.',
      reset_mended:
        'It was reset, and has been set up again. Openings just before may have been lost.',
      noPhone:
        'No phone is paired with it, so openings go unheard and changes do not reach it. Pair a phone.',
      noPhone_mended: 'A phone is paired with it again.',
      silent:
        'It has not been heard from for 24 hours, while doses were due. Bring a paired phone near it, with the app open.',
      silent_mended: 'It has been heard from again.',
    },
    paused: {
      title: 'Medicine is paused for {{senior}}',
      body: 'All medicines are paused from {{from}} until {{until}}. They do not ring, and no dose counts as missed.',
      body_named:
        '{{name}} is paused from {{from}} until {{until}}. It does not ring, and no dose counts as missed.',
    },
    resumed: {
      title: 'A pause has ended for {{senior}}',
      body: 'The pause of all medicines from {{from}} ended on {{until}}.',
      body_named: 'The pause of {{name}} from {{from}} ended on {{until}}.',
    },
    openedAgain: {
      title: '{{senior}}’s pill box was opened again',
      body: 'Compartment {{no}} ({{name}}) was opened on {{when}}. That dose was already recorded. Please check that it was not taken twice.',
    },
    wrongCompartment: {
      title: '{{senior}} opened the wrong compartment',
      body: 'Compartment {{no}} was opened on {{when}}, while compartment {{dueNo}} was due. Please check what was taken.',
    },
    boxBehind: {
      title: 'A change has not reached {{senior}}’s pill box',
      body: 'Compartment {{no}} still follows its old schedule, which is wrong from {{when}}. Bring a paired phone near the box, with the app open.',
    },
    dose: {
      missed: '{{name}}, {{amount}}, due {{due}}: nothing recorded.',
      taken: '{{name}}, {{amount}}, due {{due}}: marked taken on {{acted}}.',
      opened: '{{name}}, {{amount}}, due {{due}}: box opened on {{acted}}.',
      skipped: '{{name}}, {{amount}}, due {{due}}: skipped on purpose.',
      unscheduled:
        '{{name}}, {{amount}}, due {{due}}: the schedule had been changed.',
      surplus:
        '{{name}}, due {{due}}: {{amount}} came out of the box, which is more than the dose.',
      putBack: '{{name}}, on {{due}}: the pills too many were put back.',
      paused: '{{name}}, {{amount}}, due {{due}}: it was paused.',
      unplanned:
        '{{name}}, {{amount}}, on {{due}}: an extra dose, outside its schedule.',
      tooSoon:
        '{{name}}, {{amount}}, on {{due}}: closer to another dose than its label allows.',
      overDayLimit:
        '{{name}}, {{amount}}, on {{due}}: more than its label allows in 24 hours.',
      allowed:
        '{{name}}, {{amount}}, on {{due}}: a record was corrected, and its label allows this dose.',
      undone:
        '{{name}}, {{amount}}, on {{due}}: that record was a mistake, and was taken back.',
    },
    round: '{{list}}, due {{due}}: nothing recorded.',
    inRound: '{{name}} ({{amount}})',
    earlier_one: 'And 1 earlier dose.',
    earlier_other: 'And {{count}} earlier doses.',
    heard: {
      phone: 'Their phone was last heard from on {{when}}.',
      box: 'The pill box was last heard from on {{when}}.',
    },
    unheard: {
      unpairedBox:
        'No phone is paired with the pill box, so it may have been opened.',
      phone: 'Their phone has not been heard from since the dose was due.',
      box: 'The pill box has not been heard from since the dose was due, so it may have been opened.',
    },
    zone: 'Times are {{place}} time.',
  },
};
