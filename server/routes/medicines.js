import {mustFind} from '../../domain/household.js';
import {
  calendarDate,
  instant,
  recordVersion,
} from '../../domain/input/fields.js';
import {medicineChanges, newMedicine} from '../../domain/input/medicine.js';
import {
  householdOfCall,
  idOfCall,
  writeForCall,
  writeForMedicine,
} from '../http/calls.js';
import {medicineResource} from '../http/resources.js';

const edit = medicineChanges.extend({
  version: recordVersion
    .optional()
    .describe('The version that the edit was made from, as it came'),
  startsOn: calendarDate.optional().describe('A later day for it to start on'),
  firstDoseAt: instant.optional().describe('No dose is made before this'),
});

const resourceOf = (household, id, {now}) =>
  medicineResource(household, mustFind(household, 'medicines', id), now());

export const medicineRoutes = [
  {
    method: 'get',
    path: '/seniors/:id/medicines',
    summary: 'List medicines',
    async answer(call, services) {
      const household = await householdOfCall(call, services);
      const items = Object.values(household.medicines)
        .sort((a, b) => a.prescriptions[0].fromAt - b.prescriptions[0].fromAt)
        .map(({id}) => resourceOf(household, id, services));
      return {items};
    },
  },
  {
    method: 'post',
    path: '/seniors/:id/medicines',
    summary: 'Add a medicine',
    body: newMedicine,
    status: 201,
    async answer(call, services) {
      const medicineId = idOfCall(call, services);
      const household = await writeForCall(call, services, call.params.id, {
        type: 'addMedicine',
        medicineId,
        medicine: call.body,
      });
      return resourceOf(household, medicineId, services);
    },
  },
  {
    method: 'patch',
    path: '/medicines/:id',
    summary: 'Change a medicine; a new stock is a recount',
    body: edit,
    async answer(call, services) {
      const {version, startsOn, firstDoseAt, ...changes} = call.body;
      const household = await writeForMedicine(call, services, {
        type: 'editMedicine',
        ...{changes, version, startsOn, firstDoseAt},
      });
      return resourceOf(household, call.params.id, services);
    },
  },
  {
    method: 'delete',
    path: '/medicines/:id',
    summary: 'Delete a medicine that has no recorded dose',
    async answer(call, services) {
      await writeForMedicine(call, services, {type: 'deleteMedicine'});
      return {deleted: true};
    },
  },
];
