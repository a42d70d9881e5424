import { z } from 'zod';
import { payStatement } from '@domain/pay-statement';
import { type Adjustment, CONCERNS, type Finalization } from '@domain/payroll';
import type { Day, Period } from '@domain/time';
import { invoke, rpc, saved } from './call';

const int = z.int();
const maybeInt = int.nullable();
const concerns = z.array(z.enum(CONCERNS));
const dates = z.object({ from: z.string(), to: z.string() });
const finalizedBy = { finalizedAt: int, finalizedBy: z.string() };

const overview = z.object({
  /** The latest first. A draft has no payslips and no net. */
  periods: z.array(dates.extend({ id: z.string(), payslips: maybeInt, net: maybeInt })),
  lateShifts: int,
});

const line = z
  .tuple([
    z.string(),
    z.string(),
    int,
    int,
    int,
    int,
    int,
    int,
    concerns,
    z.boolean(),
    z.string().nullable(),
  ])
  .transform(
    ([
      id,
      name,
      days,
      overtimeSeconds,
      base,
      adjustments,
      deduction,
      net,
      concerns,
      getsPayslip,
      payslipId,
    ]) => ({
      id,
      name,
      days,
      overtimeSeconds,
      base,
      adjustments,
      deduction,
      net,
      concerns,
      getsPayslip,
      payslipId,
    }),
  );

const withLines = dates.extend({ lines: z.array(line) });

const period = z.discriminatedUnion('status', [
  withLines.extend({
    status: z.literal('draft'),
    today: z.string(),
    fingerprint: z.string(),
    skipped: dates.nullable(),
  }),
  withLines.extend({ status: z.literal('finalized'), ...finalizedBy }),
]);

const pay = payStatement.extend({
  ...dates.shape,
  memberId: z.string(),
  name: z.string(),
  adjustments: z.array(z.object({ id: z.string(), amount: int, reason: z.string() })),
  advanceDeduction: int,
  advanceLeft: int,
  net: int,
});

const shiftTimes = z.object({ clockInAt: int, clockOutAt: maybeInt });

const draftLine = pay.extend({
  status: z.literal('draft'),
  concerns,
  halfPay: int,
  unsettled: z.array(
    shiftTimes.extend({ id: z.string(), isActive: z.boolean(), claimedClockOutAt: maybeInt }),
  ),
  lateDays: z.array(
    z.object({
      date: z.string(),
      worth: maybeInt,
      shifts: z.array(shiftTimes.extend({ paidUntil: maybeInt })),
    }),
  ),
});

const lineDetail = z.discriminatedUnion('status', [
  draftLine,
  z.object({ status: z.literal('finalized'), payslipId: z.string().nullable() }),
]);

const payslip = pay.extend({
  ...finalizedBy,
  id: z.string(),
  company: z.object({ name: z.string(), npwp: z.string().nullable() }),
});

export type ListedPeriod = z.output<typeof overview>['periods'][number];
export type PayrollPeriod = z.output<typeof period>;
export type PayrollDraft = Extract<PayrollPeriod, { status: 'draft' }>;
export type PayrollLine = z.output<typeof line>;
export type Pay = z.output<typeof pay>;
export type DraftLine = z.output<typeof draftLine>;
export type Payslip = z.output<typeof payslip>;

export interface PeriodTarget {
  companyId: string;
  periodId: string;
}

const which = ({ companyId, periodId }: PeriodTarget) => ({
  p_company: companyId,
  p_period: periodId,
});

export const fetchPayrollOverview = (companyId: string) =>
  rpc('payroll_overview', { p_company: companyId }, overview);

export const fetchPeriod = (target: PeriodTarget) => rpc('payroll_period', which(target), period);

export const fetchLine = (target: PeriodTarget, memberId: string) =>
  rpc('payroll_line', { ...which(target), p_member: memberId }, lineDetail);

export const fetchPayslip = (companyId: string, payslipId: string) =>
  rpc('payslip', { p_company: companyId, p_payslip: payslipId }, payslip);

export const fetchPayslips = (target: PeriodTarget, offset: number, limit: number) =>
  rpc('period_payslips', { ...which(target), p_offset: offset, p_limit: limit }, z.array(payslip));

export const savePeriod = ({ companyId, periodId }: PeriodTarget, { from, to }: Period) =>
  rpc(
    'save_payroll_period',
    { p_id: periodId, p_company: companyId, p_from: from, p_to: to },
    saved,
  );

export const deletePeriod = (target: PeriodTarget) =>
  rpc('delete_payroll_period', which(target), saved);

export const addAdjustment = (
  target: PeriodTarget & { id: string },
  { memberId, amount, reason, lateDay }: Adjustment & { lateDay?: Day },
) =>
  rpc(
    'add_adjustment',
    {
      ...which(target),
      p_id: target.id,
      p_member: memberId,
      p_amount: amount,
      p_reason: reason,
      p_late_day: lateDay,
    },
    saved,
  );

export const removeAdjustment = ({ companyId }: PeriodTarget, adjustmentId: string) =>
  rpc('remove_adjustment', { p_company: companyId, p_adjustment: adjustmentId }, saved);

export const limitDeduction = (
  target: PeriodTarget,
  limit: { memberId: string; amount?: number },
) =>
  rpc(
    'limit_deduction',
    { ...which(target), p_member: limit.memberId, p_amount: limit.amount },
    saved,
  );

export const lowerDeductionsToHalf = (target: PeriodTarget) =>
  rpc('lower_deductions_to_half', which(target), saved);

export const dismissLateDay = (
  { companyId }: PeriodTarget,
  { memberId, day, reason }: { memberId: string; day: Day; reason: string },
) =>
  rpc(
    'dismiss_late_day',
    { p_company: companyId, p_member: memberId, p_day: day, p_reason: reason },
    saved,
  );

export const finalizePayroll = ({ companyId, periodId }: PeriodTarget, fingerprint: string) =>
  invoke('finalize-payroll', { companyId, periodId, fingerprint } satisfies Finalization, saved);
