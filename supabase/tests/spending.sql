begin;
\ir fixture.psql
select no_plan();

update members set permissions = permissions || '{expenses}' where role = 'worker' and company_id = pg_temp.id('ours');

insert into expenses (id, company_id, member_id, amount, category, date, status)
select pg_temp.id(status::text), pg_temp.id('ours'), pg_temp.id('worker'), 85000, 'fuel', current_date, status
from unnest('{draft,submitted}'::expense_status[]) status;

insert into products (id, company_id, name, sku, unit) values (pg_temp.id('cement'), pg_temp.id('ours'), 'Semen', 'S', 'sak');
insert into purchases (id, company_id, position, supplier, date, status, requested_by)
values (pg_temp.id('order'), pg_temp.id('ours'), 1, 'TB Jaya', current_date, 'ordered', pg_temp.id('admin'));
insert into purchase_lines (purchase_id, product_id, company_id, position, qty, unit_cost)
values (pg_temp.id('order'), pg_temp.id('cement'), pg_temp.id('ours'), 1, 10, 68000);

create function pg_temp.visible() returns text language sql
return format(
  '%s expenses, %s purchases, %s lines',
  (select count(*) from expenses), (select count(*) from purchases), (select count(*) from purchase_lines)
);

create function pg_temp.purchase_writes(company text) returns setof text language sql as $$
  select format(call, pg_temp.id(company), pg_temp.id('order')) from unnest(array[
    'select save_purchase(%L, %L, gen_random_uuid(), ''X'', current_date, ''[]'', true)',
    'select receive_purchase(%L, %L, gen_random_uuid(), null, current_date, ''[]'')',
    'select unreceive_purchase(%L, %L, gen_random_uuid(), ''x'')',
    'select cancel_purchase(%L, %L, ''x'')'
  ]) call
$$;
grant execute on function pg_temp.visible, pg_temp.purchase_writes to public;

select pg_temp.act_as('worker');
select is(pg_temp.visible(), '2 expenses, 0 purchases, 0 lines', 'a worker reads their own expenses');
select throws_ok($$ select expense_page(pg_temp.id('ours'), true, '', 0, 30) $$, 'forbidden');
select throws_ok($$ select purchase_page(pg_temp.id('ours'), '', 0, 30) $$, 'forbidden');
select throws_ok($$ select purchase_detail(pg_temp.id('ours'), pg_temp.id('order')) $$, 'forbidden');
select throws_ok($$ select purchase_choices(pg_temp.id('ours')) $$, 'forbidden');
select throws_ok($$ select delete_purchase(pg_temp.id('ours'), pg_temp.id('order')) $$, 'forbidden');
select throws_ok(call, 'forbidden') from pg_temp.purchase_writes('ours') call;

select pg_temp.act_as('colleague');
select is(pg_temp.visible(), '0 expenses, 0 purchases, 0 lines', 'a colleague reads none of it');
select throws_ok($$ select expense_detail(pg_temp.id('ours'), pg_temp.id('submitted')) $$, 'expense_unavailable');
select throws_ok($$ select delete_expense(pg_temp.id('ours'), pg_temp.id('draft')) $$, 'forbidden');

select pg_temp.act_as('outsider');
select is(pg_temp.visible(), '0 expenses, 0 purchases, 0 lines', 'nor does another company');
select throws_ok($$ select expense_detail(pg_temp.id('theirs'), pg_temp.id('submitted')) $$, 'expense_unavailable');
select throws_ok($$ select purchase_detail(pg_temp.id('theirs'), pg_temp.id('order')) $$, 'purchase_unavailable');
select throws_ok(call, 'purchase_unavailable') from pg_temp.purchase_writes('theirs') call;
select throws_ok(
  $$ select save_expense(pg_temp.id('theirs'), pg_temp.id('draft'), gen_random_uuid(), 1, 'fuel', current_date - 1, true) $$,
  'forbidden'
);

select pg_temp.act_as('former');
select throws_ok(
  $$ select save_expense(pg_temp.id('ours'), gen_random_uuid(), gen_random_uuid(), 1, 'fuel', current_date - 1, true) $$,
  'forbidden'
);

select pg_temp.act_as('admin');
select is(pg_temp.visible(), '1 expenses, 1 purchases, 1 lines', 'even an admin reads no draft expense of another');
select throws_ok($$ select expense_detail(pg_temp.id('ours'), pg_temp.id('draft')) $$, 'expense_unavailable');
select throws_ok($$ select from spending_steps $$, '42501', null, 'steps are read only with their subject');
select throws_ok(
  $$ select void_expense(pg_temp.id('admin'), pg_temp.id('ours'), pg_temp.id('submitted'), 'x') $$,
  '42501', null, 'voiding goes through the Edge Function'
);

reset role;
update members set permissions = '{finance}' where id = pg_temp.id('manager');
update members set permissions = '{purchases}' where id = pg_temp.id('colleague');

select pg_temp.act_as('manager');
select is(pg_temp.visible(), '1 expenses, 1 purchases, 1 lines', 'finance reads the sources of cash entries and bills');
select is(expense_detail(pg_temp.id('ours'), pg_temp.id('submitted')) ->> 'decisionRight', 'none', 'but decides none');
select is(purchase_detail(pg_temp.id('ours'), pg_temp.id('order')) #>> '{lines,0,onHand}', null, 'and sees no stock');
select throws_ok(call, 'forbidden') from pg_temp.purchase_writes('ours') call;
select throws_ok($$ select expense_choices(pg_temp.id('ours')) $$, 'forbidden');
select throws_ok(
  $$ select save_expense(pg_temp.id('ours'), gen_random_uuid(), gen_random_uuid(), 1, 'fuel', current_date - 1, true) $$,
  'forbidden'
);

select pg_temp.act_as('colleague');
select is(json_array_length(stock_catalogue(pg_temp.id('ours')) -> 'products'), 1, 'a buyer gets the products to order');
select throws_ok(
  $$ select move_stock(pg_temp.id('ours'), gen_random_uuid(), 'in', pg_temp.id('cement'), null, '1') $$, 'forbidden'
);

select * from finish();
rollback;
