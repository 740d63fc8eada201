-- Helpers live in `private`, which the API does not serve.
create schema private;
grant usage on schema private to authenticated, service_role;

-- Refuses a holder. The code's words and HTTP status are in functions/_shared/rules/refusals.ts.
create function private.refuse(p_code text, p_detail text default '') returns void
language plpgsql as $$
begin
  raise exception using message = p_code, detail = p_detail,
    errcode = case p_code when 'session_ended' then 'PT401' when 'suspended' then 'PT403' else 'PT409' end;
end $$;

-- Refuses the back office, in words that it reads as they are.
create function private.decline(p_message text) returns void
language plpgsql as $$
begin
  raise exception using message = p_message, errcode = 'PT422';
end $$;

-- Trims the office's text and checks its length. Blank counts as missing.
create function private.office_text(p_text text, p_name text, p_required boolean, p_max int default 200)
returns text language plpgsql as $$
declare
  v_text text := nullif(btrim(p_text, E' \t\r\n\u00a0'), '');
begin
  if v_text is null and p_required then
    perform private.decline(p_name || ' is required');
  elsif length(v_text) > p_max then
    perform private.decline(format('%s is longer than %s characters', p_name, p_max));
  end if;
  return v_text;
end $$;

-- Reads one of a fixed list of words, whatever its case or spacing.
create function private.office_word(p_word text, p_name text, variadic p_allowed text[])
returns text language plpgsql as $$
declare
  v_word text := translate(lower(btrim(p_word)), ' -', '__');
begin
  if v_word is null or v_word <> all (p_allowed) then
    perform private.decline(format('%s must be one of: %s', p_name, array_to_string(p_allowed, ', ')));
  end if;
  return v_word;
end $$;

create function private.session_id() returns uuid
language sql stable set search_path = '' as $$
  select (auth.jwt() ->> 'session_id')::uuid
$$;

-- An access token outlives its sign-in, so a token alone proves nothing.
create function private.is_signed_in() returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return exists (select from auth.sessions where id = private.session_id() and user_id = auth.uid());
end $$;

-- The caller's account, for policies. Refuses a sign-in that has ended.
create function private.holder_id() returns uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  if not private.is_signed_in() then
    perform private.refuse('session_ended');
  end if;
  return auth.uid();
end $$;

revoke all on all functions in schema private from public;
grant execute on function private.session_id, private.is_signed_in, private.holder_id to authenticated;
