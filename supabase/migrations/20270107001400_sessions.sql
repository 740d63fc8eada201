-- One row for each live sign-in. It ends, with its push token, when Auth's row is deleted.
create table public.device_sessions (
  id uuid primary key references auth.sessions on delete cascade,
  account_id uuid not null references public.accounts,
  device_name text not null default 'Unknown device',
  -- Null until the device registers.
  platform text,
  ip_city text,
  created_at timestamptz not null default now(),
  last_active_at timestamptz not null default now()
);
create index on public.device_sessions (account_id);

create table public.device_tokens (
  token text primary key,
  session_id uuid not null unique references public.device_sessions on delete cascade,
  account_id uuid not null references public.accounts,
  platform text not null,
  updated_at timestamptz not null default now()
);
create index on public.device_tokens (account_id);

create view public.active_sessions with (security_invoker = true) as
select *, id = (select private.session_id()) as current from public.device_sessions;

create function private.list_sign_in() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.device_sessions (id, account_id)
  select new.id, id from public.accounts where id = new.user_id;
  return null;
end $$;

create trigger list_sign_in after insert on auth.sessions
for each row execute function private.list_sign_in();

create function private.note_activity() returns void
language plpgsql security definer set search_path = '' as $$
begin
  update public.device_sessions set last_active_at = now()
  where id = private.session_id() and last_active_at < now() - interval '1 minute';
end $$;

create function public.holder_register_device(
  p_account_id uuid, p_session_id uuid, p_device_name text, p_platform text,
  p_place text default null, p_token text default null
) returns void language plpgsql security definer set search_path = '' as $$
declare
  v_is_new boolean;
begin
  perform private.begin_holder_write(p_account_id);
  select platform is null into v_is_new from public.device_sessions where id = p_session_id for update;
  if not found then
    perform private.refuse('session_ended');
  end if;
  update public.device_sessions
  set device_name = p_device_name, platform = p_platform, ip_city = p_place, last_active_at = now()
  where id = p_session_id;

  if p_token is not null then
    delete from public.device_tokens where session_id = p_session_id or token = p_token;
    insert into public.device_tokens (token, session_id, account_id, platform)
    values (p_token, p_session_id, p_account_id, p_platform);
  end if;

  -- The device that opened the account is no news to its holder.
  update public.accounts set has_had_device = true where id = p_account_id and not has_had_device;
  if v_is_new and not found then
    perform private.notify(p_account_id, 'security', 'New device signed in',
      p_device_name || ' signed in. If this was not you, end that session and change your password.',
      'sessions');
  end if;
end $$;

-- Ends p_target_id, or without it every sign-in but the caller's own.
create function public.holder_end_sessions(p_account_id uuid, p_session_id uuid, p_target_id uuid default null)
returns void language sql security definer set search_path = '' as $$
  select private.begin_holder_write(p_account_id);
  delete from auth.sessions
  where user_id = p_account_id and coalesce(id = p_target_id, id <> p_session_id);
$$;

alter table public.device_sessions enable row level security;
alter table public.device_tokens enable row level security;
create policy "owner reads" on public.device_sessions for select to authenticated
  using (account_id = (select private.holder_id()));
create policy "owner reads" on public.device_tokens for select to authenticated
  using (account_id = (select private.holder_id()));

revoke all on public.device_sessions, public.device_tokens, public.active_sessions
  from anon, authenticated, service_role;
grant select on public.device_sessions, public.device_tokens to authenticated, service_role;
grant select on public.active_sessions to authenticated;
revoke all on function private.list_sign_in, private.note_activity, public.holder_register_device,
  public.holder_end_sessions from public, anon, authenticated;
grant execute on function private.note_activity to authenticated;
grant execute on function public.holder_register_device, public.holder_end_sessions to service_role;
