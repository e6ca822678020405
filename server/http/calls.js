import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import * as z from 'zod';
import {Refusal} from '../../domain/refusal.js';
import {say} from '../../domain/wording/say.js';
import {applyWrites, readHousehold} from '../households/changing.js';
import {runSql} from '../database/runSql.js';

/** The same for every repeat of a request with an Idempotency-Key. */
export function idOfCall({request, user}, {secret}) {
  const key = request.get('Idempotency-Key');
  return key ? secret.hash(user.id, key).slice(0, 32) : randomUUID();
}

/** Applies one write for a REST route, and returns a view of the household after it. */
export async function writeForCall(call, services, seniorId, fields, view) {
  const {now, secret} = services;
  const {method, path} = call.request;
  const {shown, results} = await applyWrites(services, {
    view: view ?? {name: 'household'},
    seniorId,
    actorId: call.user.id,
    now: now(),
    writes: [{id: idOfCall(call, services), at: now(), ...fields}],
    fingerprint:
      call.request.get('Idempotency-Key') &&
      secret.hash(method, path, call.request.body),
  });
  const [{refusal}] = results;
  if (refusal) throw Refusal.fromJSON(refusal);
  return shown;
}

export const householdOfCall = ({params, user}, {store, now}, scope) =>
  readHousehold(store, {
    seniorId: params.id,
    actorId: user.id,
    now: now(),
    since: now(),
    ...scope,
  });

const SENIOR_OF_MEDICINE = `-- prepared
  select senior_id from records medicine join records member using (senior_id)
  where medicine.kind = 'medicines' and medicine.id = $1
    and member.kind = 'members' and member.id = $2 and member.data is not null`;

/** A phone chooses a medicine's id, so it is looked for in the caller's circles only. */
export async function seniorOfMedicine({user}, {db}, medicineId = '') {
  const [row] = await runSql(db, SENIOR_OF_MEDICINE, [medicineId, user.id]);
  if (!row) throw new Refusal('notFound');
  return row.seniorId;
}

/** As writeForCall, for a route whose id is a medicine's. */
export async function writeForMedicine(call, services, fields, view) {
  const medicineId = call.params.id;
  const seniorId = await seniorOfMedicine(call, services, medicineId);
  return writeForCall(call, services, seniorId, {medicineId, ...fields}, view);
}

export const paging = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}~[\w.:-]{1,200}$/)
    .transform(cursor => cursor.split('~'))
    .transform(([at, id]) => ({at: Number(at), id}))
    .optional(),
});

/** Rows newest first, from the call's cursor on, one more than fit a page. */
export function newestRows(query, call, size, [at, id] = ['at', 'id']) {
  const before = call.query.cursor;
  return query
    .$if(Boolean(before), rows =>
      rows.where(
        sql`(${sql.ref(at)}, ${sql.ref(id)}) < (${before.at}, ${before.id})`,
      ),
    )
    .orderBy(at, 'desc')
    .orderBy(id, 'desc')
    .limit(size + 1)
    .execute();
}

// An offset's "+" arrives as a space when the caller did not escape it.
export const queryInstant = z
  .string()
  .transform(text => text.replace(/ (\d\d:\d\d)$/, '+$1'))
  .pipe(
    z.union(
      [
        z.iso.datetime({offset: true}),
        z.iso.datetime({offset: true, precision: z.TimePrecision.Minute}),
        z.iso.date(),
      ],
      say('input.instant'),
    ),
  )
  .transform(Date.parse);

/** The first `size` items, with a cursor if there are more. */
export function pageOf(items, size, instantOf) {
  if (items.length <= size) return {items};
  const last = items[size - 1];
  return {items: items.slice(0, size), next: `${instantOf(last)}~${last.id}`};
}
