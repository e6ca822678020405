import * as z from 'zod';
import {CONTEXT_NEEDED} from '../../domain/authority.js';
import {extraDoseId} from '../../domain/doses/extras.js';
import {readDoseId} from '../../domain/doses/schedule.js';
import {
  DOSE_HORIZON,
  allDosesBetween,
  findDose,
} from '../../domain/doses/timeline.js';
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
import {doseResource} from '../http/resources.js';

const MOST_DAYS = 400;
const PAGE = 1000;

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
      const since = Math.max(from, after.at);
      const scope = {since, until: end + CONTEXT_NEEDED};
      const household = await householdOfCall(call, services, scope);
      const items = allDosesBetween(household, since, end)
        .filter(({dueAt, id}) => dueAt > after.at || id > after.id)
        .slice(0, PAGE + 1)
        .map(dose => doseResource(household, dose, now));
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
      const household = await writeForCall(call, services, seniorId, write);
      const dose = findDose(household, doseId);
      return doseResource(household, dose, services.now());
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
      const household = await writeForMedicine(call, services, {
        id,
        type: 'takeExtraDose',
        takenAt: call.body.at,
        amount: call.body.amount,
      });
      const dose = findDose(household, extraDoseId(call.params.id, id));
      return doseResource(household, dose, services.now());
    },
  },
];
