import {allDosesBetween, findDose} from '../../domain/doses/timeline.js';
import {Refusal} from '../../domain/refusal.js';
import {boxResource, doseResource} from '../http/resources.js';

/**
 * What a route can ask to see of a household, as {name, ...details}. They are worked
 * out beside the rules, since those with doses in them cost as much.
 */
export const VIEWS = {
  household: household => household,

  dose: (household, {id}, now) =>
    doseResource(household, findDose(household, id), now),

  doses: (household, {from, to, after, most}, now) =>
    allDosesBetween(household, from, to)
      .filter(({dueAt, id}) => dueAt > after.at || id > after.id)
      .slice(0, most)
      .map(dose => doseResource(household, dose, now)),

  box(household, details, now) {
    if (!household.box) throw new Refusal('notFound');
    return boxResource(household, now);
  },
};
