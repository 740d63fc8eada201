begin;
select plan(24);

insert into auth.users (id, email, email_confirmed_at)
values ('00000000-0000-4000-8000-00000000000a', 'post@example.com', now());
create function pg_temp.entry(p_more jsonb) returns jsonb language sql as $$
  select '{"account_id": "00000000-0000-4000-8000-00000000000a", "type": "credit", "amount_minor": 10000,
    "description": "Commission", "reference": "new"}'::jsonb || p_more
$$;
create function pg_temp.post(variadic p_entries jsonb[]) returns jsonb language sql as $$
  select office_post(jsonb_agg(pg_temp.entry(e))) from unnest(p_entries) e
$$;
create temp view mine as select * from transactions where account_id = '00000000-0000-4000-8000-00000000000a';

select is(
  pg_temp.post('{"reference": "A", "occurred_at": "2026-01-01T10:00Z"}',
    '{"reference": "B", "occurred_at": "2026-01-01 07:00:00-03", "type": " Debit ", "amount_minor": "3000"}',
    '{"reference": "C", "occurred_at": "2026-01-01T10:00Z", "type": "bonus", "amount_minor": 500}'),
  '{"posted": 3, "repeated": 0}', 'posts a batch');
select results_eq('select balance_after_minor::int from mine order by seq', array[10000, 7000, 7500],
  'rows of one instant keep their posting order');
select is(count(*)::int, 1, 'one inbox item for the call')
from notifications where account_id = '00000000-0000-4000-8000-00000000000a';
select is(pg_temp.post('{"reference": " A "}'), '{"posted": 0, "repeated": 1}', 'a repeat posts nothing');

select throws_like(format('select pg_temp.post(%L, %L)', '{"reference": "fine"}', entry), 'Entry 2: ' || message, message)
from (values
  ('{"reference": "A", "amount_minor": 1}', '%other details%'),
  ('{"reference": "a"}', 'Reference A%'),
  ('{"type": "debit", "amount_minor": 17501}', '%exceeds the available%'),
  ('{"type": "withdrawal"}', 'type must be one of%'),
  ('{"amount_minor": 10.5}', '%whole number%'),
  ('{"amount_minor": 0}', '%from 1 to%'),
  ('{"amount_minor": 10000000000000}', '%balance would pass%'),
  (jsonb_build_object('description', repeat('x', 201))::text, '%longer than 200%'),
  ('{"occurred_at": "2025-01-01T00:00Z"}', '%before the account''s newest%'),
  ('{"occurred_at": "2999-01-01T00:00Z"}', '%in the future%'),
  ('{"occurred_at": "01/02/2026"}', '%a time and a zone%'),
  ('{"occured_at": "2026-01-01T00:00Z"}', 'Unknown field occured_at%'),
  ('{"type": "reversal"}', '%needs reverses_id%')
) cases (entry, message);
select is(count(*)::int, 3, 'a refused batch posts none of its entries') from mine;
select throws_like($$select office_post(jsonb_agg(pg_temp.entry('{}'))) from generate_series(1, 1001)$$, '%up to 1,000%');

create function pg_temp.reverse(p_of text, p_as text, p_amount int) returns jsonb language sql as $$
  select pg_temp.post(jsonb_build_object('type', 'reversal', 'reference', p_as, 'amount_minor', p_amount, 'reverses_id', id))
  from mine where reference = p_of
$$;
select throws_like($$select pg_temp.reverse('B', 'RB', 2999)$$, '%same amount%');
select pg_temp.reverse('B', 'RB', 3000) is null as ignored \gset
select results_eq($$select direction::text, reverses_type, balance_after_minor::int from mine where reference = 'RB'$$,
  $$values ('in', 'debit', 10500)$$, 'a reversal runs against its row');
select throws_like($$select pg_temp.reverse('B', 'RB2', 3000)$$, '%already reversed%');

select throws_like('update mine set amount_minor = 1', 'Transactions never change%');
select throws_like('delete from mine', 'Transactions never change%');

select * from finish();
rollback;
