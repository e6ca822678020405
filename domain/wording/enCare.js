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
    caretaker: {
      requested: 'You have a new booking request',
      cancelled: 'Your booking for {{senior}} was cancelled',
      cancelled_by: '{{by}} cancelled your booking for {{senior}}',
      cancelled_senior: '{{senior}} cancelled your booking',
      withdrawn: 'A booking request was cancelled',
    },
    circle: {
      accepted: '{{caretaker}} accepted the booking for {{senior}}',
      declined: '{{caretaker}} declined the booking for {{senior}}',
      cancelled: 'The booking with {{caretaker}} for {{senior}} was cancelled',
      cancelled_by:
        '{{by}} cancelled the booking with {{caretaker}} for {{senior}}',
      cancelled_senior: '{{senior}} cancelled the booking with {{caretaker}}',
      cancelled_caretaker: '{{caretaker}} cancelled the booking for {{senior}}',
      expired:
        '{{caretaker}} did not answer the request for {{senior}} in time',
    },
    body: 'It is for {{span}}, {{place}} time.',
    body_elsewhere: 'It is for {{span}}.',
  },
  refusal: {
    suspendedMeanwhile:
      'This profile was suspended or changed while you were reading it. Please read it again.',
  },
};
