export default {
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
