export default {
  reminder: {
    appointment: 'Appointment {{when}}',
    appointmentFor: '{{senior}} has an appointment {{when}}',
    title: 'Time for your {{time}} medicine',
    titleFor: 'Time for {{senior}}’s {{time}} medicine',
    loose: '{{name}}: {{amount}}.',
    boxed: '{{name}}: {{amount}} from compartment {{no}}.',
    mayBeOpened: 'If it was already opened, do not take more.',
    opened:
      'Its compartment was opened at {{time}}. If the dose was taken then, do not take more.',
    takenAlong: 'It was taken along, so do not use the box.',
    extra: 'An extra dose of {{amount}} was taken {{when}}.',
    near: 'Another dose of it was taken {{when}}. Do not double up. If in doubt, ask a pharmacist.',
    double: 'It is on the list twice. Check before taking both.',
    lastTitle: 'Medicine is due. Please open the app',
    last: 'This is the last reminder until the app is opened.',
  },
  refusal: {
    darkPhoto:
      'That photo is too dark to show a face. Take it again in more light, with nothing over the camera.',
  },
  notice: {
    remindersEnding: {
      title: '{{senior}}’s medicine reminders are about to stop',
      title_mended: '{{senior}}’s medicine reminders are in order again',
      body: 'The app has not run on {{name}}’s phone for some time, and its last reminder is on {{until}}. Open the app on that phone, and the reminders go on.',
      body_mended: 'No dose is left without a reminder on {{name}}’s phone.',
    },
  },
};
