import * as z from 'zod';
import {boxName} from '../../domain/box/messages.js';
import {Refusal, accept} from '../../domain/refusal.js';
import {householdOfCall, writeForCall} from '../http/calls.js';
import {boxResource} from '../http/resources.js';

const pairing = z.object({id: boxName, firmware: boxName});

export const boxRoutes = [
  {
    method: 'get',
    path: '/seniors/:id/box',
    async answer(call, services) {
      const household = await householdOfCall(call, services);
      if (!household.box) throw new Refusal('notFound');
      return boxResource(household, services.now());
    },
  },
  {
    method: 'put',
    path: '/seniors/:id/box',
    async answer(call, services) {
      const {id: serial, firmware} = accept(pairing, call.body);
      const write = {type: 'pairBox', serial, firmware};
      const household = await writeForCall(
        call,
        services,
        call.params.id,
        write,
      );
      return boxResource(household, services.now());
    },
  },
  {
    method: 'post',
    path: '/seniors/:id/box/events',
    async answer(call, services) {
      const write = {type: 'hearBoxEvents', events: call.body.events};
      const household = await writeForCall(
        call,
        services,
        call.params.id,
        write,
      );
      return boxResource(household, services.now());
    },
  },
];
