import * as z from 'zod';
import {boxEvents, boxName} from '../../domain/box/messages.js';
import {Refusal} from '../../domain/refusal.js';
import {householdOfCall, writeForCall} from '../http/calls.js';
import {boxResource} from '../http/resources.js';

const pairing = z.object({id: boxName, firmware: boxName});

async function boxAfter(write, call, services) {
  const household = await writeForCall(call, services, call.params.id, write);
  return boxResource(household, services.now());
}

export const boxRoutes = [
  {
    method: 'get',
    path: '/seniors/:id/box',
    summary: 'The box, as last confirmed',
    async answer(call, services) {
      const household = await householdOfCall(call, services);
      if (!household.box) throw new Refusal('notFound');
      return boxResource(household, services.now());
    },
  },
  {
    method: 'put',
    path: '/seniors/:id/box',
    summary: 'Set or replace the box',
    body: pairing,
    async answer(call, services) {
      const {id: serial, firmware} = call.body;
      const write = {type: 'pairBox', serial, firmware};
      return boxAfter(write, call, services);
    },
  },
  {
    method: 'post',
    path: '/seniors/:id/box/events',
    summary: 'Pass on a box’s messages; returns the box',
    body: z.object({events: boxEvents}),
    async answer(call, services) {
      const write = {type: 'hearBoxEvents', events: call.body.events};
      return boxAfter(write, call, services);
    },
  },
];
