import * as z from 'zod';
import {putBackAccount} from '../accounts/puttingBack.js';
import {putBack} from '../households/puttingBack.js';

const seal = z.string().regex(/^[\da-f]{32}$/);

const sealedRecord = z.object({
  kind: z.string(),
  id: z.string(),
  version: z.int(),
  data: z.looseObject({}).nullable(),
  seal,
});

export const puttingBackRoutes = [
  {
    method: 'post',
    path: '/auth/put-back',
    summary:
      'The app’s own route: whether an account was deleted; one that a restore lost is made again',
    isPublic: true,
    body: z.object({user: z.looseObject({}), seal}),
    answer: ({body}, services) => putBackAccount(services, body),
  },
  {
    method: 'post',
    path: '/seniors/:id/put-back',
    summary:
      'The app’s own route: give back sealed records that a restore lost',
    body: z.object({
      knownVersion: z.int(),
      seal,
      records: z.array(sealedRecord).max(5000),
    }),
    answer: ({user, params, body}, services) =>
      putBack(services, params.id, user, body),
  },
];
