// Run by time.test.js under several host zones. Prints what disagrees.
import {Temporal} from 'temporal-polyfill';
import {dosesOfPrescription} from '../../domain/doses/schedule.js';
import {dayOfDate, localDate} from '../../domain/time.js';

const TIMES = Array.from({length: 48}, (_, half) =>
  new Temporal.PlainTime(half >> 1, (half & 1) * 30).toString().slice(0, 5),
);
const wrong = [];
let changes = 0;

function check(zone, date) {
  for (const time of TIMES) {
    const schedule = {
      times: [time],
      days: [date.dayOfWeek % 7],
      startDate: '2026-01-01',
    };
    const prescription = {active: true, schedules: [schedule], zone};
    const [{dueAt}] = dosesOfPrescription(
      'm',
      prescription,
      dayOfDate(date.toString()),
    );
    const right = date
      .toPlainDateTime(time)
      .toZonedDateTime(zone, {disambiguation: 'compatible'});
    const agrees =
      dueAt === right.epochMilliseconds &&
      localDate(dueAt, zone) === right.toPlainDate().toString();
    if (!agrees) wrong.push(`${zone} ${date} ${time}`);
  }
}

for (const zone of Intl.supportedValuesOf('timeZone')) {
  let moment = Temporal.ZonedDateTime.from(`2027-01-01T00:00[${zone}]`);
  check(zone, moment.toPlainDate());
  while ((moment = moment.getTimeZoneTransition('next'))?.year === 2027) {
    changes += 1;
    for (const days of [-1, 0, 1])
      check(zone, moment.toPlainDate().add({days}));
  }
}
console.log(JSON.stringify({changes, wrong}));
