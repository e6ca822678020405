export default {
  clock: {
    yesterday: 'yesterday at {{time}}',
    today: 'today at {{time}}',
    tomorrow: 'tomorrow at {{time}}',
    dated: '{{date}} at {{time}}',
  },
  pills_one: '1 pill',
  pills_other: '{{count}} pills',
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
    wholePills:
      'Use whole pills only. If you split tablets, count each piece as one pill, here and in the stock.',
    drugCode: 'A drug code (RxCUI) is made of digits only. It can be left out.',
    zone: 'Choose a time zone such as Europe/Berlin.',
    contact: 'Type an e-mail address or a phone number.',
    email:
      'This e-mail address is not complete. It looks like ann@example.com.',
    phone:
      'This phone number is not complete. Start with the country code, as in +1 415 555 0123.',
    code: 'The code has 6 digits.',
    invitation: 'An invitation code has 8 letters and digits.',
  },
  refusal: {
    invalid: '{{reason}}',
    notFound: 'This does not exist, or you are not in its care circle.',
    notAllowed: 'Your role in this care circle does not allow this.',
    signedOut: 'Please sign in again.',
    wrongCode:
      'That code is wrong or has expired. Check it, or ask for a new one.',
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
    idTaken: 'A medicine with this id already exists.',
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
    medicines: 'medicines',
    edits: 'changes to one medicine',
    members: 'people in a care circle',
    seniors: 'care circles',
  },
  reminder: {
    title: 'Time for your {{time}} medicine',
    titleFor: 'Time for {{senior}}’s {{time}} medicine',
    loose: '{{name}}: {{pills}}.',
    boxed:
      '{{name}}: {{pills}} from compartment {{no}}. If it was already opened, do not take more.',
    opened:
      '{{name}}: compartment {{no}} was opened at {{time}}. If the dose was taken then, do not take more.',
    lastTitle: 'Medicine is due. Please open the app',
    last: 'This is the last reminder until the app is opened.',
  },
  signIn: {
    title: 'Your sign-in code',
    body: 'Your Senior Medicine Reminder code is {{code}}. It works once, for {{minutes}} minutes. Do not share it.',
  },
  notice: {
    missed: {
      title_one: '{{senior}} may have missed a dose',
      title_other: '{{senior}} may have missed {{count}} doses',
    },
    corrected: {title: 'Correction: news of {{senior}}’s medicine'},
    refill: {
      title: '{{senior}} needs a refill',
      body_zero: '{{name}} has run out.',
      body_one: '{{name}} has 1 pill left.',
      body_other: '{{name}} has {{count}} pills left.',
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
      missed: '{{name}}, due {{due}}: nothing recorded.',
      taken: '{{name}}, due {{due}}: marked taken on {{acted}}.',
      opened: '{{name}}, due {{due}}: box opened on {{acted}}.',
      skipped: '{{name}}, due {{due}}: skipped on purpose.',
      unscheduled: '{{name}}, due {{due}}: the schedule had been changed.',
    },
    earlier_one: 'And 1 earlier dose.',
    earlier_other: 'And {{count}} earlier doses.',
    heard: {
      phone: 'Their phone was last heard from on {{when}}.',
      box: 'The pill box was last heard from on {{when}}.',
    },
    unheard: {
      phone: 'Their phone has not been heard from since the dose was due.',
      box: 'The pill box has not been heard from since the dose was due, so it may have been opened.',
    },
    zone: 'Times are {{place}} time.',
  },
};
