-- Hands send-push its next batch. A claim lasts two minutes, so runs that overlap send nothing
-- twice and a run that dies loses nothing.
create function public.push_claim() returns jsonb
language sql security definer set search_path = '' as $$
  with due as materialized (
    select id from public.notifications
    where push_state = 'waiting' and coalesce(push_claimed_at < now() - interval '2 minutes', true)
    order by created_at limit 100 for update skip locked
  ), claimed as (
    update public.notifications n set push_claimed_at = now() from due where n.id = due.id returning n.*
  )
  select coalesce(jsonb_agg(jsonb_build_object(
    'id', n.id, 'account_id', n.account_id, 'title', n.title, 'body', n.body, 'target_ref', n.target_ref,
    'wanted', exists (select from public.device_tokens t where t.account_id = n.account_id)
      and (n.kind = 'security' or p.push_enabled and (p.marketing or not n.marketing))
  ) order by n.created_at), '[]')
  from claimed n join public.notification_prefs p using (account_id)
$$;

-- p_state is sent, skipped, or waiting for a send that failed.
create function public.push_settle(p_ids jsonb, p_state text) returns void
language sql security definer set search_path = '' as $$
  update public.notifications set push_state = p_state, push_claimed_at = null
  where id = any (array(select jsonb_array_elements_text(p_ids)::uuid))
$$;

revoke all on function public.push_claim, public.push_settle from public, anon, authenticated;
grant execute on function public.push_claim, public.push_settle to service_role;
