create table public.verification_steps (
  account_id uuid not null references public.accounts,
  kind text not null check (kind in ('terms', 'selfie', 'signature')),
  state text not null default 'pending' check (state in ('pending', 'submitted', 'approved', 'rejected')),
  -- The office's last verdict. New terms reset the state and leave this.
  was_approved boolean not null default false,
  file_key text,
  submitted_at timestamptz,
  review_note text,
  primary key (account_id, kind)
);

create function private.derive_verification() returns trigger
language plpgsql set search_path = '' as $$
begin
  update public.accounts set (verification_state, rejection_reason) = (
    select
      case
        when bool_or(state = 'rejected') then 'rejected'
        when bool_and(state = 'approved') then 'approved'
        when bool_and(state <> 'pending') then 'submitted'
        when bool_or(state <> 'pending') then 'in_progress'
        else 'not_started'
      end,
      string_agg(review_note, '; ' order by kind) filter (where state = 'rejected')
    from public.verification_steps where account_id = new.account_id
  ) where id = new.account_id;
  return null;
end $$;

create trigger derive_verification after update of state on public.verification_steps
for each row execute function private.derive_verification();

insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('verification', 'verification', false, 2097152, '{image/jpeg,image/png}');

create function private.file_key(p_account_id uuid, p_kind text) returns text
language sql immutable as $$
  select p_account_id || case p_kind when 'selfie' then '/selfie.jpg' when 'signature' then '/signature.png' end
$$;

create function private.may_upload(p_name text) returns boolean
language sql stable security definer set search_path = '' as $$
  select private.is_signed_in() and exists (
    select from public.verification_steps s join public.accounts a on a.id = s.account_id
    where a.id = auth.uid() and a.state = 'active' and s.state in ('pending', 'rejected')
      and private.file_key(a.id, s.kind) = p_name
  )
$$;

create policy "owner reads verification files" on storage.objects for select to authenticated
  using (bucket_id = 'verification' and starts_with(name, (select auth.uid()) || '/')
    and (select private.is_signed_in()));
create policy "owner uploads an open step" on storage.objects for insert to authenticated
  with check (bucket_id = 'verification' and private.may_upload(name));
create policy "owner replaces an open step" on storage.objects for update to authenticated
  using (bucket_id = 'verification' and private.may_upload(name));

-- Submitting twice succeeds, so that a lost reply can be retried.
create function public.holder_submit_step(p_account_id uuid, p_kind text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_key text := private.file_key(p_account_id, p_kind);
begin
  perform private.begin_holder_write(p_account_id);
  if exists (
    select from public.verification_steps
    where account_id = p_account_id and kind = p_kind and state = 'approved'
  ) then
    perform private.refuse('step_approved');
  elsif not exists (
    select from storage.objects
    where bucket_id = 'verification' and name = v_key and (metadata ->> 'size')::bigint > 0
  ) then
    perform private.refuse('upload_failed');
  end if;
  update public.verification_steps
  set state = 'submitted', file_key = v_key, submitted_at = now(), review_note = null
  where account_id = p_account_id and kind = p_kind and state <> 'submitted';
end $$;

create function public.office_review_step(p_account_id uuid, p_kind text, p_state text, p_note text default null)
returns void language plpgsql security definer set search_path = '' as $$
declare
  v_kind text := private.office_word(p_kind, 'The kind', 'terms', 'selfie', 'signature');
  v_state text := private.office_word(p_state, 'The state', 'approved', 'rejected');
  v_note text := private.office_text(p_note, 'The note', false);
  v_was text;
begin
  perform private.begin_office_write(p_account_id);
  select state into v_was from public.verification_steps where account_id = p_account_id and kind = v_kind;
  if v_was = 'pending' then
    perform private.decline(format('The holder has not submitted the %s step', v_kind));
  end if;
  update public.verification_steps
  set state = v_state, was_approved = (v_state = 'approved'), review_note = v_note
  where account_id = p_account_id and kind = v_kind;

  if v_was = v_state then
    return;
  elsif exists (select from public.accounts where id = p_account_id and verification_state = 'approved') then
    perform private.notify(p_account_id, 'verification', 'You are verified',
      'The club approved all three steps.', 'verification');
  else
    perform private.notify(p_account_id, 'verification', initcap(v_kind) || ' ' || v_state,
      case v_state when 'approved' then 'One more step of your verification is done.'
        else 'Open Verification to see why, and do the step again.' end, 'verification');
  end if;
end $$;

create view public.office_submitted_steps with (security_invoker = true) as
select s.account_id, a.email, a.full_name, a.verification_required, s.kind, s.file_key, s.submitted_at
from public.verification_steps s join public.accounts a on a.id = s.account_id
where s.state = 'submitted'
order by a.verification_required desc, s.submitted_at;

alter table public.verification_steps enable row level security;
create policy "owner reads" on public.verification_steps for select to authenticated
  using (account_id = (select private.holder_id()));

revoke all on public.verification_steps, public.office_submitted_steps from anon, authenticated, service_role;
grant select on public.verification_steps to authenticated, service_role;
grant select on public.office_submitted_steps to service_role;
revoke all on function private.derive_verification, private.file_key, private.may_upload,
  public.holder_submit_step, public.office_review_step from public, anon, authenticated;
grant execute on function private.may_upload to authenticated;
grant execute on function public.holder_submit_step, public.office_review_step to service_role;
