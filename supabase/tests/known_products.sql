begin;
\ir fixture.psql
select no_plan();

insert into products (company_id, name, sku, barcode, unit, archived) values
  (pg_temp.id('ours'), 'Semen', 'SMN', '012345678905', 'sak', false),
  (pg_temp.id('ours'), 'Paku', 'PKU', null, 'kg', true),
  (pg_temp.id('theirs'), 'Pasir', 'PSR', '899', 'm3', false);

select pg_temp.act_as('manager');
select is(
  known_products(pg_temp.id('ours'), '[
    {"sku": "smn"}, {"sku": "X", "barcode": "0012345678905"}, {"sku": "Y", "barcode": "", "name": "SEMEN"},
    {"sku": "PKU"}, {"sku": "PSR", "barcode": "899", "name": "Pasir"}, {}
  ]')::jsonb,
  '["sku", "barcode", "name", "sku", null, null]',
  'a stock manager learns which are ours, archived or not, and nothing of another company'
);
select throws_ok($$ select known_products(pg_temp.id('theirs'), '[]') $$, 'forbidden');

select pg_temp.act_as('worker');
select throws_ok($$ select known_products(pg_temp.id('ours'), '[]') $$, 'forbidden');

select * from finish();
rollback;
