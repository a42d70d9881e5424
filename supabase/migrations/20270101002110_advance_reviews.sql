-- An advance beside the member's pay, for whoever decides it.

create view private.pending_advance as
select a.id, a.company_id, a.member_id as requester_id, 'advanceApprove'::public.permission as needs,
  a.amount, a.requested_at, a.note,
  json_build_object(
    'owed', private.owed_by(a.company_id, a.member_id),
    'earned', case
      when a.company_id = any (array(select private.companies_granting('payroll'))) then private.base_so_far(m)
    end
  ) as facts
from public.cash_advances a
join public.members m on m.id = a.member_id
where a.status = 'requested' and m.active;

create function public.advance_detail(p_company uuid, p_id uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
  advance public.cash_advances := (select a from public.cash_advances a where id = p_id and company_id = p_company);
  member public.members := private.borrower(me, advance.member_id);
  held public.decision_right := private.advance_right(me, advance);
  sees_pay boolean := private.sees_pay_of(me, member.id);
begin
  return private.advance_json(advance) || jsonb_build_object(
    'member', json_build_object('id', member.id, 'name', member.name, 'active', member.active),
    'reason', coalesce(advance.rejection_reason, advance.void_reason),
    'steps', json_build_object(
      'requested', private.request_step(coalesce(advance.recorded_by, member.id), advance.requested_at),
      case advance.status when 'rejected' then 'rejected' else 'approved' end,
      private.request_step(advance.decided_by, advance.decided_at),
      case advance.status when 'voided' then 'voided' else 'cancelled' end,
      private.request_step(advance.withdrawn_by, advance.withdrawn_at)
    ),
    'standing', private.advance_standing(member),
    'earned', case when sees_pay then private.base_so_far(member) end,
    'repayments', array(
      select json_build_object('payslipId', s.id, 'from', s."from", 'to', s."to", 'amount', r.amount)
      from public.advance_repayments r
      join private.listed_payslips s on s.id = r.payslip_id
      where r.advance_id = p_id and sees_pay
      order by s."to" desc
    ),
    'decisionRight', held,
    'mayCancel', private.may_cancel_advance(me, advance),
    'mayVoid', held = 'granted' and advance.balance = advance.amount
  );
end $$;

grant execute on function public.advance_detail to authenticated;
