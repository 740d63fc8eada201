import type { SQLiteDatabase } from "expo-sqlite";

/** Each entry takes the cache one version on. A released entry is never edited. */
const MIGRATIONS = [
  `
  create table facts (name text primary key, json text not null) without rowid;

  create table transactions (
    seq integer primary key,
    id text not null unique,
    type text not null,
    direction text not null,
    amount_minor integer not null,
    balance_after_minor integer not null,
    occurred_at integer not null,
    withdrawal_id text,
    reverses_id text,
    reverses_type text,
    search_text text not null,
    description text not null,
    reference text not null
  );
  -- Holds every column that totals need, so they never read the table.
  create index transactions_by_time
    on transactions (occurred_at, seq, type, reverses_type, direction, amount_minor);
  create index transactions_by_withdrawal on transactions (withdrawal_id) where withdrawal_id is not null;
  create index transactions_by_reversed on transactions (reverses_id) where reverses_id is not null;

  create table withdrawals (
    id text primary key,
    json text not null,
    revision integer as (json ->> 'revision'),
    request_id text as (json ->> 'request_id'),
    status text as (json ->> 'status'),
    created_at integer as (json ->> 'created_at')
  );
  create index withdrawals_by_time on withdrawals (created_at, id);
  create index withdrawals_by_status on withdrawals (status);
  create index withdrawals_by_request on withdrawals (request_id);

  create table notifications (
    id text primary key,
    json text not null,
    revision integer as (json ->> 'revision'),
    read integer as (json ->> 'read'),
    created_at real as (json ->> 'created_at')
  );
  create index notifications_by_time on notifications (created_at, id);
  create index notifications_unread on notifications (read) where read = 0;

  -- Rows still to be fetched: those whose key lies strictly between low and high.
  create table gaps (stream text, low integer not null, high integer, primary key (stream, high));
  `,
];

export async function migrate(db: SQLiteDatabase): Promise<void> {
  const stored = await db.getFirstAsync<{ user_version: number }>("pragma user_version");
  for (let version = stored?.user_version ?? 0; version < MIGRATIONS.length; version += 1) {
    await db.withTransactionAsync(() =>
      db.execAsync(`${MIGRATIONS[version]}; pragma user_version = ${version + 1}`),
    );
  }
}
