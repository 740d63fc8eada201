create function public.holder_request_closure(p_account_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.begin_holder_write(p_account_id);
  update public.accounts set closure_requested_at = now()
  where id = p_account_id and closure_requested_at is null;
  if found then
    perform private.notify(p_account_id, 'security', 'Account closure requested',
      'The club will settle your balance and close the account. If this was not you, contact the club.', null);
  end if;
end $$;

-- Erases the person and keeps the ledger. Returns the files to remove from the `verification`
-- bucket, which only the Storage API can do.
create function public.office_close_account(p_account_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.begin_office_write(p_account_id);
  if exists (select from public.wallets where account_id = p_account_id and available_minor + pending_minor > 0) then
    perform private.decline('Finish the open requests and debit the remaining balance first');
  end if;

  update public.accounts
  set email = '', full_name = 'Closed account', phone = null, birth_date = null, rejection_reason = null,
    state = 'suspended', closed_at = now()
  where id = p_account_id;
  update public.withdrawals
  set destination = destination || '{"holder_name": "", "key_value": ""}', status_reason = null
  where account_id = p_account_id;
  delete from public.payout_destinations where account_id = p_account_id;
  delete from public.notifications where account_id = p_account_id;
  delete from public.notification_prefs where account_id = p_account_id;
  delete from public.recognitions where account_id = p_account_id;
  delete from public.verification_steps where account_id = p_account_id;
  delete from public.terms_acceptances where account_id = p_account_id;
  delete from private.wrong_passwords where account_id = p_account_id;
  delete from auth.users where id = p_account_id;

  return (
    select coalesce(jsonb_agg(name order by name), '[]') from storage.objects
    where bucket_id = 'verification' and starts_with(name, p_account_id || '/')
  );
end $$;

create view public.office_closure_requests with (security_invoker = true) as
select a.id as account_id, a.email, a.full_name, w.available_minor, w.pending_minor, a.closure_requested_at
from public.accounts a join public.wallets w on w.account_id = a.id
where a.closure_requested_at is not null and a.closed_at is null
order by a.closure_requested_at;

revoke all on public.office_closure_requests from anon, authenticated, service_role;
grant select on public.office_closure_requests to service_role;
revoke all on function public.holder_request_closure, public.office_close_account
  from public, anon, authenticated;
grant execute on function public.holder_request_closure, public.office_close_account to service_role;
