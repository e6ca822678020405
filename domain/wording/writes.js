import {readDoseId} from '../doses/schedule.js';
import {lookUp} from '../household.js';
import {latestOf} from '../medicines/prescriptions.js';
import {momentText} from './clock.js';
import {say} from './say.js';

/** Writes that the phone makes by itself, to keep the box in step. */
const BOOKKEEPING = [
  'greetBox',
  'confirmSlots',
  'unpairPhone',
  'noteFactoryReset',
];

function whatText(household, write) {
  const {type, reading, milestone, appointment, events} = write;
  if (events)
    return events.some(({ev}) => ev === 'opened') && say('write.opened');
  if (reading) {
    const values = [reading.value1, reading.value2].filter(Boolean).join('/');
    const value = `${values} ${reading.unit ?? ''}`.trim();
    return say('write.reading', {type: say(`write.of.${reading.type}`), value});
  }
  if (milestone ?? appointment) return (milestone ?? appointment).title;
  const id = write.medicineId ?? readDoseId(write.doseId ?? '')?.medicineId;
  const medicine = id && lookUp(household, 'medicines', id);
  const name = write.medicine?.name ?? (medicine && latestOf(medicine).name);
  if (!name) return say('write.other');
  const kind = type === 'takeExtraDose' ? 'taken' : (write.state ?? 'medicine');
  return say(`write.${kind}`, {name});
}

/** A write in a line, for someone who must check it or make it again. Null if no person made it. */
export function writeText(household, write) {
  const what = !BOOKKEEPING.includes(write.type) && whatText(household, write);
  if (!what) return null;
  const at = write.takenAt ?? (write.reading ?? write.milestone ?? write).at;
  const zone = household.profile?.timezone;
  return zone ? say('write.line', {what, when: momentText(at, zone)}) : what;
}
