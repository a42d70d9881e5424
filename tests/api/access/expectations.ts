// Who can reach each object. Every personal record in the fixture belongs to `owner`, a worker.
// `anonymous`, `outsider` (another company's admin) and `deactivated` (a former admin) are denied
// unless they are listed.
const NOBODY = [];
const OWNER = ['owner'];
const ADMINS = ['admin'];
const MANAGERS = ['manager', 'admin'];
const OWNER_AND_ADMINS = [...OWNER, ...ADMINS];
const OWNER_AND_MANAGERS = [...OWNER, ...MANAGERS];
const MEMBERS = ['owner', 'worker', ...MANAGERS];
const MEMBERS_AND_DEACTIVATED = ['deactivated', ...MEMBERS];
const SIGNED_IN = ['outsider', ...MEMBERS_AND_DEACTIVATED];

export const PERSONAS = ['anonymous', ...SIGNED_IN];

const splitNames = (names) => names.trim().split(/\s+/);

const indexByName = (groups) =>
  Object.fromEntries(
    groups.flatMap(([personas, names]) => splitNames(names).map((name) => [name, personas])),
  );

/** Who can select the owner's rows of a table or view. */
export const RELATION_READERS = indexByName([
  [
    MEMBERS,
    `companies members projects project_members private.project_places tasks project_notes
    attachments warehouses products stock_levels`,
  ],
  [OWNER, `notifications assistant_messages`],
  [
    OWNER_AND_MANAGERS,
    `member_contacts assignments private.assignment_windows shifts shift_claims shift_edits
    private.recorded_shifts private.shifts_now location_pings tracking_changes
    leave_requests expenses cash_advances`,
  ],
  [OWNER_AND_ADMINS, `wages payslips advance_repayments deletion_requests tracking_consents`],
  [MANAGERS, `live_positions stock_movements purchases purchase_lines`],
  [
    ADMINS,
    `cash_entries invoices invoice_lines payments payroll_periods salary_adjustments late_shifts`,
  ],
  [
    NOBODY,
    `former_costs material_costs spending_steps private.listed_wages private.arrived_attachments
    private.task_lines private.note_lines private.open_claims private.shifts_to_review
    private.cash_days private.cash_months private.pending_leave private.pending_expense
    private.pending_purchase private.pending_advance private.pending_approvals
    private.advance_balances private.deduction_limits private.labour_costs private.listed_payslips
    private.erasures private.member_cards private.exchanges private.daily_hours private.work_days
    private.computed_work_days private.stored_work_days private.task_totals`,
  ],
]);

/** Who gets data from, or writes through, a SQL function that users call. */
export const FUNCTION_CALLERS = indexByName([
  [SIGNED_IN, `server_time create_company sync_state`],
  // A shift that was recorded before the deactivation is stored as a claim.
  [MEMBERS_AND_DEACTIVATED, `clock_in`],
  [
    MEMBERS,
    `update_profile unread_count mark_read inbox_page my_deletion_request request_deletion
    withdraw_deletion_request my_day my_tasks my_pay my_payslips project_cards project_detail
    project_list task_detail add_note record_usage stock_list stock_product product_by_code
    product_history stock_catalogue expense_choices add_assistant_message
    record_consent shift_projects company_settings
    assistant_history assistant_names assistant_tasks assistant_projects assistant_usage`,
  ],
  [
    OWNER,
    `clock_out record_pings report_tracking add_attachment remove_attachment save_expense
    delete_expense cancel_advance cancel_leave add_assistant_reply settle_draft`,
  ],
  [
    OWNER_AND_MANAGERS,
    `shift_story shift_history set_task_status delete_note request_leave leave_detail
    expense_detail request_advance member_advances advance_detail assistant_attendance
    assistant_schedule assistant_expenses`,
  ],
  [OWNER_AND_ADMINS, `payslip assistant_pay`],
  [
    MANAGERS,
    `live_map close_shift team_day member_day month_recap add_shift edit_shift
    void_shift confirm_shift settle_claim attendance_reviews schedule_week assign copy_week unassign
    crew_list crew_clock_in crew_clock_out leave_page leave_members approvals_page save_project
    project_people save_task delete_task save_warehouse archive_warehouse save_product
    archive_product add_products known_products move_stock reverse_movement expense_page
    save_purchase delete_purchase cancel_purchase receive_purchase unreceive_purchase purchase_page
    purchase_detail purchase_choices advance_debtors advances_page advance_members warehouse_list`,
  ],
  [
    ADMINS,
    `member_list member_page update_member set_access deactivate_member reactivate_member wage_list
    set_wage remove_wage update_company choose_break company_set_up save_invoice
    void_invoice finance_defaults invoice_list invoice_detail record_cash void_cash cash_flow
    money_overview cash_entry_list dismiss_late_day save_payroll_period delete_payroll_period
    add_adjustment remove_adjustment limit_deduction lower_deductions_to_half payroll_overview
    payroll_period payroll_line period_payslips wage_history assistant_invoices`,
  ],
]);

/** No user may call these. They list whom the service role may act for, as `p_actor`. */
export const SERVICE_FUNCTION_ACTORS = indexByName([
  [MANAGERS, `decide void_expense void_advance`],
  [
    ADMINS,
    `find_invited_login add_member attach_login erase_member record_payment void_payment
    finalize_payroll`,
  ],
  [NOBODY, `send_notification auto_close_shifts finish_erasure`],
]);

export const EDGE_FUNCTION_CALLERS = indexByName([
  [MEMBERS, `assistant`],
  [MANAGERS, `decide void-expense void-advance`],
  [ADMINS, `invite-member attach-login delete-member record-payment void-payment finalize-payroll`],
  [NOBODY, `auto-close`],
]);

/** Who can download a stored file, by the type of its parent record. */
export const FILE_READERS = indexByName([
  [MEMBERS, `project report taskNote`],
  [OWNER, `assistantMessage`],
  [OWNER_AND_MANAGERS, `selfie expense leave`],
  [ADMINS, `invoice`],
]);

export const FILE_DELETERS = indexByName([
  [OWNER_AND_MANAGERS, `project report taskNote`],
  [ADMINS, `invoice`],
  [NOBODY, `selfie expense leave assistantMessage`],
]);
