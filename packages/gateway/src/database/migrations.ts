import {type Migration, sql} from 'kysely';

const migration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

/** They run in the order of their names. Add one, and never edit one that has been released. */
export const migrations: Record<string, Migration> = {
  // `json` and not `jsonb`, which refuses some characters that people can paste.
  '001 first tables': migration(`
    create sequence counter;

    create table accounts (
      id text primary key,
      profile json not null,
      epoch uuid not null default gen_random_uuid(),
      indexed_since timestamptz not null default date_trunc('second', now()),
      changes_cursor text,
      polled_at timestamptz,
      history_listed_at timestamptz,
      listed_rights text
    );

    create table sessions (
      id text primary key,
      account_id text not null references accounts,
      encrypted_credential text not null,
      created_at timestamptz not null default now()
    );
    create index on sessions (account_id);

    create table tokens (
      id_hash text primary key,
      model text not null,
      grant_id text,
      encrypted_payload text not null,
      consumed_at timestamptz,
      expires_at timestamptz not null
    );
    create index on tokens (grant_id);

    create table documents (
      account_id text not null references accounts,
      list text not null,
      id text collate "C" not null,
      status text not null,
      sorted_at timestamptz(3) not null,
      started_at timestamptz(3),
      kind text,
      content json,
      search_texts json,
      needs_reading boolean not null,
      is_open boolean not null default false,
      is_last_copy boolean not null default false,
      ticket bigint not null,
      read_at timestamptz not null default now(),
      revision bigint not null,
      primary key (account_id, list, id)
    );
    create index on documents (account_id, list, status, sorted_at, id);
    create index on documents (account_id, list, revision);
    create index on documents (account_id, list, sorted_at) where needs_reading;
    create index on documents (account_id, list, read_at) where is_open;

    create table alerts (
      position bigint primary key default nextval('counter'),
      id uuid not null default gen_random_uuid(),
      account_id text not null references accounts,
      event text not null,
      list text not null,
      document_id text not null,
      kinds text[] not null,
      content json not null,
      created_at timestamptz not null default clock_timestamp(),
      unique (account_id, document_id, event)
    );
    create index on alerts (account_id, position);

    create table intents (
      account_id text not null references accounts,
      kind text not null,
      key text not null,
      document_id text,
      lock_names text[] not null,
      body json not null,
      checkpoint json,
      is_writing boolean not null default false,
      settles_at timestamptz,
      result json,
      created_at timestamptz not null default now(),
      primary key (account_id, kind, key)
    );
    create index on intents (account_id, document_id);
    create index on intents (created_at) where result is null;

    create table uploads (
      account_id text not null references accounts,
      id text not null,
      name text not null,
      type text not null,
      bytes bytea not null,
      is_used boolean not null default false,
      created_at timestamptz not null default now(),
      primary key (account_id, id)
    );

    create table pdfs (
      document_id text not null,
      version text not null,
      bytes bytea not null,
      created_at timestamptz not null default now(),
      primary key (document_id, version)
    );

    create table login_attempts (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `),
};
