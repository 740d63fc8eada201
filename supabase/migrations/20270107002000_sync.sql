create function private.holder_facts(p_account_id uuid) returns jsonb
language plpgsql stable as $$
begin
  return jsonb_build_object(
    'account', (select to_jsonb(a) from public.accounts a where id = p_account_id),
    'prefs', (select to_jsonb(p) - 'account_id' from public.notification_prefs p where account_id = p_account_id),
    'recognition', (select to_jsonb(r) - 'account_id' from public.recognitions r where account_id = p_account_id),
    'steps', array(select to_jsonb(s) - 'account_id' from public.verification_steps s where account_id = p_account_id),
    'destinations', array(
      select to_jsonb(d) - 'account_id' from public.payout_destinations d
      where account_id = p_account_id order by created_at),
    'accepted_terms_version', (
      select version from public.terms_acceptances
      where account_id = p_account_id order by accepted_at desc limit 1)
  );
end $$;

-- Takes up to p_size + 1 rows, newest first. The extra row shows that older ones were left out.
create function private.page(p_rows jsonb[], p_size int, p_key text, p_also jsonb[] default '{}') returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'rows', p_rows[:p_size] || array(select r from unnest(p_also) r where r <> all (p_rows[:p_size])),
    'missing_before', case when cardinality(p_rows) > p_size then p_rows[p_size] -> p_key end)
$$;

-- What changed since the cursor. Being stable, it reads everything from one snapshot.
create function private.changes(p_account_id uuid, p_revision bigint, p_seq bigint) returns jsonb
language plpgsql stable as $$
declare
  v_wallet public.wallets;
  v_nothing jsonb := '{"rows": [], "missing_before": null}';
  v_reply jsonb;
begin
  select * into strict v_wallet from public.wallets where account_id = p_account_id;
  v_reply := jsonb_build_object(
    'account_id', p_account_id,
    'cursor', jsonb_build_object('revision', v_wallet.revision, 'seq', v_wallet.last_seq),
    'wallet', jsonb_build_object('currency', v_wallet.currency,
      'available_minor', v_wallet.available_minor, 'pending_minor', v_wallet.pending_minor),
    'club', (select to_jsonb(c) - 'id' from public.club_settings c) || jsonb_build_object(
      'median_payout_seconds', (select median_seconds from private.payout_pace),
      'terms', (
        select jsonb_build_object('version', version, 'published_at', published_at)
        from public.terms_versions order by published_at desc limit 1)),
    'holder', null, 'transactions', v_nothing, 'withdrawals', v_nothing, 'notifications', v_nothing);
  if (v_wallet.revision, v_wallet.last_seq) = (p_revision, p_seq) then
    return v_reply;
  end if;

  return v_reply || jsonb_build_object(
    'holder', private.holder_facts(p_account_id),
    'transactions', private.page(array(
      select to_jsonb(t) - 'account_id' - 'by_office' from public.transactions t
      where account_id = p_account_id and seq > greatest(p_seq, v_wallet.last_seq - 201) order by seq desc
    ), 200, 'seq'),
    -- Open requests explain the pending balance, so they come however old they are.
    'withdrawals', private.page(array(
      select to_jsonb(w) - 'account_id' from public.withdrawals w
      where account_id = p_account_id and revision > p_revision order by revision desc limit 31
    ), 30, 'revision', array(
      select to_jsonb(w) - 'account_id' from public.withdrawals w
      where account_id = p_account_id and revision > p_revision and private.is_open(status)
    )),
    'notifications', private.page(array(
      select to_jsonb(n) - '{account_id,marketing,push_state,push_claimed_at}'::text[]
      from public.notifications n
      where account_id = p_account_id and revision > p_revision order by revision desc limit 51
    ), 50, 'revision'));
end $$;

-- Runs as the holder, so row-level security applies to all that it reads.
create function public.sync(p_revision bigint default 0, p_seq bigint default 0) returns jsonb
language plpgsql security invoker set search_path = '' as $$
declare
  v_id uuid := private.holder_id();
begin
  perform private.note_activity(), private.refresh_payout_pace();
  return private.changes(v_id, p_revision, p_seq);
end $$;

revoke all on function private.holder_facts, private.page, private.changes, public.sync
  from public, anon, authenticated, service_role;
grant execute on function private.holder_facts, private.page, private.changes, public.sync to authenticated;
