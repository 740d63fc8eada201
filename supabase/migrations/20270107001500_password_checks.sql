create table private.wrong_passwords (
  account_id uuid not null references public.accounts,
  at timestamptz not null default clock_timestamp(),
  primary key (account_id, at)
);
alter table private.wrong_passwords enable row level security;

create function private.is_locked_out(p_account_id uuid) returns boolean
language sql as $$
  select count(*) >= 5 from private.wrong_passwords
  where account_id = p_account_id and at > now() - interval '15 minutes'
$$;

-- Counts a check after it was made, under the lock, so that guesses sent together still get only
-- five answers. It returns its refusal, because raising would undo the count.
create function public.holder_settle_password_check(p_account_id uuid, p_correct boolean) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_wallet(p_account_id);
  if private.is_locked_out(p_account_id) then
    return '{"refusal": "too_many_attempts"}';
  elsif p_correct then
    return '{"refusal": null}';
  end if;
  delete from private.wrong_passwords where account_id = p_account_id and at < now() - interval '1 day';
  insert into private.wrong_passwords (account_id) values (p_account_id);
  return '{"refusal": "wrong_password"}';
end $$;

-- What every Edge Function needs first. Calling it with the holder's token proves the token
-- and the sign-in in one round trip.
create function public.describe_caller() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_id uuid := private.holder_id();
begin
  return (
    select jsonb_build_object('account_id', a.id, 'session_id', private.session_id(), 'email', a.email,
      'state', a.state, 'locked_out', private.is_locked_out(a.id), 'club', to_jsonb(c))
    from public.accounts a, public.club_settings c where a.id = v_id
  );
end $$;

-- On Auth's own table, so that a reset by e-mail raises the notice too.
create function private.report_new_password() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.notify(id, 'security', 'Password changed',
    'If this was not you, reset your password and contact the club.', 'sessions')
  from public.accounts where id = new.id and state <> 'pending_email';
  return null;
end $$;

create trigger report_new_password after update of encrypted_password on auth.users
for each row when (old.encrypted_password <> new.encrypted_password)
execute function private.report_new_password();

revoke all on function private.is_locked_out, private.report_new_password, public.describe_caller,
  public.holder_settle_password_check from public, anon, authenticated, service_role;
grant execute on function public.describe_caller to authenticated;
grant execute on function public.holder_settle_password_check to service_role;
