import {asNeededState} from '../../domain/medicines/asNeeded';
import {firstDoseShort} from '../../domain/medicines/forecast';
import {prescriptionInForce} from '../../domain/medicines/prescriptions';
import {amountText} from '../../domain/wording/amounts';
import {dateText, momentText} from '../../domain/wording/clock';
import {say} from '../../domain/wording/say';

const leftText = ({stock, unit}) =>
  say(stock > 0 ? 'medicine.left' : 'medicine.noneLeft', {
    amount: amountText({amount: stock, unit}),
  });

/** The lid comes last: "Lid 7 · 8 pills" reads as one number. */
export const supplyText = ({stock, unit, compartment: no}) =>
  [stock !== null && leftText({stock, unit}), no && say('medicine.lid', {no})]
    .filter(Boolean)
    .join(' ');

export function stockText(household, medicine, now) {
  const {stock, spare} = medicine;
  if (stock === null) return say('medicine.uncounted');
  const {unit} = prescriptionInForce(medicine, now);
  const short = stock > 0 && firstDoseShort(household, medicine, now);
  return [
    leftText({stock, unit}),
    short && say('medicine.runsOut', {date: dateText(short.day)}),
    spare !== null &&
      say('medicine.spare', {amount: amountText({amount: spare, unit})}),
  ]
    .filter(Boolean)
    .join(' ');
}

/** When an as-needed medicine was last taken, how much, and when more is allowed. */
export function asNeededText(household, medicine, now) {
  const {unit, asNeeded} = prescriptionInForce(medicine, now);
  const {last, inLastDay, allowedAt} = asNeededState(household, medicine, now);
  const when = at => momentText(at, household.profile.timezone, now);
  if (!last) return say('extra.notLately');
  const hasLimits = asNeeded.gapHours || asNeeded.mostPerDay;
  return [
    say('dose.lastTaken', {when: when(last.report.at)}),
    say('extra.inLastDay', {amount: amountText({amount: inLastDay, unit})}),
    allowedAt > now
      ? say('extra.allowedAt', {when: when(allowedAt)})
      : hasLimits && allowedAt && say('extra.allowedNow'),
  ]
    .filter(Boolean)
    .join(' ');
}
