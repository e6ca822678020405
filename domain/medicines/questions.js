import {formerOccupant, namesake} from './editing.js';
import {droppedToday, startChoices} from './terms.js';

/** What a person must be asked before a new or changed medicine is saved. */
export function questionsBeforeSaving(household, medicineId, changes, now) {
  const medicine = household.medicines[medicineId];
  const {name, compartment: no} = changes;
  const from = medicine?.compartment;
  const occupant = no && formerOccupant(household, no, medicineId);
  const questions = {
    double: name && namesake(household, name, medicineId),
    start: medicine && startChoices(household, medicine, changes, now),
    dropped: medicine && droppedToday(household, medicine, changes, now),
    emptied: occupant && {
      no,
      name: occupant.name,
      context: occupant.compartment === no ? 'holds' : 'held',
    },
    moved: household.box &&
      from &&
      no !== undefined && {from, no, context: no ? 'into' : 'out'},
  };
  return Object.entries(questions)
    .filter(([, facts]) => facts)
    .map(([kind, facts]) => ({kind, facts}));
}
