import {EVERY_DAY} from '../../domain/input/medicine';
import {firstDoseShort} from '../../domain/medicines/stock';
import {dayOfDate, localDate} from '../../domain/time';
import {dateText, wallTimeText, weekdayText} from '../../domain/wording/clock';
import {say} from '../../domain/wording/say';

export function scheduleText({profile}, {schedule, pillsPerDose}, now) {
  const {times, days, startDate, endDate} = schedule;
  const hasStarted = startDate <= localDate(now, profile.timezone);
  const dated = (key, date) => say(key, {date: dateText(dayOfDate(date))});
  return [
    say('medicine.schedule', {
      pills: say('pills', {count: pillsPerDose}),
      times: times.map(wallTimeText).join(', '),
      days:
        days.length === EVERY_DAY.length
          ? say('medicine.everyDay')
          : say('medicine.onDays', {days: days.map(weekdayText).join(', ')}),
    }),
    !hasStarted && dated('medicine.starts', startDate),
    endDate && dated('medicine.ends', endDate),
  ]
    .filter(Boolean)
    .join(' ');
}

export function stockText(household, medicine, now) {
  const left = say('medicine.left', {count: medicine.stock});
  const short = medicine.stock > 0 && firstDoseShort(household, medicine, now);
  return short
    ? `${left} ${say('medicine.runsOut', {date: dateText(short.day)})}`
    : left;
}
