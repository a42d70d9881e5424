import { randomUUID } from 'node:crypto';
import { sql } from './company';
import { inDays } from './leave';

/** Rp 85.000 of fuel today, unless told otherwise. Gives the expense's id. */
export async function submitExpense(member, differences = {}) {
  const args = {
    p_company: member.companyId,
    p_id: randomUUID(),
    p_request: randomUUID(),
    p_amount: 85_000,
    p_category: 'fuel',
    p_date: inDays(0),
    p_submit: true,
    ...differences,
  };
  await member.call('save_expense', args);
  return args.p_id;
}

/** Approves, or rejects if given a reason. */
export const decideExpense = (member, id, reason?, amount?) =>
  member.invoke('decide', {
    companyId: member.companyId,
    kind: 'expense',
    id,
    amount,
    approve: reason === undefined,
    reason,
  });

export const voidExpense = (member, id, reason = 'Salah catat') =>
  member.invoke('void-expense', { companyId: member.companyId, id, reason });

/** The amounts of a source's cash entries. A reversal is negative. */
export const cashOf = async (source) =>
  (
    await sql('select amount from cash_entries where source_id = $1 order by created_at', source)
  ).map(({ amount }) => Number(amount));
