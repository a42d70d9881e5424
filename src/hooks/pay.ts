import { fetchMyPay, fetchMyPayslips } from '@/services/pay';
import { useRead } from './data';

export type { ListedPayslip, MyPay } from '@/services/pay';

export const useMyPay = () => useRead(['my-pay'], fetchMyPay);

export const useMyPayslips = (year?: number) =>
  useRead(['my-payslips', year], (companyId) => fetchMyPayslips(companyId, year));
