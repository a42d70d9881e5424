import { useMemo, useState } from 'react';
import { useMember } from '@/context/MemberProvider';
import {
  addAdjustment,
  deletePeriod,
  dismissLateDay,
  fetchLine,
  fetchPayrollOverview,
  fetchPayslip,
  fetchPayslips,
  fetchPeriod,
  finalizePayroll,
  limitDeduction,
  lowerDeductionsToHalf,
  type PeriodTarget,
  type Payslip,
  removeAdjustment,
  savePeriod,
} from '@/services/payroll';
import type { Period } from '@domain/time';
import { useRead, useWrite } from './data';

export type {
  DraftLine,
  ListedPeriod,
  Pay,
  PayrollDraft,
  PayrollLine,
  PayrollPeriod,
  Payslip,
} from '@/services/payroll';

const PAYSLIPS_A_PAGE = 50;

const byName = (a: { name: string }, b: { name: string }) =>
  a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1;

export const usePayrollOverview = () => useRead(['payroll'], fetchPayrollOverview);

export function usePayrollPeriod(periodId: string) {
  const query = useRead(['payroll-period', periodId], (companyId) =>
    fetchPeriod({ companyId, periodId }),
  );
  const { data } = query;
  const period = useMemo(() => data && { ...data, lines: [...data.lines].sort(byName) }, [data]);
  return { query, period };
}

export const usePayrollLine = (periodId: string, memberId: string) =>
  useRead(['payroll-line', periodId, memberId], (companyId) =>
    fetchLine({ companyId, periodId }, memberId),
  );

export const usePayslip = (payslipId: string) =>
  useRead(['payslip', payslipId], (companyId) => fetchPayslip(companyId, payslipId));

/** Only an admin changes their own pay. */
export function useMayChangePayOf() {
  const me = useMember();
  return (memberId: string) => memberId !== me.id || me.role === 'admin';
}

/** Starts a period, or moves the given one. Resolves to its id. */
export const useSavePeriod = (existingId?: string) =>
  useWrite(async (period: Period, { id, companyId }) => {
    const periodId = existingId ?? id;
    await savePeriod({ companyId, periodId }, period);
    return periodId;
  });

const useDraftWrite = <Input = void>(
  periodId: string,
  write: (target: PeriodTarget & { id: string }, input: Input) => Promise<unknown>,
) => useWrite((input: Input, request) => write({ ...request, periodId }, input));

export const useDraftActions = (periodId: string) => ({
  adjust: useDraftWrite(periodId, addAdjustment),
  removeAdjustment: useDraftWrite(periodId, removeAdjustment),
  limitDeduction: useDraftWrite(periodId, limitDeduction),
  lowerAllToHalf: useDraftWrite(periodId, lowerDeductionsToHalf),
  dismissLateDay: useDraftWrite(periodId, dismissLateDay),
  finalize: useDraftWrite(periodId, finalizePayroll),
  deleteDraft: useDraftWrite(periodId, deletePeriod),
});

/** Reads all of a period's payslips for an export. `loaded` counts them while it does. */
export function useAllPayslips(periodId: string) {
  const companyId = useMember().company.id;
  const [loaded, setLoaded] = useState<number>();

  async function load() {
    const payslips: Payslip[] = [];
    for (let offset = 0; offset === payslips.length; offset += PAYSLIPS_A_PAGE) {
      setLoaded(offset);
      payslips.push(...(await fetchPayslips({ companyId, periodId }, offset, PAYSLIPS_A_PAGE)));
    }
    return payslips.sort(byName);
  }
  return { loaded, load: () => load().finally(() => setLoaded(undefined)) };
}
