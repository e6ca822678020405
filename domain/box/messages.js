import * as z from 'zod';
import {COMPARTMENTS} from './compartments.js';

// What a box may say. docs/box-protocol.md is the contract.

export const SERVICE_UUID = '5d7b0001-8c1e-4f6a-9b3d-70696c6c626f';
export const WRITE_UUID = '5d7b0002-8c1e-4f6a-9b3d-70696c6c626f';
export const NOTIFY_UUID = '5d7b0003-8c1e-4f6a-9b3d-70696c6c626f';

const seconds = z
  .int()
  .min(0)
  .max(2 ** 33);
const token = z.string().regex(/^[\w.:-]{1,40}$/);
export const boxName = z
  .string()
  .trim()
  .regex(/^[ -~]{1,40}$/);
export const memoryName = token;

const opening = {
  c: z.int().min(1).max(COMPARTMENTS.length),
  t: seconds,
  due: seconds.optional(),
  refill: z.boolean().optional(),
  unsure: z.boolean().optional(),
  forced: z.boolean().optional(),
  open: z.boolean().optional(),
  out: z.int().min(-99999).max(99999).optional(),
};

const opened = z.object({
  ev: z.literal('opened'),
  ...opening,
  memory: token.optional(),
});

const status = z.object({
  ev: z.literal('status'),
  batt: z.int().min(0).max(100),
  counts: z.array(z.int().min(0).max(99999)).length(COMPARTMENTS.length),
});

export const boxEvents = z
  .array(z.discriminatedUnion('ev', [opened, status]))
  .max(200);

/** How far each phone, by its number, has read the stored openings. */
export const acks = z.record(z.string().regex(/^\d{1,6}$/), seconds);

export const slotName = z
  .string()
  .regex(/^(plan|lock|count|alert|refill|dose|ring)[1-7](@\d{1,11})?$/);
export const slotValue = z
  .union([z.boolean(), z.int(), z.string().regex(/^[\w:,]{0,80}$/)])
  .nullable();

export const boxMessage = z.discriminatedUnion('ev', [
  opened,
  status,
  z.object({
    ev: z.literal('paired'),
    serial: boxName,
    fw: boxName,
    features: z.array(token),
    key: token,
  }),
  z.object({
    ev: z.literal('welcome'),
    serial: boxName,
    phone: z.int(),
    memory: token,
  }),
  z.object({
    ev: z.literal('denied'),
    why: z.enum(['code', 'wait', 'key']),
    wait: z.int().min(0).optional(),
  }),
  z.object({
    ev: z.literal('log'),
    memory: token,
    openings: z.array(z.object({seq: z.int().min(1), ...opening})).max(10),
  }),
  z.object({
    ev: z.literal('state'),
    n: z.int(),
    t: seconds,
    memory: token,
    kept: z.int().min(0),
    acks: acks.optional(),
    slots: z.record(slotName, z.tuple([seconds, z.int(), slotValue])),
  }),
]);
