/**
 * SQL that gives earlier bookings their town, and their household its visits.
 * The household's version rises, so that phones fetch the caretaker's record again.
 */
export const BOOKINGS_UPGRADE = `
  update bookings
  set terms = terms || jsonb_build_object('town', coalesce(data -> 'area' ->> 'name', ''))
  from records where records.senior_id = bookings.senior_id and kind = 'profile';

  with visited as (
    update seniors set version = version + 1
    where id in (
      select senior_id from records where kind = 'members' and data ->> 'role' = 'caretaker'
    )
    returning id, version
  )
  update records set version = visited.version, data = data || jsonb_build_object('visits', (
    select coalesce(jsonb_object_agg(bookings.id, jsonb_build_object('start', "start", 'end', "end")), '{}')
    from bookings
    where bookings.senior_id = visited.id and data -> 'access' -> bookings.id is not null
  ))
  from visited
  where senior_id = visited.id and kind = 'members' and data ->> 'role' = 'caretaker'`;
