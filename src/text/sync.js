export default {
  starting: {
    opening: 'Opening…',
    secondTab: 'The app is open in another tab. Close that one to use it here.',
    failed: 'The app could not read its data. Close it and open it again.',
  },
  problem: {
    title: 'That did not work',
    locationDenied:
      'The app may not use this phone’s location. Type a city or postcode instead.',
    locationUnknown:
      'The phone could not find its location. Type a city or postcode instead.',
    calendarDenied:
      'The app may not use the calendar. Allow it in the phone’s settings.',
    noCalendar: 'This phone has no calendar that can be added to.',
    cameraDenied:
      'The app may not use the camera. Allow it in the phone’s settings.',
    noCamera: 'The camera did not start.',
    offline:
      'The server could not be reached. Check your connection and try again.',
    storageFull:
      'This was not saved, because the phone’s storage is full. Remove some photos or apps, and try again.',
    failed:
      'This could not be saved. Check that the phone has free space, and try again.',
  },
  sync: {
    offline: 'No connection',
    expired: 'Please sign in again',
    updateApp: 'Please update the app',
    updateServer: 'The server needs an update',
    waiting_zero: 'Reminders still work. What you see is saved on this phone.',
    waiting_one:
      'Reminders still work. 1 change is kept on this phone and will be sent.',
    waiting_other:
      'Reminders still work. {{count}} changes are kept on this phone and will be sent.',
    full: 'This phone’s storage is full',
    fullText:
      'Doses and changes cannot be recorded on it. Remove some photos or apps to make room.',
    lost: 'This phone’s copy could not be read',
    lostText:
      'It will be fetched again once there is a connection. Until then, reminders that were already set still ring.',
    clock: {
      title: 'This phone’s clock is wrong',
      known:
        'It is really {{when}}, and doses and reminders follow that. Turn on automatic date and time in the phone’s settings, then open this app again.',
      unknown:
        'Doses and reminders may be wrong too. Turn on automatic date and time in the phone’s settings, then open this app again.',
    },
    refused_one: 'A change could not be saved',
    refused_other: '{{count}} changes could not be saved',
  },
};
