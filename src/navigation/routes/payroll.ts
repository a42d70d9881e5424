import { AdjustmentScreen } from '@/screens/payroll/AdjustmentScreen';
import { LineScreen } from '@/screens/payroll/LineScreen';
import { PayrollScreen } from '@/screens/payroll/PayrollScreen';
import { PayslipScreen } from '@/screens/payroll/PayslipScreen';
import { PeriodScreen } from '@/screens/payroll/PeriodScreen';
import type { RouteTable } from './route';

const needs = ['payroll'] as const;

export const payrollRoutes = {
  payroll: {
    path: 'payroll',
    title: 'payroll.title',
    screen: PayrollScreen,
    needs,
    module: { icon: 'calculator', group: 'money' },
  },
  payrollPeriod: { path: 'payroll/:periodId', title: 'payroll.title', screen: PeriodScreen, needs },
  payAdjustment: {
    path: 'payroll/:periodId/adjust',
    title: 'payroll.adjust.add',
    screen: AdjustmentScreen,
    needs,
  },
  payrollLine: {
    path: 'payroll/:periodId/:memberId',
    title: 'payroll.title',
    screen: LineScreen,
    needs,
  },
  payslip: { path: 'payslips/:payslipId', title: 'payroll.payslip', screen: PayslipScreen },
} satisfies RouteTable;
