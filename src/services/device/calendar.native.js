import {Mutex} from 'async-mutex';
import * as Calendar from 'expo-calendar';
import {Platform} from 'react-native';
import {HOUR} from '../../../domain/time.js';
import {DeviceError} from './deviceError.js';

const eventOf = ({title, place, at}) => ({
  title,
  location: place,
  startDate: new Date(at).toISOString(),
  endDate: new Date(at + HOUR).toISOString(),
});

async function defaultCalendar() {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();
  const writable = (await Calendar.getCalendars()).filter(
    one => one.allowsModifications,
  );
  if (writable.length === 0) throw new DeviceError('noCalendar');
  return writable.find(({isPrimary}) => isPrimary) ?? writable[0];
}

/** An event's id means something only on this phone, so it is kept here. */
export function createCalendar({now}) {
  const turn = new Mutex();

  /** Brings the events that this phone added in step with the household. */
  const follow = ({storage, copy}) =>
    turn.runExclusive(async () => {
      const added = (await storage.read('calendar')) ?? {};
      for (const [id, {calendarEventId, event}] of Object.entries(added)) {
        const appointment = copy.household.appointments[id];
        const wanted = appointment && eventOf(appointment);
        if (JSON.stringify(wanted) === JSON.stringify(event)) continue;
        // The person may have deleted the event in the calendar itself.
        const stored = await Calendar.ExpoCalendarEvent.get(
          calendarEventId,
        ).catch(() => null);
        if (wanted) await stored?.update(wanted);
        // A past appointment leaves the phone's copy, and stays in the calendar.
        else if (Date.parse(event.startDate) > now()) await stored?.delete();
        if (wanted && stored) added[id] = {calendarEventId, event: wanted};
        else delete added[id];
        await storage.save('calendar', added);
      }
    });

  async function add({storage}, appointment) {
    if (!(await Calendar.requestCalendarPermissions()).granted) {
      throw new DeviceError('calendarDenied');
    }
    await turn.runExclusive(async () => {
      const added = (await storage.read('calendar')) ?? {};
      const known = added[appointment.id]?.calendarEventId;
      if (
        known &&
        (await Calendar.ExpoCalendarEvent.get(known).catch(() => null))
      )
        return;
      const event = eventOf(appointment);
      const {id: calendarEventId} = await (
        await defaultCalendar()
      ).createEvent(event);
      await storage.save('calendar', {
        ...added,
        [appointment.id]: {calendarEventId, event},
      });
    });
  }

  return {add, follow};
}
