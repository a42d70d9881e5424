/** Replaces each `:parameter` in a route's path with its value from `parameters`. */
export const fillPath = (path: string, parameters: Record<string, string>) =>
  path.replace(/:(\w+)/g, (_, name: string) => {
    const value = parameters[name];
    if (!value) throw new Error(`No value for the parameter "${name}" of the route "${path}".`);
    return value;
  });

/** Selects one record id for each route parameter. `$1` is the e-mail address of an admin. */
export const ROUTE_PARAMETERS_QUERY = `
  select shift.id as "shiftId", shift.member_id as "memberId", shift.work_date::text as day,
    task.id as "taskId", task.project_id as "projectId",
    (select id from leave_requests where company_id = admin.company_id limit 1) as "leaveId",
    (select product_id from stock_movements where company_id = admin.company_id limit 1) as "productId",
    (select id from purchases where company_id = admin.company_id and status = 'ordered' limit 1) as "purchaseId",
    (select id from expenses where company_id = admin.company_id and status = 'submitted' limit 1) as "expenseId",
    (select id from invoices where company_id = admin.company_id and open limit 1) as "invoiceId",
    (select id from payroll_periods where company_id = admin.company_id and status = 'draft' limit 1) as "periodId",
    (select id from payslips where company_id = admin.company_id limit 1) as "payslipId",
    (select id from cash_advances where company_id = admin.company_id limit 1) as "advanceId"
  from member_contacts admin,
    lateral (select * from tasks where company_id = admin.company_id limit 1) task,
    lateral (
      select * from shifts where company_id = admin.company_id and status = 'closed' order by work_date desc limit 1
    ) shift
  where admin.email = $1`;
