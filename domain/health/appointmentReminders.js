import {MINUTE} from '../time.js';
import {momentText} from '../wording/clock.js';
import {say} from '../wording/say.js';

// With the 60 for doses, these fill the 64 notifications that iOS keeps.
const MOST_PENDING = 4;

const idOf = ({id, at, remindMin}) => `appointment-${id}-${at}-${remindMin}`;

function toReminder({household: {profile}, isOwn, appointment}, now) {
  const {at, remindMin, title, place} = appointment;
  const ringsAt = Math.max(at - remindMin * MINUTE, now);
  return {
    id: idOf(appointment),
    at: ringsAt,
    seniorId: profile.id,
    sound: 'appointment',
    title: say(isOwn ? 'reminder.appointment' : 'reminder.appointmentFor', {
      senior: profile.name,
      when: momentText(at, profile.timezone, ringsAt),
    }),
    body: `${title}\n${place}`.trim(),
  };
}

/**
 * Reminders of the next appointments. One whose moment passed before this phone
 * knew of it rings now. `known` has the ids of those scheduled before, and the
 * result's `known` replaces it. `isStale` finds those moved or deleted since.
 */
export function planAppointments(cared, known, now) {
  const all = cared.flatMap(one =>
    Object.values(one.household.appointments).map(appointment => ({
      ...one,
      appointment,
    })),
  );
  const coming = all
    .filter(({appointment}) => appointment.at > now)
    .sort((a, b) => a.appointment.at - b.appointment.at)
    .map(one => toReminder(one, now))
    .sort((a, b) => a.at - b.at);
  const past = coming.filter(({at}) => at === now);
  const ahead = coming.filter(({at}) => at > now).slice(0, MOST_PENDING);
  return {
    reminders: [...past.filter(({id}) => !known.includes(id)), ...ahead],
    known: [...past, ...ahead].map(({id}) => id),
    isStale: id =>
      id.startsWith('appointment-') &&
      !all.some(({appointment}) => idOf(appointment) === id),
  };
}
