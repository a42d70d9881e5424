// Valid arguments for every function, so that a call can only fail for lack of access.
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, weekOf } from '@domain/time';
import { uniqueEmail } from '../../support/company';
import { inDays } from '../../support/leave';
import { hoursOn } from '../../support/payroll';
import { near } from '../../support/places';

const today = inDays(0);

const DEFAULTS_BY_TYPE = { text: 'Contoh', integer: 30, bigint: 1000, date: today, boolean: true };

const getDefaultsByName = (records) => ({
  ...near(),
  ...records,
  id: randomUUID(),
  request: randomUUID(),
  member: records.owner,
  members: [records.owner],
  shift: records.activeShift,
  period: records.draftPeriod,
  login: records.unusedLogin,
  lines: records.purchaseLines,
  at: Date.now(),
  sent_at: Date.now(),
  email: uniqueEmail('new'),
  timezone: 'WIB',
  role: 'worker',
  permissions: ['clock'],
  search: '',
  offset: 0,
  qty: '1',
});

function getOverrides(records) {
  const { lat, lng } = near();
  return {
    reactivate_member: { member: records.deactivated },
    attach_login: { member: records.labourer },
    erase_member: { member: records.labourer },
    remove_wage: { from: '2026-06-01' },
    update_company: { working_days: [1] },
    save_project: { status: 'active', team: [] },
    send_notification: { title: {}, body: {} },

    clock_in: {
      shift: randomUUID(),
      tracking: 'background',
      acc: 10,
      at: Date.now() - 5 * HOUR,
      ended_at: Date.now() - 4 * HOUR,
    },
    crew_clock_in: { shift: randomUUID(), member: records.labourer, acc: 10 },
    record_pings: { pings: [[Date.now() - MINUTE, lat, lng, 10, 0, 80]] },
    report_tracking: { mode: 'revoked' },
    add_shift: hoursOn('2026-05-11', '08:00-16:00'),
    edit_shift: { shift: records.closedShift, ...hoursOn('2026-05-04', '08:00-15:00') },
    void_shift: { shift: records.closedShift },
    confirm_shift: { shift: records.autoClosedShift },
    settle_claim: { shift: records.closedShift },
    shift_history: { from: inDays(-1) },
    assign: { days: [inDays(3)], start: '08:00', end: '17:00' },
    copy_week: { from: weekOf(today, 1).from },
    request_leave: { kind: 'sick', from: inDays(40), to: inDays(40) },
    cancel_leave: { id: records.leave },
    leave_detail: { id: records.leave },

    add_attachment: { parent_type: 'expense', parent: records.draftExpense, extension: 'jpg' },
    remove_attachment: { id: records.pendingAttachment },
    delete_task: { id: records.unusedTask },
    set_task_status: { status: 'done', age_ms: 0 },
    add_note: { task: records.task },
    delete_note: { id: records.noteWithoutFiles },
    project_list: { list: 'tasks' },
    project_cards: { done: false },

    archive_warehouse: { id: records.emptyWarehouse },
    save_product: { min_qty: '0' },
    archive_product: { id: records.unusedProduct },
    add_products: {
      products: [
        { id: randomUUID(), name: 'Paku', sku: 'PKU', unit: 'kg', unitCost: 1, minQty: '0' },
      ],
    },
    known_products: { products: [{ sku: 'SMN-50' }] },
    product_by_code: { code: 'SMN-50' },
    move_stock: { type: 'in' },
    delete_purchase: { id: records.draftPurchase },
    cancel_purchase: { id: records.orderedPurchase },
    receive_purchase: { id: records.orderedPurchase },
    unreceive_purchase: { id: records.receivedPurchase },
    purchase_detail: { id: records.orderedPurchase },

    save_invoice: { kind: 'bill', total: 1000 },
    void_invoice: { id: records.invoice },
    invoice_list: { kind: 'invoice' },
    invoice_detail: { id: records.invoice },
    record_payment: { method: 'cash', paid_before: 0 },
    void_payment: { id: records.payment },
    record_cash: { direction: 'in', category: 'capital' },
    void_cash: { id: records.manualCash },
    save_expense: { id: records.draftExpense, category: 'fuel' },
    delete_expense: { id: records.draftExpense },
    expense_detail: { id: records.submittedExpense },
    void_expense: { id: records.approvedExpense },
    decide: { kind: 'expense', id: records.submittedExpense },
    cancel_advance: { id: records.requestedAdvance },
    advance_detail: { id: records.requestedAdvance },
    void_advance: { id: records.approvedAdvance },
    dismiss_late_day: { day: '2026-03-10' },
    limit_deduction: { amount: 1000 },
    period_payslips: { period: records.finalizedPeriod },

    add_assistant_reply: { message: records.unansweredMessage, reply: { text: 'Halo' } },
    settle_draft: { message: records.answeredMessage, outcome: 'dismissed' },
    assistant_attendance: { member: records.owner, from: inDays(-1) },
    assistant_tasks: { status: 'open' },
    assistant_pay: { member: records.owner },
    assistant_invoices: { kind: 'invoice', status: 'any' },
  };
}

/** `parameters` are the function's required `{ name, type }` pairs, without the `p_` prefix. */
export function buildArguments(functionName, parameters, records) {
  const defaultsByName = getDefaultsByName(records);
  const defaults = parameters.map(({ name, type }) => [
    name,
    defaultsByName[name] ?? DEFAULTS_BY_TYPE[type],
  ]);
  return { ...Object.fromEntries(defaults), ...getOverrides(records)[functionName] };
}

export function buildEdgeFunctionBody(functionName, records) {
  const bodies = {
    assistant: { language: 'en', text: 'halo' },
    decide: { kind: 'expense', id: records.submittedExpense, approve: true },
    'void-expense': { id: records.approvedExpense },
    'void-advance': { id: records.approvedAdvance },
    'void-payment': { id: records.payment },
    'invite-member': { name: 'Ujang', role: 'worker', email: uniqueEmail('new'), phone: '' },
    'attach-login': { memberId: records.labourer, email: uniqueEmail('new') },
    'delete-member': { memberId: records.secondAdmin },
    'finalize-payroll': { periodId: records.draftPeriod, fingerprint: records.fingerprint },
    'record-payment': {
      invoiceId: records.invoice,
      amount: 1000,
      date: today,
      method: 'cash',
      note: '',
      paidBefore: 0,
    },
  };
  return { companyId: records.company, id: randomUUID(), reason: 'Salah', ...bodies[functionName] };
}
