import {sql} from 'kysely';
import {recordsVisibleTo} from '../households/records.js';
import {cursorOfCall, pageOf} from '../http/calls.js';
import {noticeResource} from '../http/resources.js';

const PAGE = 100;

export const noticeRoutes = [
  {
    method: 'get',
    path: '/notices',
    async answer(call, {db}) {
      const {id: userId} = call.user;
      const before = cursorOfCall(call) ?? {
        at: Number.MAX_SAFE_INTEGER,
        id: '',
      };
      const rows = await recordsVisibleTo(db, userId, 'notices')
        .innerJoin('records as profile', 'profile.seniorId', 'member.seniorId')
        .select('profile.data as profile')
        .where('profile.kind', '=', 'profile')
        .where(sql`records.data -> 'to' ? ${userId}`)
        .where(sql`(records.at, records.id) < (${before.at}, ${before.id})`)
        .orderBy('records.at', 'desc')
        .orderBy('records.id', 'desc')
        .limit(PAGE + 1)
        .execute();
      const items = rows.map(({profile, data}) =>
        noticeResource(profile, data),
      );
      return pageOf(items, PAGE, ({at}) => at);
    },
  },
];
