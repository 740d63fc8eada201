begin;
select plan(10);

-- Starts from an empty club, whatever else this database holds.
alter table transactions disable trigger keep_ledger;
set local client_min_messages = warning;
truncate accounts, terms_versions cascade;

\set account '00000000-0000-4000-8000-00000000000c'
insert into auth.users (id, email, raw_user_meta_data)
values (:'account', 'club@example.com', '{"full_name": " Ana ", "role": "admin", "state": "active"}');
select results_eq('select full_name, role, state from accounts', $$values ('Ana', 'user', 'pending_email')$$,
  'sign-up metadata sets only a name and a known role');
update auth.users set email_confirmed_at = now() where id = :'account';

select throws_like('update club_settings set verification_required = true', 'Publish terms%');
select throws_like(format('select office_update_account(%L, null, true)', :'account'), 'Publish terms%');

update club_settings set currency = ' brl';
select is(currency, 'BRL', 'wallets follow the currency while there is no transaction') from wallets;
select office_post(jsonb_build_array(jsonb_build_object('account_id', :'account', 'type', 'credit',
  'amount_minor', 90000, 'description', 'Commission', 'reference', 'A'))) as posted \gset
select throws_like($$update club_settings set currency = 'USD'$$, 'The currency cannot change%');

select holder_save_destination(:'account', 'Ana', 'email', 'a@example.com') as saved \gset
create function pg_temp.median_after_paying(p_took interval, p_ago interval default '0') returns text
language plpgsql as $$
declare
  v_id uuid := (
    select holder_create_withdrawal(account_id, gen_random_uuid(), 1000, 200, id) ->> 'id' from payout_destinations);
begin
  perform office_move_withdrawal(v_id, 'under_review');
  perform office_move_withdrawal(v_id, 'paid');
  update withdrawals set paid_at = paid_at - p_ago, created_at = paid_at - p_ago - p_took where id = v_id;
  perform private.refresh_payout_pace();
  return (select median_seconds / 3600 from private.payout_pace);
end $$;
select is(pg_temp.median_after_paying('500 hours', '91 days'), null, 'no median from one old payment');
select results_eq($$select pg_temp.median_after_paying(h * interval '1 hour') from unnest('{1,2,48,50,900}'::int[]) h$$,
  array[null, null, null, null, '48'], 'the median comes with the fifth payment in 90 days');

select office_set_recognition(:'account', 'Gold', 900, 2000, 'Senior') as done \gset
select office_set_recognition(:'account', 'gold', 950) as done \gset
select results_eq('select points, next_tier_points, role_status, jsonb_array_length(history) from recognitions',
  $$values (950, 2000, 'Senior', 1)$$, 'new points alone add no history');
select office_set_recognition(:'account', 'platinum', 2100, 9000) as done \gset
select is(next_tier_points, null, 'nothing comes after platinum') from recognitions;
select is(office_notify(null, 'Hello', 'Everyone'), 1, 'a notice to everyone counts its readers');

select * from finish();
rollback;
