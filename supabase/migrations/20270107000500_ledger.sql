-- Domains, because Postgres caches their checks and parses a table's own anew for every statement.
create domain private.withdrawal_status as text
  check (value in ('requested', 'under_review', 'approved', 'paid', 'rejected', 'cancelled'));
create domain private.transaction_type as text
  check (value in ('credit', 'debit', 'withdrawal', 'fee', 'reversal', 'bonus'));
create domain private.direction as text check (value in ('in', 'out'));

create table public.withdrawals (
  id uuid primary key,
  account_id uuid not null references public.wallets,
  revision bigint not null,
  request_id uuid not null,
  reference text not null unique,
  amount_minor bigint not null,
  fee_minor bigint not null,
  net_minor bigint not null,
  -- No foreign key: the saved destination may be deleted, and `destination` is this request's copy.
  destination_id uuid not null,
  destination jsonb not null,
  -- The request's `withdrawal` row in the ledger. Its `fee` row, if any, is the next.
  first_seq bigint not null,
  status private.withdrawal_status not null,
  status_reason text,
  payout_reference text,
  history jsonb not null default '[]',
  paid_at timestamptz,
  returned_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  constraint amounts_add_up check (fee_minor >= 0 and net_minor > 0 and amount_minor = net_minor + fee_minor),
  unique (account_id, request_id),
  unique (account_id, revision)
);

create function private.is_open(p_status text) returns boolean
language sql immutable as $$
  select p_status in ('requested', 'under_review', 'approved')
$$;

create index on public.withdrawals (account_id) where private.is_open(status);
create index on public.withdrawals (paid_at) include (created_at) where paid_at is not null;

create table public.transactions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references public.wallets,
  seq bigint not null,
  type private.transaction_type not null,
  direction private.direction not null,
  amount_minor bigint not null check (amount_minor > 0),
  balance_after_minor bigint not null check (balance_after_minor >= 0),
  description text not null,
  reference text not null,
  occurred_at timestamptz not null,
  withdrawal_id uuid references public.withdrawals,
  reverses_id uuid references public.transactions,
  -- The reversed row's type, so that totals need no join.
  reverses_type text,
  by_office boolean not null,
  unique (account_id, seq)
);
-- One key and not two columns, or the planner may search all the account's rows by (account_id, seq).
create unique index on public.transactions ((account_id::text || lower(reference))) where by_office;
create unique index on public.transactions (reverses_id) where reverses_id is not null;

create function private.keep_ledger() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.decline('Transactions never change. Post a reversal instead');
  return null;
end $$;

create trigger keep_ledger before update or delete or truncate on public.transactions
for each statement execute function private.keep_ledger();

-- Money moves in three steps: lock_wallet, post for each row, then save_wallet.
create function private.lock_wallet(p_account_id uuid, out wallet public.wallets)
language plpgsql as $$
begin
  select * into wallet from public.wallets where account_id = p_account_id for no key update;
end $$;

create function private.post(
  inout wallet public.wallets, p_type text, p_amount_minor bigint, p_description text, p_reference text,
  p_withdrawal_id uuid, p_reverses public.transactions default null,
  p_by_office boolean default false, p_occurred_at timestamptz default null
) language plpgsql as $$
declare
  v_in boolean := coalesce(p_reverses.direction = 'out', p_type in ('credit', 'bonus'));
begin
  wallet.available_minor := wallet.available_minor + case when v_in then 1 else -1 end * p_amount_minor;
  if wallet.available_minor < 0 then
    perform private.decline('The amount exceeds the available balance');
  elsif wallet.available_minor + wallet.pending_minor > 10000000000000 then
    perform private.decline('The balance would pass 10^13 minor units');
  end if;
  wallet.last_seq := wallet.last_seq + 1;
  wallet.last_posted_at := coalesce(p_occurred_at, greatest(wallet.last_posted_at, clock_timestamp()));
  insert into public.transactions (account_id, seq, type, direction, amount_minor, balance_after_minor,
    description, reference, occurred_at, withdrawal_id, reverses_id, reverses_type, by_office)
  values (wallet.account_id, wallet.last_seq, p_type, case when v_in then 'in' else 'out' end,
    p_amount_minor, wallet.available_minor, p_description, p_reference, wallet.last_posted_at,
    p_withdrawal_id, p_reverses.id, p_reverses.type, p_by_office);
end $$;

-- Returns the account's new revision.
create function private.save_wallet(wallet public.wallets, out new_revision bigint)
language plpgsql as $$
begin
  update public.wallets
  set available_minor = wallet.available_minor, pending_minor = wallet.pending_minor,
    last_seq = wallet.last_seq, last_posted_at = wallet.last_posted_at,
    revision = revision + 1, updated_at = clock_timestamp()
  where account_id = wallet.account_id
  returning revision into new_revision;
end $$;

alter table public.withdrawals enable row level security;
alter table public.transactions enable row level security;
create policy "owner reads" on public.withdrawals for select to authenticated
  using (account_id = (select private.holder_id()));
create policy "owner reads" on public.transactions for select to authenticated
  using (account_id = (select private.holder_id()));

revoke all on public.withdrawals, public.transactions from anon, authenticated, service_role;
grant select on public.withdrawals, public.transactions to authenticated, service_role;
revoke all on function private.is_open, private.keep_ledger, private.lock_wallet, private.post,
  private.save_wallet from public;
grant execute on function private.is_open to authenticated, service_role;
