import * as z from 'zod';
import {boxEvents, boxName} from '../../domain/box/messages.js';
import {householdOfCall, writeForCall} from '../http/calls.js';

const pairing = z.object({id: boxName, firmware: boxName});

const view = {name: 'box'};

const boxAfter = (write, call, services) =>
  writeForCall(call, services, call.params.id, write, view);

export const boxRoutes = [
  {
    method: 'get',
    path: '/seniors/:id/box',
    summary: 'The box, as last confirmed',
    answer: (call, services) => householdOfCall(call, services, {view}),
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
