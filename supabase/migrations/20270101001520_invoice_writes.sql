-- Cash is recorded once it has moved, and not before.
create function private.check_cash_date(company uuid, day date) returns void
language sql stable set search_path = '' as $$
  select private.refuse('cash_date') where day not between '2000-01-01' and private.company_today(company)
$$;

-- Creates an invoice or a bill, or changes one on which nothing is paid. An invoice has lines of
-- `{ description, qty, unitPrice }`, and a bill has a total and a category.
create function public.save_invoice(
  p_company uuid, p_id uuid, p_kind public.invoice_kind, p_party text, p_date date, p_due_date date,
  p_number text default null, p_lines jsonb default '[]', p_total bigint default null,
  p_category public.cash_category default 'bills', p_project uuid default null,
  p_note text default null, p_payment_note text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{finance}');
begin
  if p_kind = 'invoice' then
    p_category := 'sales';
    select sum(round(qty * "unitPrice")) into p_total from jsonb_to_recordset(p_lines) line (qty numeric, "unitPrice" bigint);
  end if;

  perform pg_advisory_xact_lock(hashtextextended('invoice numbers ' || p_company, 0));
  if p_kind = 'invoice' and exists (
    select from public.invoices
    where company_id = p_company and kind = 'invoice' and lower(number) = lower(p_number) and id <> p_id
  ) then
    perform private.refuse('invoice_number_taken');
  elsif p_kind = 'bill' and exists (
    select from public.invoices
    where company_id = p_company and kind = 'bill' and lower(number) = lower(p_number) and id <> p_id
      and lower(party) = lower(p_party) and voided_at is null
  ) then
    perform private.refuse('bill_exists');
  end if;

  insert into public.invoices as old (
    id, company_id, kind, number, party, total, date, due_date, category, project_id, note, payment_note, created_by
  ) values (
    p_id, p_company, p_kind, p_number, p_party, p_total, p_date, p_due_date, p_category, p_project,
    nullif(btrim(p_note), ''), nullif(btrim(p_payment_note), ''), me.id
  )
  on conflict (id) do update set
    number = p_number, party = p_party, total = p_total, date = p_date, due_date = p_due_date,
    category = p_category, project_id = p_project, note = excluded.note, payment_note = excluded.payment_note
  -- A purchase's total is what its goods came into stock at.
  where old.company_id = p_company and old.kind = p_kind and old.paid = 0 and old.voided_at is null
    and (old.purchase_id is null or old.total = p_total);
  if not found then
    perform private.refuse('invoice_locked');
  end if;

  delete from public.invoice_lines where invoice_id = p_id;
  insert into public.invoice_lines (invoice_id, position, company_id, description, qty, unit_price)
  select p_id, position, p_company, line ->> 'description', (line ->> 'qty')::numeric, (line ->> 'unitPrice')::bigint
  from jsonb_array_elements(p_lines) with ordinality lines (line, position)
  where p_kind = 'invoice';
  return 'true';
end $$;

create function public.void_invoice(p_company uuid, p_id uuid, p_reason text) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.void_invoice(private.me(p_company, '{finance}'), p_id, p_reason);
  return 'true';
end $$;

grant execute on function public.save_invoice, public.void_invoice to authenticated;

-- `p_paid_before` is what the payer saw as paid. If that has changed, this payment may be one that a
-- colleague has just recorded, or that they themselves did in a form they have since closed.
create function public.record_payment(
  p_actor uuid, p_company uuid, p_id uuid, p_invoice uuid, p_amount bigint, p_date date,
  p_method public.payment_method, p_paid_before bigint, p_note text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  actor public.members := private.member_for(p_actor, p_company, '{finance}');
  invoice public.invoices := private.lock_invoice(actor, p_invoice);
  posted public.payments;
begin
  select * into posted from public.payments where id = p_id;
  if found then
    if (posted.invoice_id, posted.amount, posted.date, posted.method) is distinct from (p_invoice, p_amount, p_date, p_method) then
      perform private.refuse('cash_differs');
    end if;
    return 'true';
  end if;

  perform private.check_cash_date(p_company, p_date);
  if invoice.voided_at is not null then
    perform private.refuse('invoice_void');
  elsif invoice.paid <> p_paid_before then
    perform private.refuse('paid_meanwhile');
  elsif p_amount > invoice.total - invoice.paid then
    perform private.refuse('more_than_due');
  end if;

  insert into public.payments (id, company_id, invoice_id, amount, date, method, note, created_by)
  values (p_id, p_company, p_invoice, p_amount, p_date, p_method, nullif(btrim(p_note), ''), actor.id);
  update public.invoices set paid = paid + p_amount where id = p_invoice;
  perform private.post_cash(
    actor, 'payment', p_id, case invoice.kind when 'invoice' then 'in' else 'out' end::public.cash_direction,
    p_amount, invoice.category, p_date, invoice.project_id
  );
  return 'true';
end $$;

create function public.void_payment(p_actor uuid, p_company uuid, p_id uuid, p_reason text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  actor public.members := private.member_for(p_actor, p_company, '{finance}');
  payment public.payments;
begin
  perform private.lock_invoice(actor, (select invoice_id from public.payments where id = p_id));
  update public.payments set voided_by = actor.id, voided_at = now(), void_reason = btrim(p_reason)
  where id = p_id and voided_at is null returning * into payment;
  if found then
    update public.invoices set paid = paid - payment.amount where id = payment.invoice_id;
    perform private.reverse_cash(actor, 'payment', p_id, p_reason);
  end if;
  return 'true';
end $$;

grant execute on function public.record_payment, public.void_payment to service_role;
