create table public.terms_versions (
  version text primary key,
  body text not null,
  published_at timestamptz not null unique default clock_timestamp()
);

create table public.terms_acceptances (
  account_id uuid not null references public.accounts,
  version text not null references public.terms_versions,
  accepted_at timestamptz not null default clock_timestamp(),
  device_id text not null,
  primary key (account_id, version)
);

create function public.office_publish_terms(p_version text, p_body text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_version text := private.office_text(p_version, 'The version', true, 40);
  v_body text := private.office_text(p_body, 'The text', true, 200000);
begin
  perform private.touch_everyone();
  insert into public.terms_versions (version, body) values (v_version, v_body) on conflict do nothing;
  if found then
    update public.verification_steps set state = 'pending', submitted_at = null, review_note = null
    where kind = 'terms' and state <> 'pending';
  elsif not exists (select from public.terms_versions where version = v_version and body = v_body) then
    perform private.decline(format('Version %s is already published with another text', v_version));
  end if;
end $$;

create function public.holder_accept_terms(p_account_id uuid, p_version text, p_device_id text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.begin_holder_write(p_account_id);
  if p_version is distinct from (select version from public.terms_versions order by published_at desc limit 1) then
    perform private.refuse('terms_outdated');
  end if;
  insert into public.terms_acceptances (account_id, version, device_id)
  values (p_account_id, p_version, p_device_id) on conflict do nothing;
  update public.verification_steps
  set state = case when was_approved then 'approved' else 'submitted' end,
    submitted_at = now(), review_note = null
  where account_id = p_account_id and kind = 'terms' and state in ('pending', 'rejected');
end $$;

-- Without terms to accept, a holder could never finish verification.
create function private.require_terms() returns void
language plpgsql as $$
begin
  if not exists (select from public.terms_versions) then
    perform private.decline('Publish terms before requiring verification');
  end if;
end $$;

alter table public.terms_versions enable row level security;
alter table public.terms_acceptances enable row level security;
create policy "holders read" on public.terms_versions for select to authenticated
  using ((select private.holder_id()) is not null);
create policy "owner reads" on public.terms_acceptances for select to authenticated
  using (account_id = (select private.holder_id()));

revoke all on public.terms_versions, public.terms_acceptances from anon, authenticated, service_role;
grant select on public.terms_versions, public.terms_acceptances to authenticated, service_role;
revoke all on function public.office_publish_terms, public.holder_accept_terms, private.require_terms
  from public, anon, authenticated;
grant execute on function public.office_publish_terms, public.holder_accept_terms to service_role;
