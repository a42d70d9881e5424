begin;
\ir fixture.psql
select no_plan();

create function pg_temp.fill(call text, company text default 'ours') returns text language sql
return 'select ' || replace(replace(replace(
  call, 'COMPANY', quote_literal(md5(company))), 'INVOICE', quote_literal(md5('invoice'))), 'DAY', '''2025-01-01'''
);

create function pg_temp.calls() returns setof text language sql as $$
  select pg_temp.fill(call) from unnest(array[
    'save_invoice(COMPANY, gen_random_uuid(), ''bill'', ''Toko'', DAY, DAY, p_total => 1)',
    'record_cash(COMPANY, INVOICE, ''in'', 1, ''capital'', DAY)', 'void_cash(COMPANY, INVOICE, ''Oops'')',
    'finance_defaults(COMPANY)', 'invoice_list(COMPANY, ''invoice'')', 'invoice_detail(COMPANY, INVOICE)',
    'cash_flow(COMPANY, DAY, DAY)', 'cash_entry_list(COMPANY, DAY, DAY)', 'money_overview(COMPANY)'
  ]) call
$$;

create function pg_temp.visible() returns bigint[] language sql
return array[
  (select count(*) from invoices), (select count(*) from invoice_lines),
  (select count(*) from payments), (select count(*) from cash_entries)
];

create function pg_temp.is_shut_out(name text) returns setof text language plpgsql as $$
begin
  perform pg_temp.act_as(name);
  return query select throws_ok(call, 'forbidden', name || ' may not ' || call) from pg_temp.calls() call;
  return next throws_ok(pg_temp.fill('void_invoice(COMPANY, INVOICE, ''Oops'')'), 'forbidden', name || ' voids nothing');
  return next is(pg_temp.visible(), '{0,0,0,0}', name || ' reads no row');
end $$;
grant execute on function pg_temp.fill, pg_temp.calls, pg_temp.visible, pg_temp.is_shut_out to public;

insert into projects (id, company_id, name) values (pg_temp.id('foreign'), pg_temp.id('theirs'), 'Foreign');
update members set role = 'manager', permissions = '{finance}' where id in (pg_temp.id('colleague'), pg_temp.id('former'));
update members set permissions = array_remove(enum_range(null::permission), 'finance') where id = pg_temp.id('manager');

select pg_temp.act_as('colleague');
select save_invoice(
  pg_temp.id('ours'), pg_temp.id('invoice'), 'invoice', 'Klien', '2025-01-01', '2025-01-01', 'INV-1',
  '[{ "description": "Termin", "qty": "1", "unitPrice": 1000 }]'
);
reset role;
select record_payment(pg_temp.id('colleague'), pg_temp.id('ours'), pg_temp.id('payment'), pg_temp.id('invoice'), 400, '2025-01-01', 'cash', 0);
select throws_ok(
  $$ select record_payment(pg_temp.id('outsider'), pg_temp.id('theirs'), gen_random_uuid(), pg_temp.id('invoice'), 1, '2025-01-01', 'cash', 400) $$,
  'no_such_invoice', 'nobody pays another company''s invoice'
);
select throws_ok(
  $$ select void_payment(pg_temp.id('outsider'), pg_temp.id('theirs'), pg_temp.id('payment'), 'Mine') $$,
  'no_such_invoice', 'or voids its payment'
);

select pg_temp.act_as('colleague');
select lives_ok(call, 'finance may ' || call) from pg_temp.calls() call;
select is(pg_temp.visible(), '{2,1,1,3}');
select is(money_overview(pg_temp.id('ours')) ->> 'lowStock', null, 'finance alone does not show the stock');
select throws_ok(pg_temp.fill(call), '23503', null, 'no project of another company: ' || call) from unnest(array[
  $$ save_invoice(COMPANY, gen_random_uuid(), 'bill', 'Toko', DAY, DAY, p_total => 1, p_project => pg_temp.id('foreign')) $$,
  $$ record_cash(COMPANY, gen_random_uuid(), 'in', 1, 'capital', DAY, pg_temp.id('foreign')) $$
]) call;
select is(
  cash_entry_list(pg_temp.id('ours'), '2025-01-01', '2025-01-01', p_project => md5('foreign')) ->> 'project', null,
  'nor its name'
);

select pg_temp.act_as('admin');
select throws_ok(pg_temp.fill(call), '42501', null, 'not even an admin may select ' || call) from unnest(array[
  $$ record_payment(auth.uid(), COMPANY, gen_random_uuid(), INVOICE, 1, DAY, 'cash', 400) $$,
  $$ void_payment(auth.uid(), COMPANY, pg_temp.id('payment'), 'Oops') $$,
  $$ private.post_cash(private.me(COMPANY), 'manual', INVOICE, 'in', 1, 'sales', DAY) $$,
  $$ private.bill_purchase(private.me(COMPANY), INVOICE, 'Toko', 1, DAY, DAY) $$,
  '* from private.cash_days', '* from private.cash_months'
]) call;

select pg_temp.is_shut_out(name) from unnest('{manager,worker,former,outsider}'::text[]) name;

select pg_temp.act_as('outsider');
select throws_ok(pg_temp.fill(call, 'theirs'), refusal, 'from their own company: ' || call) from (values
  ('invoice_detail(COMPANY, INVOICE)', 'no_such_invoice'),
  ($$ void_invoice(COMPANY, INVOICE, 'Mine') $$, 'no_such_invoice'),
  ($$ save_invoice(COMPANY, INVOICE, 'bill', 'Toko', DAY, DAY, p_total => 1) $$, 'invoice_locked'),
  ($$ void_cash(COMPANY, INVOICE, 'Mine') $$, 'invalid')
) attempt (call, refusal);

select * from finish();
rollback;
