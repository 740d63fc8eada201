create table public.recognitions (
  account_id uuid primary key references public.accounts,
  role_status text not null default 'Registered',
  tier text not null default 'bronze' check (tier in ('bronze', 'silver', 'gold', 'platinum')),
  points int not null default 0,
  next_tier_points int,
  history jsonb not null default '[]'
);

-- What is left out stays, except that a new tier drops the old tier's target.
create function public.office_set_recognition(
  p_account_id uuid, p_tier text, p_points int default null, p_next_tier_points int default null,
  p_role_status text default null
) returns void language plpgsql security definer set search_path = '' as $$
declare
  v_tier text := private.office_word(p_tier, 'The tier', 'bronze', 'silver', 'gold', 'platinum');
begin
  if p_points < 0 or p_next_tier_points < 1 then
    perform private.decline('Points cannot be negative, and the next tier needs at least 1');
  end if;
  perform private.begin_office_write(p_account_id);

  update public.recognitions
  set tier = v_tier, next_tier_points = null,
    history = history || jsonb_build_object('tier', v_tier, 'at', clock_timestamp())
  where account_id = p_account_id and tier <> v_tier;
  if found then
    perform private.notify(p_account_id, 'recognition', 'Your tier is now ' || initcap(v_tier),
      'The club updated your recognition.', 'recognition');
  end if;

  update public.recognitions
  set points = coalesce(p_points, points),
    next_tier_points = case when tier <> 'platinum' then coalesce(p_next_tier_points, next_tier_points) end,
    role_status = coalesce(private.office_text(p_role_status, 'The role status', false), role_status)
  where account_id = p_account_id;
end $$;

alter table public.recognitions enable row level security;
create policy "owner reads" on public.recognitions for select to authenticated
  using (account_id = (select private.holder_id()));

revoke all on public.recognitions from anon, authenticated, service_role;
grant select on public.recognitions to authenticated, service_role;
revoke all on function public.office_set_recognition from public, anon, authenticated;
grant execute on function public.office_set_recognition to service_role;
