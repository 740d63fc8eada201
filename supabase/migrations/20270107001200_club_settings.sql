create function private.guard_club_settings() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.country := upper(btrim(new.country));
  new.currency := upper(btrim(new.currency));
  if new.verification_required then
    perform private.require_terms();
  end if;
  if new.currency <> old.currency then
    perform private.touch_everyone();
    if exists (select from public.transactions) then
      perform private.decline('The currency cannot change once a transaction exists');
    end if;
    update public.wallets set currency = new.currency where true;
  end if;
  return new;
end $$;

create trigger guard_club_settings before update on public.club_settings
for each row execute function private.guard_club_settings();

revoke all on function private.guard_club_settings from public;
