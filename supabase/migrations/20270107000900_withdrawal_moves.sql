-- The wallet first, then the request. The id is null when there is no such request.
create function private.lock_withdrawal(p_withdrawal_id uuid, out request public.withdrawals)
language plpgsql as $$
begin
  perform private.lock_wallet(account_id) from public.withdrawals where id = p_withdrawal_id;
  select * into request from public.withdrawals where id = p_withdrawal_id for no key update;
end $$;

-- One step of a locked request: its money, its history entry and its inbox item.
create function private.advance(inout request public.withdrawals, p_status text, p_push boolean)
language plpgsql as $$
declare
  v_wallet public.wallets := private.lock_wallet(request.account_id);
  v_now timestamptz := greatest(request.updated_at, clock_timestamp());
  v_row public.transactions;
begin
  if not private.is_open(p_status) then
    v_wallet.pending_minor := v_wallet.pending_minor - request.amount_minor;
  end if;
  if p_status in ('cancelled', 'rejected') then
    for v_row in
      select * from public.transactions
      where account_id = request.account_id and seq in (request.first_seq, request.first_seq + 1)
        and withdrawal_id = request.id
      order by seq
    loop
      v_wallet := private.post(v_wallet, 'reversal', v_row.amount_minor,
        case v_row.type when 'fee' then 'Withdrawal fee returned' else v_row.description || ' ' || p_status end,
        request.reference, request.id, v_row);
    end loop;
  end if;

  update public.withdrawals
  set status = p_status, updated_at = v_now, revision = private.save_wallet(v_wallet),
    status_reason = request.status_reason, payout_reference = request.payout_reference,
    paid_at = case when p_status = 'paid' then v_now end,
    history = history || jsonb_build_object('status', p_status, 'at', v_now)
  where id = request.id returning * into request;

  perform private.notify(request.account_id, 'withdrawal_status',
    'Withdrawal ' || replace(p_status, '_', ' '),
    format(case p_status
      when 'under_review' then 'The club is reviewing %s.'
      when 'approved' then 'The club approved %s and will send it next.'
      when 'paid' then 'The club has paid %s.'
      when 'rejected' then 'The club rejected %s. The money is back in your balance.'
      when 'cancelled' then 'You cancelled %s. The money is back in your balance.'
    end, request.reference),
    'withdrawal:' || request.id, p_push, p_revision => request.revision);
end $$;

-- Cancelling twice succeeds, so that a lost reply can be retried.
create function public.holder_cancel_withdrawal(p_account_id uuid, p_withdrawal_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_request public.withdrawals := private.lock_withdrawal(p_withdrawal_id);
begin
  if v_request.account_id is distinct from p_account_id then
    perform private.refuse('not_found');
  end if;
  perform private.begin_holder_write(p_account_id);
  if v_request.status = 'requested' then
    perform private.advance(v_request, 'cancelled', true);
  elsif v_request.status <> 'cancelled' then
    perform private.refuse('not_cancellable');
  end if;
end $$;

create function public.office_move_withdrawal(
  p_withdrawal_id uuid, p_status text, p_reason text default null, p_payout_reference text default null
) returns void language plpgsql security definer set search_path = '' as $$
declare
  v_request public.withdrawals := private.lock_withdrawal(p_withdrawal_id);
  v_target text := private.office_word(p_status, 'The status', 'under_review', 'approved', 'paid', 'rejected');
  v_steps text[] := case v_request.status || ' > ' || v_target
    when 'requested > under_review' then '{under_review}'
    when 'requested > rejected' then '{under_review,rejected}'
    when 'under_review > approved' then '{approved}'
    when 'under_review > rejected' then '{rejected}'
    when 'under_review > paid' then '{approved,paid}'
    when 'approved > paid' then '{paid}'
    when 'approved > rejected' then '{rejected}'
  end;
  v_step text;
begin
  if v_request.id is null then
    perform private.decline(format('No withdrawal has the id %s', p_withdrawal_id));
  elsif v_steps is null then
    perform private.decline(
      format('%s is %s and cannot become %s', v_request.reference, v_request.status, v_target));
  elsif 'approved' = any (v_steps)
    and exists (select from public.accounts where id = v_request.account_id and state = 'suspended')
  then
    perform private.decline('The account is suspended, so its requests cannot be approved');
  end if;

  v_request.status_reason := private.office_text(p_reason, 'A reason', v_target = 'rejected');
  v_request.payout_reference := private.office_text(p_payout_reference, 'The payout reference', false);
  if v_request.payout_reference is not null and v_target <> 'paid' then
    perform private.decline('A payout reference goes only with the status paid');
  end if;
  foreach v_step in array v_steps loop
    v_request := private.advance(v_request, v_step, v_step = v_target);
  end loop;
end $$;

create view public.office_open_withdrawals with (security_invoker = true) as
select w.id, w.reference, w.status, a.state = 'suspended' as account_suspended, w.account_id, a.email,
  a.full_name, w.amount_minor, w.fee_minor, w.net_minor, w.destination ->> 'holder_name' as holder_name,
  w.destination ->> 'key_type' as key_type, w.destination ->> 'key_value' as key_value, w.created_at
from public.withdrawals w join public.accounts a on a.id = w.account_id
where private.is_open(w.status)
order by w.created_at;

revoke all on public.office_open_withdrawals from anon, authenticated, service_role;
grant select on public.office_open_withdrawals to service_role;
revoke all on function private.lock_withdrawal, private.advance, public.holder_cancel_withdrawal,
  public.office_move_withdrawal from public, anon, authenticated;
grant execute on function public.holder_cancel_withdrawal, public.office_move_withdrawal to service_role;
