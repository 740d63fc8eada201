-- Sign-up metadata is whatever the registrant sent, so only a name and a role are taken from it.
create function private.open_account() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  v_club public.club_settings;
begin
  -- The share lock keeps the currency from changing under the new wallet.
  select * into v_club from public.club_settings for share;
  insert into public.accounts (id, email, full_name, role, state, verification_required)
  values (new.id, new.email,
    left(coalesce(nullif(btrim(new.raw_user_meta_data ->> 'full_name'), ''), new.email), 200),
    case new.raw_user_meta_data ->> 'role' when 'consultant' then 'consultant' else 'user' end,
    case when new.email_confirmed_at is null then 'pending_email' else 'active' end,
    v_club.verification_required);
  insert into public.wallets (account_id, currency) values (new.id, v_club.currency);
  insert into public.notification_prefs (account_id) values (new.id);
  insert into public.recognitions (account_id) values (new.id);
  insert into public.verification_steps (account_id, kind)
  values (new.id, 'terms'), (new.id, 'selfie'), (new.id, 'signature');
  return null;
end $$;

create trigger open_account after insert on auth.users
for each row execute function private.open_account();

create function private.follow_email() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.touch(new.id);
  update public.accounts
  set email = new.email,
    state = case when state = 'pending_email' and new.email_confirmed_at is not null then 'active' else state end
  where id = new.id;
  return null;
end $$;

create trigger follow_email after update of email, email_confirmed_at on auth.users
for each row when ((old.email, old.email_confirmed_at) is distinct from (new.email, new.email_confirmed_at))
execute function private.follow_email();

-- Auth keeps the name and role of whoever first tried an address. Its proven owner replaces them, once.
create function public.holder_finish_registration(p_account_id uuid, p_full_name text, p_role text)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.begin_holder_write(p_account_id);
  update public.accounts set full_name = p_full_name, role = p_role, registration_finished = true
  where id = p_account_id and not registration_finished and not has_had_device;
  if not found then
    perform private.refuse('already_registered');
  end if;
end $$;

create function public.office_update_account(
  p_account_id uuid, p_state text default null, p_verification_required boolean default null,
  p_role text default null
) returns void language plpgsql security definer set search_path = '' as $$
declare
  v_state text := case when p_state is not null
    then private.office_word(p_state, 'The state', 'active', 'suspended') end;
  v_role text := case when p_role is not null
    then private.office_word(p_role, 'The role', 'user', 'consultant') end;
  v_was public.accounts;
begin
  perform private.begin_office_write(p_account_id);
  select * into v_was from public.accounts where id = p_account_id;
  update public.accounts
  set state = coalesce(v_state, state), role = coalesce(v_role, role),
    verification_required = coalesce(p_verification_required, verification_required),
    registration_finished = registration_finished or v_role is not null
  where id = p_account_id;

  if v_state = 'suspended' and v_was.state <> 'suspended' then
    perform private.notify(p_account_id, 'security', 'Account suspended',
      'You can still read your statement. Contact the club to learn more.', null);
  elsif v_state = 'active' and v_was.state = 'suspended' then
    perform private.notify(p_account_id, 'security', 'Account active again',
      'The club lifted the suspension.', null);
  end if;
  if p_verification_required and not v_was.verification_required and v_was.verification_state <> 'approved' then
    perform private.require_terms();
    perform private.notify(p_account_id, 'verification', 'Verification needed',
      'The club needs to verify you before your next withdrawal.', 'verification');
  end if;
end $$;

revoke all on function private.open_account, private.follow_email, public.holder_finish_registration,
  public.office_update_account from public, anon, authenticated;
grant execute on function public.holder_finish_registration, public.office_update_account to service_role;
