create table public.notification_prefs (
  account_id uuid primary key references public.accounts,
  push_enabled boolean not null default true,
  security boolean not null default true check (security),
  marketing boolean not null default false
);

create domain private.notification_kind as text
  check (value in ('withdrawal_status', 'verification', 'security', 'recognition', 'general'));
create domain private.push_state as text check (value in ('waiting', 'sent', 'skipped'));

-- The inbox, and the outbox for push.
create table public.notifications (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references public.accounts,
  revision bigint not null,
  kind private.notification_kind not null,
  title text not null,
  body text not null,
  target_ref text,
  marketing boolean not null default false,
  read boolean not null default false,
  push_state private.push_state not null default 'waiting',
  push_claimed_at timestamptz,
  created_at timestamptz not null default clock_timestamp(),
  unique (account_id, revision)
);
create index on public.notifications (created_at) where push_state = 'waiting';

-- The text can show on a locked screen, so it never names an amount or a payout key.
-- A caller that has just raised the revision passes it, which spares a second write to the wallet.
create function private.notify(
  p_account_id uuid, p_kind text, p_title text, p_body text, p_target_ref text,
  p_push boolean default true, p_marketing boolean default false, p_revision bigint default null
) returns void language plpgsql as $$
begin
  insert into public.notifications (account_id, revision, kind, title, body, target_ref, marketing, push_state)
  values (p_account_id, coalesce(p_revision, private.touch(p_account_id)), p_kind, p_title, p_body,
    p_target_ref, p_marketing, case when p_push then 'waiting' else 'skipped' end);
end $$;

create function private.stamp_revision() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.revision := private.touch(new.account_id);
  return new;
end $$;

create trigger stamp_revision before update of read on public.notifications
for each row execute function private.stamp_revision();
create trigger guard_holder_write before update on public.notifications
for each statement when (current_user = 'authenticated') execute function private.guard_holder_write();
create trigger guard_holder_write before update on public.notification_prefs
for each statement when (current_user = 'authenticated') execute function private.guard_holder_write();

-- Returns how many holders were told.
create function public.office_notify(
  p_account_id uuid, p_title text, p_body text, p_marketing boolean default false
) returns int language plpgsql security definer set search_path = '' as $$
declare
  v_title text := private.office_text(p_title, 'The title', true);
  v_body text := private.office_text(p_body, 'The body', true, 2000);
  v_ids uuid[] := array[p_account_id];
  v_id uuid;
begin
  if p_account_id is null then
    v_ids := array(
      select id from public.accounts where state <> 'pending_email' and closed_at is null order by id
    );
  else
    perform private.begin_office_write(p_account_id);
  end if;
  foreach v_id in array v_ids loop
    perform private.notify(v_id, 'general', v_title, v_body, null, true, coalesce(p_marketing, false));
  end loop;
  return cardinality(v_ids);
end $$;

alter table public.notifications enable row level security;
alter table public.notification_prefs enable row level security;
create policy "owner reads" on public.notifications for select to authenticated
  using (account_id = (select private.holder_id()));
create policy "owner marks read" on public.notifications for update to authenticated
  using (account_id = (select private.holder_id()));
create policy "owner reads" on public.notification_prefs for select to authenticated
  using (account_id = (select private.holder_id()));
create policy "owner edits" on public.notification_prefs for update to authenticated
  using (account_id = (select private.holder_id()));

revoke all on public.notifications, public.notification_prefs from anon, authenticated, service_role;
grant select on public.notifications, public.notification_prefs to authenticated, service_role;
grant update (read) on public.notifications to authenticated;
grant update (push_enabled, marketing) on public.notification_prefs to authenticated;
revoke all on function private.notify, private.stamp_revision, public.office_notify
  from public, anon, authenticated;
grant execute on function public.office_notify to service_role;
