import * as z from 'zod';
import {CONTEXT_NEEDED} from '../../domain/authority.js';
import {extraDoseId} from '../../domain/doses/extras.js';
import {readDoseId} from '../../domain/doses/schedule.js';
import {DOSE_HORIZON} from '../../domain/doses/timeline.js';
import {amount} from '../../domain/input/amount.js';
import {instant} from '../../domain/input/fields.js';
import {Refusal} from '../../domain/refusal.js';
import {DAY} from '../../domain/time.js';
import {
  householdOfCall,
  idOfCall,
  pageOf,
  paging,
  queryInstant,
  seniorOfMedicine,
  writeForCall,
  writeForMedicine,
} from '../http/calls.js';

const MOST_DAYS = 400;
const PAGE = 1000;
// A page is filled from this much history at a time.
const STRETCH = 20 * DAY;

const range = paging.extend({from: queryInstant, to: queryInstant}).partial();
const report = z.object({
  state: z.enum(['taken', 'skipped']),
  at: instant.optional(),
});

const extraDose = z.object({at: instant, amount}).partial();

export const doseRoutes = [
  {
    method: 'get',
    path: '/seniors/:id/doses',
    summary: 'List doses, up to 48 hours ahead',
    query: range,
    async answer(call, services) {
      const now = services.now();
      const {from = now - DAY, to = Infinity} = call.query;
      const end = Math.min(to + 1, now + DOSE_HORIZON);
      if (from > to) throw new Refusal('rangeBackwards');
      if (end - from > MOST_DAYS * DAY) {
        throw new Refusal('rangeTooLong', {most: MOST_DAYS});
      }
      const after = call.query.cursor ?? {at: from, id: ''};
      const items = [];
      let since = Math.max(from, after.at);
      do {
        const to = Math.min(since + STRETCH, end);
        const most = PAGE + 1 - items.length;
        const view = {name: 'doses', from: since, to, after, most};
        const scope = {since, until: to + CONTEXT_NEEDED, view};
        items.push(...(await householdOfCall(call, services, scope)));
        since = to;
      } while (since < end && items.length <= PAGE);
      return pageOf(items, PAGE, ({dueAt}) => dueAt);
    },
  },
  {
    method: 'post',
    path: '/doses/:id/reports',
    summary: 'Record a dose; the first report wins',
    body: report,
    async answer(call, services) {
      const doseId = call.params.id;
      const medicineId = readDoseId(doseId)?.medicineId;
      const seniorId = await seniorOfMedicine(call, services, medicineId);
      const {state, at = services.now()} = call.body;
      const write = {type: 'reportDose', doseId, state, at};
      const view = {name: 'dose', id: doseId};
      return writeForCall(call, services, seniorId, write, view);
    },
  },
  {
    method: 'post',
    path: '/medicines/:id/doses',
    summary: 'Record an extra dose: as needed, or outside the schedules',
    body: extraDose,
    status: 201,
    async answer(call, services) {
      const id = idOfCall(call, services);
      const {at: takenAt, amount} = call.body;
      return writeForMedicine(
        call,
        services,
        {id, type: 'takeExtraDose', takenAt, amount},
        {name: 'dose', id: extraDoseId(call.params.id, id)},
      );
    },
  },
];
