export default {
  medicine: {
    list: 'Medicines',
    count_zero: 'None yet. Add the first one.',
    count_one: '1 medicine is being taken',
    count_other: '{{count}} medicines are being taken',
    add: 'Add medicine',
    edit: 'Edit',
    restart: 'Start again',
    stopped: 'Stopped',
    finished: 'Finished',
    past: 'Finished or stopped',
    paused: 'Paused',
    changePlanned: 'A change is planned',
    low: 'Running low',
    left: '{{amount}} left.',
    noneLeft: 'None left.',
    lid: 'Lid\u00a0{{no}}.',
    uncounted: 'Its stock is not counted.',
    spare: '{{amount}} spare at home.',
    runsOut: 'Runs out {{date}}.',
  },
  double: {
    title: '{{name}} is on the list twice',
    text: 'Each gives its own doses, which could be a double dose.\n\nFirst: {{first}}\n\nSecond: {{second}}',
    stopFirst: 'Stop the first',
    stopSecond: 'Stop the second',
  },
  info: {
    button: 'Info',

    subtitle: 'Medicine Info',
    general:
      'This is general information, and has not been clinically reviewed. Your doctor may have prescribed it for another reason. Ask a pharmacist if you have questions.',
    unavailable: 'Information unavailable',
    ask: 'A pharmacist can tell you about this medicine.',
  },
  refill: {
    title: 'Refill',
    refill: {
      label: 'Refill',
      named: 'Refill {{name}}',
      amount: 'How much did you add?',
      add: 'Add to stock',
    },
    delivery: {
      label: 'Add a delivery',
      named: 'Add a delivery of {{name}}',
      amount: 'How much came?',
      add: 'Add to the spare at home',
    },

    count: 'How many pills are in it now?',
    countHint: 'Count old and new together. The app had {{amount}}.',
    countHint_first: 'Count old and new together.',
    finish: 'Finish refill',
    cancel: 'Stop without counting',
  },
};
