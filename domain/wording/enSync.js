export default {
  refusal: {
    wrongClock:
      'This phone’s clock differs from the server’s, so nothing was saved yet.',
    timeChanged:
      'This phone’s time has just changed, so nothing was saved. Wait a moment, then look again.',
    restored:
      'The server was restored from a backup, and lacks changes that this phone holds.',
  },
  write: {
    line: '{{what}}, {{when}}',
    taken: '{{name}} taken',
    skipped: '{{name}} skipped',
    medicine: 'An entry for {{name}}',
    opened: 'An opening of the pill box',
    reading: '{{type}} {{value}}',
    other: 'A change',
    of: {
      bp: 'Blood pressure',
      pulse: 'Pulse',
      glucose: 'Blood sugar',
      temp: 'Temperature',
      weight: 'Weight',
      spo2: 'Oxygen',
    },
  },
  warning: {
    someone: 'this person',
    more: 'and {{count}} more',
    moved: {
      title: 'Please check these entries for {{name}}',
      text: 'They were made while this phone’s clock was wrong, and now have the right time. Check any dates that you chose in them.',
    },
    misdated: {
      title: 'These entries for {{name}} were not saved',
      text: 'This phone’s clock was wrong, so they named the wrong dose. Check today’s doses before any more is taken.',
    },
    damagedWrites: {
      title_one: 'A change for {{name}} was lost',
      title_other: '{{count}} changes for {{name}} were lost',
      text: 'Part of this phone’s storage was damaged before it was sent. Check the latest doses and changes, and enter again what is missing.',
    },
    damagedPairing: {
      title: 'Please pair the pill box again',
      text: 'Part of this phone’s storage was damaged, and it has lost its link to the box of {{name}}. Open Pill box to pair it.',
    },
    unsent: {
      title: 'These entries for {{name}} were not saved',
      text: 'Your access ended before this phone could send them. Please pass them on yourself.',
    },
    accountGone: {
      title: 'This account was deleted',
      text_zero: 'Its details and reminders were removed from this phone.',
      text_one:
        'Its details and reminders were removed from this phone, with 1 change that had not been sent.',
      text_other:
        'Its details and reminders were removed from this phone, with {{count}} changes that had not been sent.',
    },
    restored: {
      title: 'The server lost recent changes for {{name}}',
      text_zero:
        'It was restored from a backup. The doses, medicines and other entries that this phone knew of are back. Please check any recent booking or invitation.',
      text: 'It was restored from a backup. This phone put back what it could. Please check any recent booking or invitation, and these:',
    },
  },
  putBack: {
    tooOld: 'Doses from before {{when}} may be missing.',
    unreadable_one: '1 entry could not be put back.',
    unreadable_other: '{{count}} entries could not be put back.',
    changedSince:
      '{{name}} has been changed again since, and that change stands.',
    compartmentTaken:
      '{{name}} was not put back: compartment {{no}} now holds another medicine.',
    recount: 'The stock of {{name}} needs counting again.',
    takenTwice:
      '{{name}} for {{when}} was recorded twice. It may have been taken twice.',
    signIn: '{{name}} gets no alerts until they sign in again.',
    seniorTaken:
      '{{name}} was not put back: another account is now the senior.',
  },
};
