import { randomUUID } from 'node:crypto';
import { dayAfter, dayOf } from '@domain/time';

export const inDays = (days) => dayAfter(dayOf(Date.now(), 'WIB'), days);

/** Asks for leave from `first` to `last` days from today, and gives the request's id. */
export async function askLeave(member, first, last = first, differences = {}) {
  const args = {
    p_id: randomUUID(),
    p_company: member.companyId,
    p_member: member.id,
    p_kind: 'sick',
    p_from: inDays(first),
    p_to: inDays(last),
    ...differences,
  };
  await member.call('request_leave', args);
  return args.p_id;
}

/** Approves, or rejects if given a reason. */
export const decideLeave = (member, id, reason?) =>
  member.invoke('decide', {
    companyId: member.companyId,
    kind: 'leave',
    id,
    approve: reason === undefined,
    reason,
  });
