import { z } from 'zod';
import { payStatement } from '@domain/pay-statement';
import { bookEntry, standing } from './advances';
import { rpc } from './call';
import { wage } from './members';

const listedPayslip = z.object({
  id: z.string(),
  from: z.string(),
  to: z.string(),
  daysPresent: z.number(),
  net: z.number(),
});

const myPay = z.object({
  wage: wage.nullable(),
  /** `from` is null before the company's first payroll. */
  earned: payStatement.extend({ from: z.string().nullable() }),
  standing,
  advances: z.array(bookEntry),
  payslips: z.array(listedPayslip),
});

export type MyPay = z.output<typeof myPay>;
export type ListedPayslip = z.output<typeof listedPayslip>;

export const fetchMyPay = (companyId: string) => rpc('my_pay', { p_company: companyId }, myPay);

export const fetchMyPayslips = (companyId: string, year?: number) =>
  rpc(
    'my_payslips',
    { p_company: companyId, p_year: year },
    z.object({ years: z.array(z.number()), items: z.array(listedPayslip) }),
  );
