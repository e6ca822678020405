export default {
  reading: {
    bp: 'Blood pressure',
    systolic: 'The upper number',
    diastolic: 'The lower number',
    pulse: 'Pulse',
    glucose: 'Blood sugar',
    temp: 'Temperature',
    weight: 'Weight',
    spo2: 'Oxygen',
  },
  service: {
    companionship: 'Companionship',
    dailyLiving: 'Daily living',
    personalCare: 'Personal care',
    recovery: 'Recovery',
  },
  bookingNotice: {
    requested: 'You have a new booking request',
    accepted: 'Your booking was accepted',
    declined: 'Your booking request was declined',
    cancelled: 'A booking was cancelled',
    expired: 'Your booking request was not answered in time',
    body: 'It is for {{span}}, {{place}} time.',
  },
};
