/** In a copy's ids, the last 12 digits are its number. Copy 0 is the original. */
export const inCopy = (ids, number) => text =>
  ids.reduce(
    (next, id) =>
      number > 0
        ? next.replaceAll(id, id.slice(0, -12) + `${number}`.padStart(12, '0'))
        : next,
    text,
  );

/** Makes `count` more of a household. `ids` are its own and its members'. */
export async function copyHousehold(query, ids, count) {
  const swapped = column =>
    ids.reduce(
      (text, id) =>
        `replace(${text}, '${id}', '${id.slice(0, -12)}' || lpad(n::text, 12, '0'))`,
      `${column}::text`,
    );
  const copies = `generate_series(1, ${count}) n`;
  for (const statement of [
    `insert into users (id, role, display_name, email, preferences, created_at)
     select ${swapped('id')}, role, display_name, n || email, preferences, created_at from users, ${copies} where id = any($1)`,
    `insert into seniors (id, version, skipped_versions, review_at, size)
     select ${swapped('id')}, version, skipped_versions, review_at, size from seniors, ${copies} where id = any($1)`,
    `insert into records select ${swapped('senior_id')}, kind, ${swapped('id')}, version, at, ${swapped('data')}::jsonb
     from records, ${copies} where senior_id = any($1) order by n`,
  ]) {
    await query(statement, [ids]);
  }
}
