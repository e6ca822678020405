import {sql} from 'kysely';
import * as z from 'zod';
import {recordsVisibleTo} from '../households/records.js';
import {newestRows, pageOf, paging} from '../http/calls.js';
import {noticeResource} from '../http/resources.js';

const PAGE = 100;

async function householdNotices(call, services) {
  const notices = recordsVisibleTo(services, call.user.id, 'notices')
    .innerJoin('records as profile', 'profile.seniorId', 'member.seniorId')
    .select('profile.data as profile')
    .where('profile.kind', '=', 'profile')
    .where(sql`records.data -> 'to' ? ${call.user.id}`);
  const account = services.store.accountOf(call.user.id);
  return account.inTurn('reading', async () => {
    const order = ['records.at', 'records.id'];
    const rows = await newestRows(notices, call, PAGE, order);
    // One notice can list hundreds of doses.
    account.moved(JSON.stringify(rows).length);
    return rows.map(({profile, data}) => noticeResource(profile, data));
  });
}

async function bookingNotices(call, {db}) {
  const notices = db
    .selectFrom('userNotices')
    .select('data')
    .where('userId', '=', call.user.id);
  return (await newestRows(notices, call, PAGE)).map(({data}) => data);
}

export const noticeRoutes = [
  {
    method: 'get',
    path: '/notices',
    summary: 'List the caller’s notices, newest first',
    query: paging.extend({kind: z.literal('booking').optional()}),
    async answer(call, services) {
      const items = [
        ...(await bookingNotices(call, services)),
        ...(call.query.kind === 'booking'
          ? []
          : await householdNotices(call, services)),
      ];
      return pageOf(
        items.sort((a, b) => b.at - a.at),
        PAGE,
        ({at}) => at,
      );
    },
  },
];
