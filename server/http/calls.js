import {randomUUID} from 'node:crypto';
import * as z from 'zod';
import {Refusal, accept} from '../../domain/refusal.js';
import {applyWrites, readHousehold} from '../households/changing.js';
import {recordsVisibleTo} from '../households/records.js';

/** The same for every repeat of a request with an Idempotency-Key. */
export function idOfCall({request, user}, {secret}) {
  const key = request.get('Idempotency-Key');
  return key ? secret.hash(user.id, key).slice(0, 32) : randomUUID();
}

/** Applies one write for a REST route, and returns the household after it. */
export async function writeForCall(call, services, seniorId, fields) {
  const {db, now, secret} = services;
  const {method, path} = call.request;
  const {household, results} = await db.transaction().execute(trx =>
    applyWrites(trx, {
      seniorId,
      actorId: call.user.id,
      now: now(),
      writes: [{id: idOfCall(call, services), at: now(), ...fields}],
      fingerprint: secret.hash(method, path, call.body),
    }),
  );
  const [{refusal}] = results;
  if (refusal) throw Refusal.fromJSON(refusal);
  return household;
}

export const householdOfCall = ({params, user}, {db, now}, reach) =>
  readHousehold(db, {
    seniorId: params.id,
    actorId: user.id,
    since: now(),
    ...reach,
  });

export async function seniorOfMedicine({user}, {db}, medicineId) {
  const row = await recordsVisibleTo(db, user.id, 'medicines')
    .where('records.id', '=', medicineId ?? '')
    .executeTakeFirst();
  if (!row) throw new Refusal('notFound');
  return row.seniorId;
}

const paging = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}~[\w.:-]{1,200}$/)
    .transform(cursor => cursor.split('~'))
    .transform(([at, id]) => ({at: Number(at), id}))
    .optional(),
});

export const cursorOfCall = ({query}) => accept(paging, query).cursor;

/** The first `size` items, with a cursor if there are more. */
export function pageOf(items, size, instantOf) {
  if (items.length <= size) return {items};
  const last = items[size - 1];
  return {items: items.slice(0, size), next: `${instantOf(last)}~${last.id}`};
}
