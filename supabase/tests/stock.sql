begin;
\ir fixture.psql
select no_plan();

create function pg_temp.save(product text, company text default 'ours') returns json language sql
return save_product(pg_temp.id(company), pg_temp.id(product), product, product, 'sak', 68000, '0', 'Gudang');

create function pg_temp.move(type movement_type, company text default 'ours') returns json language sql
return move_stock(pg_temp.id(company), gen_random_uuid(), type, pg_temp.id('cement'), pg_temp.id('store'), '10');

create function pg_temp.use_on(project text) returns json language sql
return record_usage(pg_temp.id('ours'), pg_temp.id(project || auth.uid()), pg_temp.id('cement'), pg_temp.id('store'), pg_temp.id(project), '1', 0, 0);

create function pg_temp.visible() returns text language sql
return format(
  '%s warehouses, %s products, %s levels, %s movements', (select count(*) from warehouses),
  (select count(*) from products), (select count(*) from stock_levels), (select count(*) from stock_movements)
);

create function pg_temp.reads() returns setof text language sql as $$
  select format('select %s', replace(replace(call, 'OURS', quote_literal(md5('ours'))), 'CEMENT', quote_literal(md5('cement'))))
  from unnest(array[
    'stock_list(OURS)', 'stock_product(OURS, CEMENT)', 'product_history(OURS, CEMENT)',
    'product_by_code(OURS, ''cement'')', 'stock_catalogue(OURS)'
  ]) call
$$;

create function pg_temp.shows_cost(query text) returns boolean language plpgsql as $$
declare
  reply text;
begin
  execute query into reply;
  return reply ~ '"(unitCost|cost|value)" ?: ?\d';
end $$;
grant execute on function pg_temp.save, pg_temp.move, pg_temp.use_on, pg_temp.visible, pg_temp.reads, pg_temp.shows_cost to public;

insert into projects (id, company_id, name) values
  (pg_temp.id('mine'), pg_temp.id('ours'), 'Mine'), (pg_temp.id('other'), pg_temp.id('ours'), 'Other'),
  (pg_temp.id('foreign'), pg_temp.id('theirs'), 'Foreign');
insert into project_members (project_id, member_id, company_id)
select pg_temp.id('mine'), pg_temp.id(name), pg_temp.id('ours') from unnest('{worker,former}'::text[]) name;

select pg_temp.act_as('manager');
select save_warehouse(pg_temp.id('ours'), pg_temp.id('store'), 'Gudang');
select pg_temp.save('cement');
select pg_temp.move('in');
select lives_ok($$ select pg_temp.use_on('other') $$, 'a stock manager books usage on any project');
select throws_ok($$ select pg_temp.use_on('foreign') $$, 'project_unavailable', 'but not on another company''s');
select throws_ok($$ select pg_temp.move('adjust') $$, 'forbidden', 'a count needs its own permission');
select is((select count(*) from pg_temp.reads() query where pg_temp.shows_cost(query)), 4::bigint, 'a stock manager sees costs');
select is(pg_temp.visible(), '1 warehouses, 1 products, 1 levels, 2 movements');

select pg_temp.act_as('worker');
select lives_ok($$ select pg_temp.use_on('mine') $$, 'a worker books usage on their project');
select throws_ok($$ select pg_temp.use_on('other') $$, 'project_unavailable', 'and on no other');
select throws_ok('select ' || call, 'forbidden', 'a worker may not ' || call) from unnest(array[
  $$ pg_temp.save('cement') $$, $$ pg_temp.move('in') $$, $$ pg_temp.move('out') $$,
  $$ pg_temp.move('transfer') $$, $$ pg_temp.move('adjust') $$, $$ pg_temp.move('usage') $$,
  $$ archive_product(pg_temp.id('ours'), pg_temp.id('cement'), true) $$,
  $$ save_warehouse(pg_temp.id('ours'), pg_temp.id('store'), 'Mine') $$,
  $$ archive_warehouse(pg_temp.id('ours'), pg_temp.id('store')) $$,
  $$ warehouse_list(pg_temp.id('ours')) $$,
  $$ reverse_movement(pg_temp.id('ours'), gen_random_uuid(), pg_temp.id('mine' || auth.uid()), 'Oops') $$
]) call;
select is_empty($$ select query from pg_temp.reads() query where pg_temp.shows_cost(query) $$, 'no reply shows a worker a cost');
select throws_ok('select ' || costs, '42501', null, 'nobody selects ' || costs)
from unnest(array['unit_cost from products', '* from former_costs', '* from material_costs']) costs;
select is(pg_temp.visible(), '1 warehouses, 1 products, 1 levels, 0 movements');

reset role;
update members set permissions = '{clock,projects}' where id = pg_temp.id('colleague');
select pg_temp.act_as('colleague');
select throws_ok(query, 'forbidden', 'without a stock permission: ' || query) from pg_temp.reads() query;
select is(pg_temp.visible(), '0 warehouses, 0 products, 0 levels, 0 movements');

select pg_temp.act_as('former');
select throws_ok($$ select pg_temp.use_on('mine') $$, 'forbidden', 'a former member books nothing');
select is(pg_temp.visible(), '0 warehouses, 0 products, 0 levels, 0 movements');

select pg_temp.act_as('outsider');
select throws_ok(query, 'forbidden', 'from another company: ' || query) from pg_temp.reads() query;
select is(pg_temp.visible(), '0 warehouses, 0 products, 0 levels, 0 movements');
select throws_ok($$ select pg_temp.save('cement', 'theirs') $$, 'forbidden', 'nobody takes over a product by its id');
select throws_ok($$ select save_warehouse(pg_temp.id('theirs'), pg_temp.id('store'), 'Taken') $$, 'forbidden', 'or a warehouse');
select throws_ok($$ select pg_temp.move('out', 'theirs') $$, 'product_unavailable', 'or moves another company''s stock');
select throws_ok($$ select product_history(pg_temp.id('theirs'), pg_temp.id('cement')) $$, 'product_unavailable', 'or reads its history');
select is(product_by_code(pg_temp.id('theirs'), 'cement') ->> 'product', null, 'or finds its codes');

select * from finish();
rollback;
