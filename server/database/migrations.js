import {sql} from 'kysely';
import {BOOKINGS_UPGRADE} from '../care/upgrade.js';
import {DELIVERY_TABLES} from './deliveryTables.js';
import {toFormat2} from './toFormat2.js';

const statements = text => ({
  async up(db) {
    for (const statement of text.split(/;$/m).filter(part => part.trim())) {
      await sql.raw(statement).execute(db);
    }
  },
});

// Instants are epoch milliseconds from JavaScript's clock, never from SQL's.
export const migrations = {
  '001-first-release': statements(`
    create table secrets (name text primary key, value text not null);

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table users (
      id text primary key,
      role text not null,
      display_name text not null,
      email text unique,
      phone text unique,
      preferences jsonb not null,
      news_version bigint not null default 0,
      created_at bigint not null
    );

    create table sign_in_codes (
      address text primary key,
      hash text not null,
      tries integer not null,
      expires_at bigint not null
    );

    create table sessions (
      hash text primary key,
      user_id text not null references users on delete cascade,
      seen_at bigint not null
    );
    create index on sessions (user_id);

    create table seniors (
      id text primary key,
      version bigint not null,
      gaps jsonb not null default '[]',
      review_at bigint not null
    );
    create index on seniors (review_at);

    create table records (
      senior_id text not null references seniors on delete cascade,
      kind text not null,
      id text not null,
      version bigint not null,
      at bigint,
      data jsonb,
      primary key (senior_id, kind, id)
    );
    create index on records (senior_id, at);
    create index on records (senior_id, at, id) where kind = 'readings';
    -- Partial, so that only a query for changes can be planned on it.
    create index on records (senior_id, version) where version > 0;
    create index on records (kind, id) where kind in ('members', 'medicines');

    create table writes (
      senior_id text not null references seniors on delete cascade,
      id text not null,
      fingerprint text,
      refusal jsonb,
      at bigint not null,
      primary key (senior_id, id)
    );
    create index on writes (at);

    create table invitations (
      hash text primary key,
      senior_id text not null references seniors on delete cascade,
      invited_by text not null references users on delete cascade,
      role text not null,
      expires_at bigint not null
    );

    create table messages (
      id bigint generated always as identity primary key,
      user_id text not null references users on delete cascade,
      title text not null,
      body text not null,
      tries integer not null default 0,
      created_at bigint not null,
      send_at bigint not null
    );
    create index on messages (send_at);
    create index on messages (user_id, id);

    create table user_notices (
      user_id text not null references users on delete cascade,
      id text not null,
      at bigint not null,
      data jsonb not null,
      primary key (user_id, id)
    );

    create table caretakers (
      user_id text primary key references users on delete cascade,
      status text not null,
      revision integer not null,
      geohash text not null,
      profile jsonb not null,
      photo text,
      rating_sum integer not null default 0,
      rating_count integer not null default 0,
      changed_at bigint not null
    );
    create index on caretakers (geohash, user_id) where status = 'approved';
    create index on caretakers (status, changed_at);

    create table vettings (
      caretaker_id text not null references caretakers on delete cascade,
      staff_email text not null,
      status text not null,
      at bigint not null
    );
    create index on vettings (caretaker_id);

    create table staff_sessions (
      hash text primary key,
      email text not null,
      expires_at bigint not null
    );

    create table bookings (
      id text primary key,
      senior_id text not null references seniors on delete cascade,
      requester_id text references users on delete set null,
      caretaker_id text references users on delete set null,
      state text not null,
      "start" bigint not null,
      "end" bigint not null,
      expires_at bigint not null,
      terms jsonb not null,
      rating integer,
      review text
    );
    create index on bookings (senior_id, "start");
    create index on bookings (caretaker_id, "start");
    create index on bookings (requester_id);
    create index on bookings (expires_at) where state = 'requested';
  `),
  '002-prescriptions': {up: toFormat2},
  '003-safeguards': statements(`
    ${DELIVERY_TABLES};
    ${BOOKINGS_UPGRADE};

    -- Tells what was deleted from what a restore has lost.
    create table deleted_ids (id text primary key);
    create function note_deleted() returns trigger language plpgsql as $$ begin insert into deleted_ids values (old.id) on conflict do nothing; return null; end $$;
    create trigger note_deleted after delete on users
      for each row execute function note_deleted();
    create trigger note_deleted after delete on seniors
      for each row execute function note_deleted();

    alter table seniors
      add column size integer not null default 0,
      add column postponed jsonb;
    update seniors set size = least(2e9, (
      select coalesce(sum(octet_length(data::text)), 0) from records
      where senior_id = seniors.id and (at is null or at >= review_at - 345600000)
    ));
    create index on seniors (review_at) where size > 131072;

    create table uptime (alive_at bigint not null);
    insert into uptime select coalesce(max(seen_at), 0) from sessions;
  `),
};
