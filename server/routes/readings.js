import {sql} from 'kysely';
import {flagOf} from '../../domain/health/readings.js';
import {instant} from '../../domain/input/fields.js';
import {readingWith} from '../../domain/input/health.js';
import {
  householdOfCall,
  idOfCall,
  newestRows,
  pageOf,
  paging,
  writeForCall,
} from '../http/calls.js';

const PAGE = 100;

const newReading = readingWith(instant.optional());

const readingResource = (seniorId, reading) => ({
  ...reading,
  seniorId,
  flag: flagOf(reading),
});

/** A route that lists a senior's whole log of one kind. */
const listOf = (kind, toResource) => ({
  method: 'get',
  path: `/seniors/:id/${kind}`,
  summary: `List ${kind}, newest first`,
  query: paging,
  async answer(call, services) {
    const {profile} = await householdOfCall(call, services);
    const entries = services.db
      .selectFrom('records')
      .select('data')
      .where('seniorId', '=', profile.id)
      .where('kind', '=', sql.lit(kind))
      .where('at', 'is not', null);
    const rows = await newestRows(entries, call, PAGE);
    return pageOf(
      rows.map(({data}) => toResource(profile.id, data)),
      PAGE,
      ({at}) => at,
    );
  },
});

export const readingRoutes = [
  listOf('readings', readingResource),
  listOf('milestones', (seniorId, milestone) => ({...milestone, seniorId})),
  {
    method: 'post',
    path: '/seniors/:id/readings',
    summary: 'Add a reading',
    body: newReading,
    status: 201,
    async answer(call, services) {
      const entryId = idOfCall(call, services);
      const reading = {at: services.now(), ...call.body};
      const write = {type: 'saveReading', entryId, reading};
      const {profile, readings} = await writeForCall(
        call,
        services,
        call.params.id,
        write,
      );
      return readingResource(
        profile.id,
        readings[entryId] ?? {...reading, id: entryId},
      );
    },
  },
];
