create table public.payout_destinations (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references public.accounts,
  holder_name text not null check (length(holder_name) between 1 and 200),
  key_type text not null check (key_type in ('email', 'phone', 'tax_id', 'random')),
  key_value text not null check (length(key_value) between 1 and 200),
  created_at timestamptz not null default clock_timestamp(),
  unique (account_id, key_type, key_value)
);

-- The key arrives checked and normalised by save-destination.
create function public.holder_save_destination(
  p_account_id uuid, p_holder_name text, p_key_type text, p_key_value text
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_id uuid;
begin
  perform private.begin_holder_write(p_account_id);
  insert into public.payout_destinations (account_id, holder_name, key_type, key_value)
  values (p_account_id, p_holder_name, p_key_type, p_key_value)
  on conflict do nothing returning id into v_id;
  if v_id is null then
    perform private.refuse('duplicate_destination');
  elsif (select count(*) from public.payout_destinations where account_id = p_account_id) > 20 then
    perform private.refuse('too_many_destinations');
  end if;
  perform private.notify(p_account_id, 'security', 'Payout destination added',
    'If this was not you, delete it and change your password.', 'destinations');
  return jsonb_build_object('id', v_id);
end $$;

-- Deleting one that is already gone succeeds, so that a lost reply can be retried.
create function public.holder_delete_destination(p_account_id uuid, p_destination_id uuid) returns void
language sql security definer set search_path = '' as $$
  select private.begin_holder_write(p_account_id);
  delete from public.payout_destinations where id = p_destination_id and account_id = p_account_id;
$$;

alter table public.payout_destinations enable row level security;
create policy "owner reads" on public.payout_destinations for select to authenticated
  using (account_id = (select private.holder_id()));

revoke all on public.payout_destinations from anon, authenticated, service_role;
grant select on public.payout_destinations to authenticated, service_role;
revoke all on function public.holder_save_destination, public.holder_delete_destination
  from public, anon, authenticated;
grant execute on function public.holder_save_destination, public.holder_delete_destination to service_role;
