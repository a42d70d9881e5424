import { z } from 'zod';
import { rupiahField, rupiahText } from './amounts.ts';
import { Constants } from './database.types.ts';
import { chosenId, optionalText, requiredText } from './fields.ts';
import type { NotificationSender } from './notifications.ts';

/** Any of these shows everybody's advances. */
export const ADVANCE_OVERSEERS = ['advanceApprove', 'payroll', 'finance'] as const;

export const advancePath = (id: string) => `/advances/${id}`;

export const advanceStatus = z.enum(Constants.public.Enums.advance_status);
export type AdvanceStatus = z.output<typeof advanceStatus>;

export const advanceForm = z.object({
  memberId: chosenId,
  amount: rupiahField,
  note: optionalText,
});
export type AdvanceForm = z.output<typeof advanceForm>;

export const advanceVoid = z.object({ companyId: z.guid(), id: z.guid(), reason: requiredText });
export type AdvanceVoid = z.output<typeof advanceVoid>;

const voidAnswer = z.object({
  news: z.object({ memberId: z.string(), amount: z.number() }).nullable(),
});

/** Tells the member, given what the database answered to the void. */
export async function announceVoid(
  sender: NotificationSender,
  { id, reason }: AdvanceVoid,
  answered: unknown,
) {
  const { news } = voidAnswer.parse(answered);
  if (!news) return;

  const amount = rupiahText(news.amount);
  await sender.send(
    news.memberId,
    { en: 'Cash advance voided', id: 'Kasbon dibatalkan' },
    {
      en: `${amount} will not be taken from your pay.\nReason: ${reason}`,
      id: `${amount} tidak akan dipotong dari gaji Anda.\nAlasan: ${reason}`,
    },
    { link: advancePath(id) },
  );
}
