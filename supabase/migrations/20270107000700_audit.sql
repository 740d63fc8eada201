-- Recounts every wallet from its rows. Returns a row for each that breaks the ledger's rules.
create function public.office_audit() returns table (account_id uuid, problems text)
language sql stable security definer set search_path = '' as $$
  with chained as (
    select t.account_id, t.seq, t.balance_after_minor, t.occurred_at, s.signed,
      row_number() over posting as position,
      sum(s.signed) over posting as running,
      lag(t.occurred_at) over posting as previous_at
    from public.transactions t,
      lateral (select case t.direction when 'in' then 1 else -1 end * t.amount_minor as signed) s
    window posting as (partition by t.account_id order by t.seq)
  ), ledger as (
    select account_id, count(*) as row_count, sum(signed) as total, bool_or(seq <> position) as has_gap,
      bool_or(running <> balance_after_minor or running < 0) as breaks_chain,
      bool_or(occurred_at < previous_at) as runs_backwards
    from chained group by account_id
  ), request_rows as (
    select withdrawal_id,
      sum(amount_minor) filter (where type = 'withdrawal') as net,
      coalesce(sum(amount_minor) filter (where type = 'fee'), 0) as fee,
      coalesce(sum(amount_minor) filter (where type = 'reversal' and not by_office), 0) as given_back,
      count(*) filter (where reverses_type = 'withdrawal' and by_office) > 0 as returned
    from public.transactions where withdrawal_id is not null group by withdrawal_id
  ), requests as (
    select w.account_id, sum(w.amount_minor) filter (where private.is_open(w.status)) as open_total,
      bool_or((r.net, r.fee, r.given_back, r.returned) is distinct from (
        w.net_minor::numeric, w.fee_minor::numeric,
        case when w.status in ('cancelled', 'rejected') then w.amount_minor else 0 end::numeric,
        w.returned_at is not null
      )) as rows_differ
    from public.withdrawals w left join request_rows r on r.withdrawal_id = w.id
    group by w.account_id
  ), bad_reversals as (
    select distinct r.account_id
    from public.transactions r left join public.transactions o on o.id = r.reverses_id
    where r.type = 'reversal' and (o.direction = r.direction
      or (o.account_id, o.amount_minor, o.type) is distinct from (r.account_id, r.amount_minor, r.reverses_type))
  ), findings as (
    select w.account_id, concat_ws('; ',
      case when w.available_minor <> coalesce(l.total, 0) then 'available differs from in minus out' end,
      case when w.pending_minor <> coalesce(q.open_total, 0) then 'pending differs from the open requests' end,
      case when l.has_gap or w.last_seq <> coalesce(l.row_count, 0) then 'seq has a gap' end,
      case when l.breaks_chain then 'a balance does not follow from the rows before it' end,
      case when l.runs_backwards then 'a row is dated before the one it follows' end,
      case when q.rows_differ then 'a request differs from its rows' end,
      case when b.account_id is not null then 'a reversal differs from the row it reverses' end
    ) as problems
    from public.wallets w
    left join ledger l on l.account_id = w.account_id
    left join requests q on q.account_id = w.account_id
    left join bad_reversals b on b.account_id = w.account_id
  )
  select * from findings where problems <> ''
$$;

revoke all on function public.office_audit from public, anon, authenticated;
grant execute on function public.office_audit to service_role;
