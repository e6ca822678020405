import {download} from './download.js';

/** A browser has no calendar, so it saves an .ics file for one. */
export const createCalendar = ({now}) => ({
  async add(senior, {id, title, place, at}) {
    const {createEvent} = await import('ics');
    const {error, value} = createEvent({
      // Importing the file again after an edit then updates the same event.
      uid: `${id}@senior-medicine-reminder`,
      sequence: Math.floor(now() / 60_000),
      title,
      location: place,
      start: at,
      startInputType: 'utc',
      duration: {hours: 1},
    });
    if (error) throw error;
    download('appointment.ics', 'text/calendar', value);
  },
  follow: async () => {},
});
