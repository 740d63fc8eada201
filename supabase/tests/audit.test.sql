begin;
select plan(11);

\set account '00000000-0000-4000-8000-00000000000b'
insert into auth.users (id, email, email_confirmed_at) values (:'account', 'audit@example.com', now());
select office_post(jsonb_build_array(jsonb_build_object('account_id', :'account', 'type', 'credit',
  'amount_minor', 10000, 'description', 'Commission', 'reference', 'A'))) as posted \gset
select holder_save_destination(:'account', 'Ana', 'email', 'a@example.com') ->> 'id' as destination \gset
select holder_create_withdrawal(:'account', gen_random_uuid(), 5000, 200, :'destination') ->> 'id' as request \gset

prepare give_back as
select office_post(jsonb_build_array(jsonb_build_object('account_id', account_id, 'type', 'reversal',
  'amount_minor', 4800, 'description', 'Returned', 'reference', 'B', 'reverses_id', id)))
from transactions where withdrawal_id = :'request' and type = 'withdrawal';
select throws_like('give_back', '%only after it is paid%');
select office_move_withdrawal(:'request', 'under_review') as moved \gset
select office_move_withdrawal(:'request', 'paid') as moved \gset
select lives_ok('give_back', 'a paid request can come back from the bank');
select isnt(returned_at, null, 'and is marked as returned') from withdrawals where id = :'request';
select is_empty('select * from office_audit()', 'a sound ledger gives no rows');

-- Returns what the audit says of some damage, and undoes the damage.
create function pg_temp.audit_after(p_damage text) returns text language plpgsql as $$
begin
  execute p_damage || ' account_id = ''00000000-0000-4000-8000-00000000000b''';
  raise exception '%', (select string_agg(problems, '|') from office_audit());
exception when raise_exception then
  return sqlerrm;
end $$;
alter table transactions disable trigger keep_ledger;

select alike(pg_temp.audit_after(damage), finding, damage)
from (values
  ('update wallets set available_minor = available_minor + 1 where', 'available differs%'),
  ('update wallets set pending_minor = 1 where', 'pending differs%'),
  ('delete from transactions where seq = 3 and', '%seq has a gap%'),
  ('update transactions set balance_after_minor = 1 where seq = 2 and', 'a balance does not follow%'),
  ('update transactions set occurred_at = ''2001-01-01'' where seq = 2 and', 'a row is dated before%'),
  ('update withdrawals set status = ''rejected'' where', 'a request differs%'),
  ('update transactions set reverses_type = ''fee'' where seq = 4 and', '%a reversal differs%')
) cases (damage, finding);

select * from finish();
rollback;
