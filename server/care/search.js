import {sql} from 'kysely';
import {isAvailable} from '../../domain/care/caretakers.js';
import {cellsAround} from '../../domain/care/distance.js';
import {acceptedDuring} from './bookings.js';
import {caretakerRows, publicCaretaker} from './caretakers.js';

const BATCH = 40;

/** Walks the cells outwards, so the work depends on the page and not on the table. */
function nearestRows(db, cells, search, after) {
  const ahead = cells.slice(after.at);
  const inCell = caretakerRows(db)
    .where('status', '=', sql.lit('approved'))
    .where('geohash', '=', sql.ref('near.cell'))
    .where(
      'userId',
      '>',
      sql`case near.place when 1 then ${after.id} else '' end`,
    )
    .where(sql`(profile -> 'radiusKm')::int >= near.km`)
    .where(sql`profile -> 'services' ?& ${search.services}`)
    .where(({not, exists}) =>
      not(exists(acceptedDuring(db, sql.ref('caretakers.userId'), search))),
    )
    .orderBy('userId')
    .limit(BATCH);
  return sql`
    select caretaker.*, near.km, near.place + ${after.at} - 1 as place
    from unnest(${ahead.map(({cell}) => cell)}::text[], ${ahead.map(({km}) => km)}::float8[])
      with ordinality as near (cell, km, place)
    cross join lateral ${inCell} as caretaker
    order by near.place, caretaker.user_id limit ${BATCH}
  `.execute(db);
}

/** A page of approved caretakers who are free and near, nearest first. */
export async function searchCaretakers(db, geohash, search, {size, cursor}) {
  const cells = cellsAround(geohash, search.radiusKm);
  const found = [];
  for (let after = cursor ?? {at: 0, id: ''}; after && found.length <= size;) {
    const {rows} = await nearestRows(db, cells, search, after);
    found.push(...rows.filter(({profile}) => isAvailable(profile, search)));
    after = rows.length === BATCH && {
      at: rows.at(-1).place,
      id: rows.at(-1).userId,
    };
  }
  const items = found
    .slice(0, size)
    .map(row => ({...publicCaretaker(row), distanceKm: Math.round(row.km)}));
  const last = found.length > size && found[size - 1];
  return last ? {items, next: `${last.place}~${last.userId}`} : {items};
}
