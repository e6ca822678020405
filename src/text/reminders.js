export default {
  reminders: {
    doseChannel: 'Dose reminders',
    appointmentChannel: 'Appointments',
    noticeChannel: 'Missed doses and refills',
    testTitle: 'This is a test reminder',
    testBody: 'Reminders work on this phone.',
    show: 'Show me',
    denied: {
      title: 'Reminders are switched off',
      text: 'This phone does not let the app notify you, so it cannot tell you about a dose.',
      mend: 'Allow notifications',
    },
    silent: {
      title: 'Reminders make no sound',
      text: 'This phone shows reminders in silence, so a dose is easy to miss.',
      mend: 'Turn the sound on',
    },
    muteSwitch: {
      title: 'Keep this iPhone off silent',
      text: 'In silent mode, a reminder makes no sound. The switch or button is on the left side, above the volume buttons.',
    },
    inexact: {
      title: 'Reminders may come late',
      text: 'This phone can hold a reminder back for an hour, unless you allow “Alarms & reminders”.',
      mend: 'Allow alarms',
    },
  },
};
