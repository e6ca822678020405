export default {
  update: {
    title: 'Please update Senior Medicine Reminder',
    body: 'The app on one of your phones is too old for the server. Until it is updated, it gets no changes to medicines and sends no doses. Nothing on it is lost.',
  },
  signIn: {
    title: 'Your sign-in code',
    body: 'Your Senior Medicine Reminder code is {{code}}. It works once, for {{minutes}} minutes. Do not share it.',
  },
};
