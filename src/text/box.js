export default {
  box: {
    title: 'Pill box',
    none: 'No box is paired.',
    picture: 'The box and its seven compartments, which are listed below.',
    compartment: 'Compartment {{no}}',
    noMedicine: 'No medicine',
    connected: 'Connected',
    away: 'Box not connected. Changes will sync when nearby',
    remote: 'Changes reach the box through the phone near it',
    status: 'The pill box',
    lastHeard: 'Last heard {{when}}',
    neverHeard: 'Not heard from yet',
    lid: 'Lid',
    lidNo: 'Lid {{no}}',
    left: '{{amount}}\u00a0left',
    tomorrow: 'tomorrow',
    lockedUntil: 'Locked until {{when}}',
    lockAll: 'Lock all',
    battery: 'Battery {{battery}}%',
    lockIt: 'Lock',
    unlock: 'Unlock',
    release_one: 'Unlock lid {{list}}',
    release_other: 'Unlock lids {{list}}',
    releasing: 'Waiting for the box to unlock. Keep the phone near it.',
    released_one: 'Lid {{list}} is unlocked.',
    released_other: 'Lids {{list}} are unlocked.',
    testAlert: 'Test alert',
    pairThisPhone: 'Pair this phone too',
    pairAgain: 'Pair again',
    history: 'What the box reported',
    noHistory: 'No lid has been opened yet.',
    notCleared:
      'The forgotten box has not been unlocked and cleared yet, so it may still ring. Bring this phone near it.',
    lock: {
      locked: 'Locked',
      unlocked: 'Unlocked',
      released: 'Open for its dose',
      marked: 'Still open, but marked as taken',
      handling: 'Open for a refill',
      flat: 'Unlocked: battery flat',
      unknown: 'Lock not confirmed',
    },
    waiting: {
      label: 'Waiting for the box: {{list}}',
      lock: 'lock',
      unlock: 'unlock',
      refill: 'refill',
      plan: 'schedule',
      count: 'pill count',
      alert: 'test alert',
    },
    dropped: {
      unlock:
        'Compartment {{no}} was not unlocked, because the box was out of reach for too long.',
      alert:
        'The test alert for compartment {{no}} was not sent, because the box was out of reach.',
    },
    tooEarly: {
      title: 'Not yet',
      text: 'To put pills in or take them out, choose Refill.',
    },
    differs: {
      title: 'The count of {{name}} does not match',
      text: 'The box counts {{pillCount}} in compartment {{no}}, and the app has {{stock}}.',
      recount: 'Recount',
    },
    behind: {
      title: 'A change is waiting for the box',
      text_one:
        'Compartment {{list}} still follows its old schedule, which is wrong from {{when}}. Go by the app until a paired phone has been near the box.',
      text_other:
        'Compartments {{list}} still follow their old schedules, which are wrong from {{when}}. Go by the app until a paired phone has been near the box.',
    },
    trouble: {
      lowBattery: 'Charge the pill box',
      flatBattery: 'The box’s battery is flat',
      reset: 'The pill box was reset',
      noPhone: 'No phone is paired',
      silent: 'The box has been silent for a day',
    },
    leftover: {
      row: 'Still holds {{name}}',
      title: 'Compartment {{no}} still holds {{name}}',
      text: 'It is no longer being taken. Empty the compartment.',
    },
    toMove: {
      title: '{{name}} is still to be moved',
      text: 'It rings in compartment {{no}} until its pills are in compartment {{to}}.',
      text_out:
        'It rings in compartment {{no}} until its pills are out of the box.',
      leave: 'Leave it there',
    },
    newer: {
      text: 'The box has a newer change from another phone, which has not been online since.',
      resend: 'Use what this app shows instead',
    },
    forget: {
      label: 'Forget this box',
      title: 'Forget this box?',
      near: 'The box will be unlocked and will stop ringing. Phone reminders go on. You can then pair another box.',
      away: 'The box is not connected, so it cannot be unlocked or cleared now. It will go on ringing and locking until a paired phone is near it.',
      action: 'Yes, forget it',
    },
    basic: {
      title: 'This is a basic box',
      text: 'By itself it rings only for medicines taken every day with no end date. The phone must be near to ring for the others, to unlock, to notice an opening, and when the clocks change.',
      unheard: 'While it is not connected, its openings go unheard.',
      needsPhone: 'The phone must be near for this to ring.',
      lockTitle: 'This box cannot unlock itself',
      lockText:
        'For every dose, a paired phone must be near the box, and someone must tap Unlock. Without the phone, only the manual release opens it.',
      lockWhich: 'This goes for lids {{list}}.',
      lockAction: 'Lock it anyway',
    },
    service: {
      title: 'Listening to your pill box',
      body: 'This lets the app notice when a dose is taken.',
    },
    problem: {
      off: 'Bluetooth is off. The phone needs it to talk to the pill box.',
      denied:
        'The app is not allowed to use Bluetooth. Allow Bluetooth, Nearby devices or Location in the phone’s settings.',
      unsupported:
        'This device cannot talk to a pill box. Use the app on a phone with Bluetooth.',
      locationOff:
        'This phone finds Bluetooth devices only while Location is on.',
      scanFailed:
        'The search did not start. Wait half a minute and look again.',
      outOfRange:
        'The box did not answer. Bring the phone close to it, and try again.',
      dropped:
        'The connection to the box was lost. Bring the phone close to it, and try again.',
      timeout: 'The box took too long to answer. Bring the phone close to it.',
      writeFailed:
        'The box did not take the message. Bring the phone close to it.',
      wrongCode: 'That is not the code on the box. Please look again.',
      tooManyTries:
        'Too many wrong codes. Wait {{seconds}} seconds, then try again.',
      needsCode:
        'The box was reset and no longer knows this phone. Pair it again with its code. Until then it does not ring.',
      staleBond:
        'The box was reset, and this iPhone still holds its old pairing. Open Settings, then Bluetooth. Tap the ⓘ beside the box, then Forget This Device. Then pair it again here.',
      disobeys: 'The box is not taking its settings. Turn it off and on again.',
      failed:
        'The app could not save what the box said. Check that the phone has free space.',
    },
  },
  handling: {
    subtitle: 'An opening now is not a dose',
    confirm_one: 'Refill unlocks lid {{list}} for up to 15 minutes.',
    confirm_other: 'Refill unlocks lids {{list}} for up to 15 minutes.',
    unlock: 'Refill: unlock',
    waiting:
      'Do not open anything yet. Waiting for the box: bring a paired phone near it.',
    open_one: 'Lid {{list}} is unlocked and lit. Open it now.',
    open_other: 'Lids {{list}} are unlocked and lit. Open them now.',
    ended:
      'The time is up, and the locks are back as they were. Do not open anything now.',
    again: 'Unlock again',
    skip: 'Skip this lid',
    later: 'Later',
    fill: {label: 'Refill', putIn: 'Put {{name}} in lid {{no}}, and close it.'},
    load: {
      label: 'Load the box',
      offer: 'Put the medicines in, lid by lid?',
      done: 'That was the last lid',
      lockText: 'A locked lid opens only when its dose is due.',
      finish: 'Finish',
    },
    move: {
      label: 'Move the pills',
      line: 'Move all the {{name}} from lid {{from}} to lid {{to}}, and close both.',
      line_out: 'Take all the {{name}} out of lid {{from}}, and close it.',
      done: 'They are moved',
    },
    empty: {
      label: 'Empty it',
      line: 'Take all the {{name}} out of lid {{no}}, and close it.',
      done: 'It is empty',
    },
    surplus: {
      label: 'Put them back',
      line: 'Put {{amount}} back in lid {{no}}, and close it.',
      done: 'Done',
    },
    takeAlong: {
      label: 'Take doses along',
      line: 'Lid {{no}}: pack {{amount}} of {{name}}.',
      others: 'Also pack, from outside the box: {{list}}.',
      done: 'I have them',
    },
    putBack: {
      label: 'Put unused pills back',
      line: 'Lid {{no}}: put back {{amount}} of {{name}}.',
      line_loose: 'Put {{amount}} of {{name}} back with the rest.',
      done: 'They are back',
    },
  },
  pairing: {
    title: 'Pair a pill box',
    subtitle: 'Keep the box next to the phone.',
    checking: 'Turn on Bluetooth',
    off: 'Turn on Bluetooth',
    denied: 'Allow Bluetooth',
    unsupported: 'No Bluetooth here',
    why: 'If the phone asks, allow Bluetooth. Older Android phones ask for Location instead. It is used only to find the box.',
    turnOn: 'Turn on Bluetooth',
    turnOnByHand:
      'Open the iPhone’s Settings, tap Bluetooth and switch it on. Then come back here.',
    openSettings: 'Open phone settings',
    usePractice: 'Use the practice box',
    choose: 'Choose your box',
    looking: 'Looking for boxes nearby…',
    tapIt: 'Tap the name that is printed on your box.',
    noneFound: 'No box was found. Check that it is charged and close by.',
    again: 'Look again',
    name: {radio: '{{name}}', practice: 'Practice box {{name}}'},
    signal: {strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal'},
    enterCode: 'Enter the code on the box',
    code: 'Box code',
    submit: 'Pair',
  },
  opening: {
    opened: 'Compartment {{no}} was opened {{when}}.',
    openedUnsure:
      'Compartment {{no}} was opened at an unknown time before {{when}}.',
    out_one: '1 pill came out.',
    out_other: '{{count}} pills came out.',
    in_one: '1 pill went in.',
    in_other: '{{count}} pills went in.',
    banner_one: 'The pill box has a question',
    banner_other: 'The pill box has {{count}} questions',
    unclear: {
      title: 'Did you take any {{name}}?',
      title_dose: 'Did you take the {{name}} for {{due}}?',
      text: '{{happened}}',
    },
    wrong: {
      title: 'Did you take any {{name}}?',
      title_dose: 'Did you take the {{name}} for {{due}}?',
      text: '{{happened}} Compartment {{dueNo}} was the one that was due.',
    },
    handling: {
      title: 'Did you take the {{name}} for {{due}}?',
      text: '{{happened}} That was during a refill.',
    },
    nothingOut: {
      title: 'Did you take the {{name}} for {{due}}?',
      text: '{{happened}} No pill came out, so it is still open for you.',
    },
    again: {
      title: 'Did you take more {{name}}?',
      text: '{{happened}} That dose was already recorded. Do not take it twice.',
    },
    short: {
      title: '{{difference}} of {{name}} still to take',
      text: 'The dose is {{amount}}, and {{out}} came out of compartment {{no}}. It is still open for you.',
    },
    surplus: {
      title: 'Put {{difference}} of {{name}} back',
      text: 'The dose is {{amount}}, but {{out}} came out of compartment {{no}}. Family is told.',
    },
    extra: {
      title: 'An extra dose of {{name}} was recorded',
      text: '{{happened}} No dose of it was due then, and it counts as {{amount}}. Family is told.',
    },
    pastLimit: {
      title: 'That is more {{name}} than its label allows',
      text: '{{happened}} It counts as {{amount}}. Family is told.',
    },
    distant: {
      asked: {
        title: '{{senior}} opened the lid of {{name}}',
        text: '{{happened}} {{senior}} has not yet said whether any was taken.',
      },
      short: {
        title: '{{senior}} took out too little {{name}}',
        text: 'The dose is {{amount}}, and {{out}} came out of compartment {{no}}.',
      },
    },
    answer: {
      yes: 'Yes',
      extra: 'I took an extra one',
      no: 'No',
      seen: 'I understand',
    },
    verdict: {
      history: 'It counts for nothing.',
      open: 'It is still open.',
      handling: 'During a refill.',
      putBack: 'Pills too many were put back.',
      pillsIn: 'Not a dose.',
      nothingOut: 'Nothing came out.',
      dose: 'Recorded as the dose.',
      confirms: 'Part of a recorded dose.',
      extra: 'Recorded as an extra dose.',
      asNeeded: 'Recorded as a dose taken as needed.',
      emptyLid: 'It holds no medicine.',
      again: 'Its dose was already recorded.',
      wrong: 'Another compartment was due.',
      unclear: 'No dose was due.',
    },
    unheard: {
      reset: 'The box lost its memory.',
      away: 'The box was not connected.',
      span: 'Openings from {{from}} to {{to}} may have gone unheard.',
    },
  },
};
