export default {
  input: {
    costlyNumber:
      'Codes cannot go to premium, satellite or service numbers. Use a mobile number or an e-mail address.',
  },
  refusal: {
    wrongCode: 'That code is wrong. Check it, or ask for a new one.',
    wrongCode_expired:
      'That code has expired, or was already used. Ask for a new one.',
    wrongCode_spent: 'Too many wrong tries. Ask for a new code.',
    wrongCode_unsaid:
      'That code is wrong or no longer works. Check it, or ask for a new one. After many wrong tries, wait 15 minutes first.',
    sendFailed_refused:
      'The code could not be delivered there. Check the address or number.',
  },
  server: {
    failed: 'The server failed. Please try again.',
    full: 'The server cannot store anything just now. Its disk may be full. Please try again later.',
  },
  warning: {
    messagesDelayed: {
      title: 'Alerts are not reaching you',
      text: 'Messages to {{name}} are not getting through. The server keeps trying. Until they do, open this app to see any alerts.',
    },
    messageLost: {
      title: 'A message did not reach you',
      text: 'A message to {{name}} could not be delivered. Look in this app for alerts. If this happens again, check that your mailbox or number still works.',
    },
  },
  combined: {
    title_one: '{{title}} (and 1 more message)',
    title_other: '{{title}} (and {{count}} more messages)',
    round: '{{title}}: {{due}}',
    seeApp: 'The app has the details, and any earlier news.',
  },
  update: {
    title: 'Please update Senior Medicine Reminder',
    body: 'The app on one of your phones is too old for the server. Until it is updated, it gets no changes to medicines and sends no doses. Nothing on it is lost.',
  },
  signIn: {
    title: 'Your sign-in code',
    body: 'Your Senior Medicine Reminder code is {{code}}. It works once, for {{minutes}} minutes. Do not share it.',
  },
};
