import * as z from 'zod';
import {openPauses} from '../../domain/doses/pauses.js';
import {lookUp, mustFind} from '../../domain/household.js';
import {instant, recordVersion} from '../../domain/input/fields.js';
import {medicineId} from '../../domain/writes.js';
import {householdOfCall, idOfCall, writeForCall} from '../http/calls.js';
import {pauseResource} from '../http/resources.js';

const newPause = z.object({
  from: instant,
  until: instant,
  medicineId: medicineId
    .nullish()
    .describe('Left out, it is for all medicines'),
});
const newEnd = z.object({until: instant, version: recordVersion.optional()});

export const pauseRoutes = [
  {
    method: 'get',
    path: '/seniors/:id/pauses',
    summary: 'List the pauses that are under way or still to come',
    async answer(call, services) {
      const household = await householdOfCall(call, services);
      const pauses = openPauses(household, services.now());
      return {items: pauses.map(pause => pauseResource(household, pause))};
    },
  },
  {
    method: 'post',
    path: '/seniors/:id/pauses',
    summary: 'Pause one medicine, or all of them',
    body: newPause,
    status: 201,
    async answer(call, services) {
      const pauseId = idOfCall(call, services);
      const write = {type: 'addPause', pauseId, ...call.body};
      const household = await writeForCall(
        call,
        services,
        call.params.id,
        write,
      );
      return pauseResource(household, mustFind(household, 'pauses', pauseId));
    },
  },
  {
    method: 'patch',
    path: '/seniors/:id/pauses/:pauseId',
    summary: 'Move the end of a pause; an end before its start calls it off',
    body: newEnd,
    async answer(call, services) {
      const {id, pauseId} = call.params;
      const write = {type: 'movePauseEnd', pauseId, ...call.body};
      const household = await writeForCall(call, services, id, write);
      const pause = lookUp(household, 'pauses', pauseId);
      return pause ? pauseResource(household, pause) : {deleted: true};
    },
  },
];
