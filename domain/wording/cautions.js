import {extraBefore} from '../doses/extras.js';
import {otherTakenNear} from '../doses/nearness.js';
import {amountText} from './amounts.js';
import {momentText} from './clock.js';
import {say} from './say.js';

/** A sentence for each other taking of a dose's medicine that it might double. */
export function otherTakingsText(household, dose, now) {
  const when = at => momentText(at, household.profile.timezone, now);
  const extra = extraBefore(household, dose);
  const near = otherTakenNear(household, dose);
  return [
    extra &&
      say('reminder.extra', {
        amount: amountText(extra),
        when: when(extra.dueAt),
      }),
    near && say('reminder.near', {when: when(near.report.at)}),
  ].filter(Boolean);
}
