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
    lastHeard: 'Last heard from {{when}}.',
    neverHeard: 'Not heard from yet.',
    battery: 'Battery {{battery}}%',
    lockIt: 'Lock',
    lockNo: 'Lock compartment {{no}}',
    unlock: 'Unlock',
    unlockNo: 'Unlock compartment {{no}}',
    releasing:
      'Waiting for the box to unlock compartment {{no}}. Keep the phone near it.',
    released: 'Compartment {{no}} is unlocked.',
    testAlert: 'Test alert',
    testAlertNo: 'Test alert on compartment {{no}}',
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
      refilling: 'Open for a refill',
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
      keep: 'Keep it locked',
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
    lowBattery: {
      title: 'Charge the pill box',
      text: 'Its battery is at {{battery}}%. When it is nearly flat, every compartment unlocks.',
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
      disobeys: 'The box is not taking its settings. Turn it off and on again.',
      failed:
        'The app could not save what the box said. Check that the phone has free space.',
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
    itsMedicine: 'its medicine',
    unclear: {
      title: 'Did you take the {{due}} dose of {{name}}?',
      text: '{{happened}}',
    },
    refill: {
      title: 'Did you take the {{due}} dose of {{name}}?',
      text: '{{happened}} That was during a refill.',
    },
    wrong: {
      title:
        'You opened {{no}}, but {{dueNo}} is due. Did you take anything from {{no}}?',
      text: '{{happened}}',
    },
    again: {
      title: 'The box was opened again',
      title_taken: 'This dose was already recorded at {{recorded}}',
      title_skipped: 'This dose was skipped at {{recorded}}',
      text: '{{happened}} Do not take {{name}} twice. If you did, ask a pharmacist or doctor.',
    },
    answer: {yes: 'Yes', no: 'No', seen: 'I understand'},
    verdict: {
      dose: 'Recorded as the dose.',
      asNeeded: 'Recorded as a dose taken as needed.',
      confirms: 'The dose was also marked in the app.',
      again: 'Its dose was already recorded.',
      wrong: 'Another compartment was due.',
      refill: 'During a refill.',
      unclear: 'No dose could be matched to it.',
    },
    unheard: {
      reset: 'The box lost its memory.',
      away: 'The box was not connected.',
      span: 'Openings from {{from}} to {{to}} may have gone unheard.',
    },
  },
};
