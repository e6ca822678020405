import * as z from 'zod';
import {formerCompartment} from '../medicines/occupants.js';
import {hasEnded, latestOf, plannedChange} from '../medicines/prescriptions.js';
import {localDate} from '../time.js';
import {changedFields, isSame} from '../versions.js';
import {quantityText} from '../wording/amounts.js';
import {amount, mostAtOnce, quantity, splitUnit, stockCount} from './amount.js';
import {blankAsNull, dateFrom, fault} from './fields.js';
import {gapHours, medicineFields, schedules} from './medicine.js';
import {blankPattern, patternsOf, schedulesOfPattern} from './scheduleForm.js';

const amountOrNone = quantity(0, 9999);

/** Checks the fields under `base` in a form, and notes each fault beside its field. */
function readerOf(form, context, today, base = []) {
  const valueAt = path =>
    [...base, ...path].reduce((part, key) => part[key], form);
  const refuse = (key, ...path) =>
    fault(context, [...base, ...path], key, {most: mostAtOnce(form.unit)});
  function check(field, value, path) {
    const {data, error} = field.safeParse(value);
    if (!error) return data;
    const [{message}] = error.issues;
    context.issues.push({
      code: 'custom',
      input: null,
      path: [...base, ...path],
      message,
    });
    return undefined;
  }
  function inUnit(field, path) {
    const {number, unit = form.unit} = splitUnit(valueAt(path));
    if (unit !== form.unit) refuse('otherUnit', ...path);
    return check(field, number, path);
  }
  function dose(field, path) {
    const read = inUnit(field, path);
    if (read > mostAtOnce(form.unit)) refuse('amountTooLarge', ...path);
    return read;
  }
  return {
    refuse,
    check,
    read: (field, ...path) => check(field, valueAt(path), path),
    date: (...path) => check(blankAsNull(dateFrom(today)), valueAt(path), path),
    count: (field, ...path) => inUnit(blankAsNull(field), path),
    amount: (...path) => dose(amount, path),
    amountOrNone: (...path) => dose(amountOrNone, path),
  };
}

function readAsNeeded(reader) {
  const usual = reader.amount('patterns', 0, 'times', 0, 'amount');
  const mostPerDay = reader.count(amount, 'mostPerDay');
  if (mostPerDay && mostPerDay < usual)
    reader.refuse('overDayLimit', 'mostPerDay');
  return {
    amount: usual,
    gapHours: reader.read(gapHours, 'gapHours'),
    mostPerDay,
  };
}

const TEXTS = ['name', 'strength', 'unit', 'instructions', 'form', 'rxcui'];

/** The editor's form. A blank `refillAt` comes out as null, to be proposed. */
export const medicineForm = today =>
  z.any().transform((form, context) => {
    const reader = readerOf(form, context, today);
    const texts = [...TEXTS, 'compartment'].map(key => [
      key,
      reader.read(medicineFields[key], key),
    ]);
    const startsOn = reader.date('startsOn');
    if (startsOn < today) reader.refuse('pastStart', 'startsOn');
    const isAsNeeded = form.patterns[0].repeat === 'asNeeded';
    const list = (isAsNeeded ? [] : form.patterns).flatMap((pattern, index) =>
      schedulesOfPattern(
        pattern,
        readerOf(form, context, today, ['patterns', index]),
        startsOn ?? today,
      ),
    );
    const asNeeded = isAsNeeded ? readAsNeeded(reader) : null;
    const counts = ['stock', 'spare', 'refillAt'].map(key => [
      key,
      reader.count(stockCount, key),
    ]);
    if (context.issues.length === 0)
      reader.check(schedules, list, ['schedules']);
    return {
      ...Object.fromEntries([...texts, ...counts]),
      schedules: list,
      asNeeded,
      startsOn,
    };
  });

export const blankMedicineForm = () => ({
  ...Object.fromEntries(TEXTS.map(key => [key, ''])),
  unit: 'pill',
  compartment: null,
  patterns: [blankPattern()],
  gapHours: '',
  mostPerDay: '',
  stock: '',
  spare: '',
  refillAt: '',
  startsOn: '',
});

const typedCount = count => (count == null ? '' : quantityText(count));

/** The form of a stored medicine. A course that has ended gets blank dates. */
export function formOfMedicine(household, medicine, now) {
  const latest = latestOf(medicine);
  const {asNeeded, active} = latest;
  const planned = plannedChange(medicine, now);
  const patterns = asNeeded
    ? [
        {
          ...blankPattern(),
          repeat: 'asNeeded',
          times: [{time: '', amount: typedCount(asNeeded.amount)}],
        },
      ]
    : patternsOf(latest.schedules);
  const newDates = hasEnded(latest, now) && {startDate: '', endDate: ''};
  return {
    ...Object.fromEntries(
      TEXTS.map(key => [key, latest[key] ?? medicine[key] ?? '']),
    ),
    compartment: active
      ? latest.compartment
      : formerCompartment(household, medicine),
    patterns: patterns.map(pattern => ({...pattern, ...newDates})),
    gapHours: String(asNeeded?.gapHours ?? ''),
    mostPerDay: typedCount(asNeeded?.mostPerDay),
    stock: typedCount(medicine.stock),
    spare: typedCount(medicine.spare),
    refillAt: typedCount(medicine.refillAt),
    startsOn: planned ? localDate(planned.fromAt, planned.zone) : '',
  };
}

/** Each time of each schedule, since how they are grouped says nothing. */
const eachTime = list =>
  list.flatMap(({times, ...rest}) => times.map(time => ({...rest, time})));

function haveSameDoses(a, b) {
  const [ours, theirs] = [a, b].map(eachTime);
  return (
    ours.length === theirs.length &&
    ours.every(one => theirs.some(other => isSame(one, other)))
  );
}

/** What a form changes in the medicine that it was opened with. */
export function changesToMedicine(opened, {startsOn, ...fields}) {
  const before = {...opened, ...latestOf(opened)};
  const list = haveSameDoses(fields.schedules, before.schedules)
    ? before.schedules
    : fields.schedules;
  return changedFields(before, {...fields, schedules: list, active: true});
}
