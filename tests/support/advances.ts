import { randomUUID } from 'node:crypto';
import { sql } from './company';

/** Asks for an advance, and gives the request's id. */
export async function askAdvance(member, amount, differences = {}) {
  const args = {
    p_id: randomUUID(),
    p_company: member.companyId,
    p_member: member.id,
    p_amount: amount,
    ...differences,
  };
  await member.call('request_advance', args);
  return args.p_id;
}

/** Approves, or rejects if given a reason. */
export const decideAdvance = (member, id, reason?) =>
  member.invoke('decide', {
    companyId: member.companyId,
    kind: 'advance',
    id,
    approve: reason === undefined,
    reason,
  });

/** The approver records an advance for the member and approves it. Gives its id. */
export async function giveAdvance(approver, member, amount) {
  const id = await askAdvance(approver, amount, { p_member: member.id });
  await decideAdvance(approver, id);
  return id;
}

export const voidAdvance = (member, id, reason = 'Salah orang') =>
  member.invoke('void-advance', { companyId: member.companyId, id, reason });

export const advanceOf = (member, id) =>
  member.call('advance_detail', { p_company: member.companyId, p_id: id });

export const cashOf = (id) =>
  sql(
    'select direction, amount, category, date::text, note from cash_entries where source_id = $1 order by created_at',
    id,
  );
