create function pg_temp.advance(
  who text, amount bigint, days_ago integer, status public.advance_status, note text, reason text default null
) returns void
language plpgsql as $$
declare
  advance uuid := pg_temp.id('advance-' || who || days_ago);
  asked timestamptz := private.day_start(pg_temp.today() - days_ago, 'WIB') + interval '12h'
    + pg_temp.chance(who || days_ago) * interval '1h';
  decider public.members := (
    select m from public.members m where id = pg_temp.id(case when amount > 1000000 then 'hendra' else 'ratna' end)
  );
begin
  insert into public.cash_advances (id, company_id, member_id, amount, note, requested_at)
  values (advance, pg_temp.id('company'), pg_temp.id(who), amount, note, asked);
  -- Posted first with its past date, so that the decision's own posting is a no-op.
  perform private.post_cash(decider, 'advance', advance, 'out', amount, 'advances', pg_temp.today() - days_ago)
  where status = 'approved';
  if status <> 'requested' then
    perform private.decide_advance(decider, advance, status = 'approved', reason);
    update public.cash_advances set decided_at = asked + interval '170 minutes' where id = advance;
  end if;
end $$;

-- The first payrolls repay these.
select
  pg_temp.advance('siti', 200000, 44, 'approved', 'Seragam dan buku sekolah anak'),
  pg_temp.advance('budi', 750000, 44, 'approved', 'Bayar kontrakan'),
  pg_temp.advance('togar', 200000, 43, 'approved', 'Kirim ke kampung'),
  pg_temp.advance('yanto', 100000, 43, 'approved', null);
