create sequence private.withdrawal_number maxvalue 1073741823;

-- Six characters that are easy to read out. An odd multiplier maps 30-bit numbers one to one,
-- so references never collide and neighbours look unlike.
create function private.next_reference() returns text
language plpgsql as $$
declare
  v_bits int := nextval('private.withdrawal_number') * 663608943 % 1073741824;
  v_reference text := 'W-';
begin
  for i in 0..5 loop
    v_reference := v_reference || substr('0123456789ABCDEFGHJKMNPQRSTVWXYZ', ((v_bits >> i * 5) & 31) + 1, 1);
  end loop;
  return v_reference;
end $$;

-- p_objection is the refusal, if any, that create-withdrawal found in the fee and limit rules.
-- It is raised here, after the request id is looked up, so that a replay gets its first result.
create function public.holder_create_withdrawal(
  p_account_id uuid, p_request_id uuid, p_amount_minor bigint, p_fee_minor bigint, p_destination_id uuid,
  p_objection text default null, p_revision bigint default null, p_seq bigint default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_wallet public.wallets := private.lock_wallet(p_account_id);
  v_id uuid;
  v_same boolean;
  v_refusal text;
  v_destination jsonb;
  v_reference text;
  v_now timestamptz := greatest(v_wallet.last_posted_at, clock_timestamp());
begin
  select id, (amount_minor, fee_minor, destination_id) = (p_amount_minor, p_fee_minor, p_destination_id)
  into v_id, v_same
  from public.withdrawals where account_id = p_account_id and request_id = p_request_id;

  if not v_same then
    perform private.refuse('request_conflict', v_id::text);
  elsif v_id is null then
    select
      case
        when a.state <> 'active' then 'suspended'
        when a.verification_required and a.verification_state <> 'approved' then 'verification_required'
        when v_wallet.pending_minor > 0 and (
          select count(*) from public.withdrawals where account_id = p_account_id and private.is_open(status)
        ) >= 3 then 'too_many_open'
        when p_objection is not null then p_objection
        when p_amount_minor > v_wallet.available_minor then 'insufficient_funds'
        when d.id is null then 'destination_not_found'
      end,
      jsonb_build_object('holder_name', d.holder_name, 'key_type', d.key_type, 'key_value', d.key_value)
    into strict v_refusal, v_destination
    from public.accounts a
    left join public.payout_destinations d on d.id = p_destination_id and d.account_id = a.id
    where a.id = p_account_id;
    if v_refusal is not null then
      perform private.refuse(v_refusal);
    end if;

    v_id := gen_random_uuid();
    v_reference := private.next_reference();
    insert into public.withdrawals (id, account_id, revision, request_id, reference, amount_minor, fee_minor,
      net_minor, destination_id, destination, first_seq, status, created_at, updated_at)
    values (v_id, p_account_id, v_wallet.revision + 1, p_request_id, v_reference, p_amount_minor, p_fee_minor,
      p_amount_minor - p_fee_minor, p_destination_id, v_destination, v_wallet.last_seq + 1, 'requested',
      v_now, v_now);

    v_wallet := private.post(v_wallet, 'withdrawal', p_amount_minor - p_fee_minor,
      'Withdrawal ' || v_reference, v_reference, v_id, p_occurred_at => v_now);
    if p_fee_minor > 0 then
      v_wallet := private.post(v_wallet, 'fee', p_fee_minor,
        'Withdrawal fee', v_reference, v_id, p_occurred_at => v_now);
    end if;
    v_wallet.pending_minor := v_wallet.pending_minor + p_amount_minor;
    v_wallet.revision := private.save_wallet(v_wallet);
  end if;

  if p_revision is null then
    return jsonb_build_object('id', v_id);
  end if;
  return jsonb_build_object('id', v_id, 'changes', private.changes(p_account_id, p_revision, p_seq));
end $$;

revoke all on function private.next_reference, public.holder_create_withdrawal
  from public, anon, authenticated;
grant execute on function public.holder_create_withdrawal to service_role;
