-- The club's median time from request to payment. Every sync carries it, so it is kept, and
-- counted again after a payment or an hour.
create table private.payout_pace (
  id boolean primary key default true check (id),
  median_seconds bigint,
  last_paid_at timestamptz,
  counted_at timestamptz not null default '-infinity'
);
insert into private.payout_pace default values;

create function private.refresh_payout_pace() returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_last_paid_at timestamptz := (select max(paid_at) from public.withdrawals);
begin
  perform from private.payout_pace
  where last_paid_at is distinct from v_last_paid_at or counted_at < now() - interval '1 hour'
  for update skip locked;
  if found then
    update private.payout_pace set last_paid_at = v_last_paid_at, counted_at = now(), median_seconds = (
      select extract(epoch from percentile_cont(0.5) within group (order by paid_at - created_at))
      from public.withdrawals where paid_at > now() - interval '90 days' having count(*) >= 5
    ) where id;
  end if;
end $$;

alter table private.payout_pace enable row level security;
create policy "holders read" on private.payout_pace for select to authenticated using (true);
grant select (median_seconds) on private.payout_pace to authenticated;
revoke all on function private.refresh_payout_pace from public;
grant execute on function private.refresh_payout_pace to authenticated;
