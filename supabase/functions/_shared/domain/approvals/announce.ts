import { z } from 'zod';
import { rupiahText } from '../amounts.ts';
import type { NotificationSender, Words } from '../notifications.ts';
import { APPROVAL_KINDS, type Decision } from './decision.ts';

const answer = z.object({
  news: z
    .object({ requesterId: z.string(), amount: z.number().nullish(), facts: z.unknown() })
    .nullable(),
});

const APPROVED: Words = { en: 'approved', id: 'disetujui' };
const REJECTED: Words = { en: 'rejected', id: 'ditolak' };
const VOIDED: Words = { en: 'voided', id: 'dibatalkan' };
const REASON: Words = { en: 'Reason', id: 'Alasan' };

const inBoth = (write: (language: keyof Words) => string) => ({ en: write('en'), id: write('id') });

/** Tells the requester, given what the database answered to the decision. */
export async function announce(
  sender: NotificationSender,
  decision: Decision,
  answered: unknown,
  outcome = decision.approve ? APPROVED : REJECTED,
) {
  const { news } = answer.parse(answered);
  if (!news) return;

  const kind = APPROVAL_KINDS[decision.kind];
  const { subject, summary } = kind.describe(news.facts);

  await sender.send(
    news.requesterId,
    inBoth((language) => `${subject[language]} ${outcome[language]}`),
    inBoth((language) => {
      const what = [news.amount && rupiahText(news.amount), summary[language]].filter(Boolean);
      return (
        what.join(' · ') + (decision.approve ? '' : `\n${REASON[language]}: ${decision.reason}`)
      );
    }),
    { link: kind.link(decision.id) },
  );
}

/** The same for an approval that was voided. */
export const announceVoid = (
  sender: NotificationSender,
  voided: Omit<Decision, 'approve'> & { reason: string },
  answered: unknown,
) => announce(sender, { ...voided, approve: false }, answered, VOIDED);
