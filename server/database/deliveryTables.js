// Part of migration 003: what the outbox and the sign-in codes need.
export const DELIVERY_TABLES = `
  alter table messages
    add senior_id text,
    add channel text not null default 'email',
    add pace text not null default 'news',
    add topics jsonb not null default '[]',
    add summary text;
  update messages set channel = 'phone'
    where user_id in (select id from users where email is null);
  drop index messages_send_at_idx;
  create index on messages (channel, send_at) where tries = 0;
  create index on messages (channel, send_at) where tries > 0;

  create table recipients (
    user_id text primary key references users on delete cascade,
    busy_until bigint not null,
    paces jsonb not null default '{}'
  );

  alter table users add undelivered jsonb;

  alter table sign_in_codes
    drop constraint sign_in_codes_pkey,
    add id bigint generated always as identity primary key,
    add caller text not null default '';
  create index on sign_in_codes (address);
`;
