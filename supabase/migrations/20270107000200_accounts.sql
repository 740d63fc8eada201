create table public.club_settings (
  id boolean primary key default true check (id),
  name text not null default 'Your club' check (length(btrim(name)) between 1 and 200),
  support_contact text check (length(btrim(support_contact)) between 1 and 200),
  privacy_url text check (privacy_url ~ '^https://\S+$'),
  country text not null default 'US' check (country ~ '^[A-Z]{2}$'),
  currency text not null default 'USD' check (currency ~ '^[A-Z]{3}$'),
  minimum_minor bigint not null default 1000 check (minimum_minor between 1 and 10000000000000),
  fixed_fee_minor bigint not null default 200 check (fixed_fee_minor between 0 and 10000000000000),
  fee_rate_bps int not null default 100 check (fee_rate_bps between 0 and 9999),
  verification_required boolean not null default false
);
insert into public.club_settings default values;

-- The id is the Auth user's. There is no foreign key, because the ledger outlives the sign-in.
create table public.accounts (
  id uuid primary key,
  email text not null,
  full_name text not null check (btrim(full_name) <> '' and length(full_name) <= 200),
  phone text check (phone ~ '^\+[1-9]\d{6,14}$'),
  birth_date date check (birth_date between '1900-01-01' and current_date),
  role text not null check (role in ('user', 'consultant')),
  state text not null check (state in ('pending_email', 'active', 'suspended')),
  verification_required boolean not null,
  verification_state text not null default 'not_started'
    check (verification_state in ('not_started', 'in_progress', 'submitted', 'approved', 'rejected')),
  rejection_reason text,
  registration_finished boolean not null default false,
  has_had_device boolean not null default false,
  closure_requested_at timestamptz,
  closed_at timestamptz,
  created_at timestamptz not null default clock_timestamp()
);

-- The wallet row is also the account's lock: every writer takes it before any other row.
create table public.wallets (
  account_id uuid primary key references public.accounts,
  currency text not null,
  available_minor bigint not null default 0,
  pending_minor bigint not null default 0,
  last_seq bigint not null default 0,
  last_posted_at timestamptz,
  -- Rises under the lock with every change to the account, so it follows the order of commits.
  revision bigint not null default 1,
  updated_at timestamptz not null default now(),
  constraint balances_in_range check (
    least(available_minor, pending_minor) >= 0 and available_minor + pending_minor <= 10000000000000
  )
) with (fillfactor = 70);

-- Locks the account and marks it as changed, so that its phones fetch it again.
create function private.touch(p_account_id uuid) returns bigint
language plpgsql as $$
declare
  v_revision bigint;
begin
  update public.wallets set revision = revision + 1 where account_id = p_account_id
  returning revision into v_revision;
  return v_revision;
end $$;

-- Sorted, like every writer of several accounts, so that none can deadlock.
create function private.touch_everyone() returns void
language sql as $$
  select from public.wallets order by account_id for no key update;
  update public.wallets set revision = revision + 1 where true;
$$;

create function private.begin_holder_write(p_account_id uuid) returns void
language plpgsql as $$
begin
  perform private.touch(p_account_id);
  if not exists (select from public.accounts where id = p_account_id and state = 'active') then
    perform private.refuse('suspended');
  end if;
end $$;

create function private.require_open_account(p_account_id uuid) returns void
language plpgsql as $$
begin
  if not exists (select from public.accounts where id = p_account_id and closed_at is null) then
    perform private.decline(format('No open account has the id %s', p_account_id));
  end if;
end $$;

create function private.begin_office_write(p_account_id uuid) returns void
language sql as $$
  select private.touch(p_account_id);
  select private.require_open_account(p_account_id);
$$;

-- For a holder's direct writes. As a statement trigger it takes the wallet before any row.
create function private.guard_holder_write() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.begin_holder_write(private.holder_id());
  return null;
end $$;

create trigger guard_holder_write before update on public.accounts
for each statement when (current_user = 'authenticated') execute function private.guard_holder_write();

alter table public.club_settings enable row level security;
alter table public.accounts enable row level security;
alter table public.wallets enable row level security;
create policy "holders read" on public.club_settings for select to authenticated
  using ((select private.holder_id()) is not null);
create policy "owner reads" on public.accounts for select to authenticated
  using (id = (select private.holder_id()));
create policy "owner edits" on public.accounts for update to authenticated
  using (id = (select private.holder_id()));
create policy "owner reads" on public.wallets for select to authenticated
  using (account_id = (select private.holder_id()));

revoke all on public.club_settings, public.accounts, public.wallets from anon, authenticated, service_role;
grant select on public.club_settings, public.accounts, public.wallets to authenticated, service_role;
grant update (full_name, phone, birth_date) on public.accounts to authenticated;
grant update on public.club_settings to service_role;
revoke all on function private.touch, private.touch_everyone, private.begin_holder_write,
  private.require_open_account, private.begin_office_write, private.guard_holder_write from public;
