import {medicineChanges, newMedicine} from '../../domain/input/medicine.js';
import {
  householdOfCall,
  idOfCall,
  seniorOfMedicine,
  writeForCall,
} from '../http/calls.js';
import {medicineResource} from '../http/resources.js';

export const medicineRoutes = [
  {
    method: 'get',
    path: '/seniors/:id/medicines',
    summary: 'List medicines',
    async answer(call, services) {
      const household = await householdOfCall(call, services);
      const items = Object.values(household.medicines)
        .sort((a, b) => a.terms[0].fromAt - b.terms[0].fromAt)
        .map(medicine => medicineResource(household, medicine));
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
      return medicineResource(household, household.medicines[medicineId]);
    },
  },
  {
    method: 'patch',
    path: '/medicines/:id',
    summary: 'Change a medicine; a new stock is a recount',
    body: medicineChanges,
    async answer(call, services) {
      const medicineId = call.params.id;
      const seniorId = await seniorOfMedicine(call, services, medicineId);
      const household = await writeForCall(call, services, seniorId, {
        type: 'editMedicine',
        medicineId,
        changes: call.body,
      });
      return medicineResource(household, household.medicines[medicineId]);
    },
  },
];
