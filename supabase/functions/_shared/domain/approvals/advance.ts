import { z } from 'zod';
import { advancePath } from '../advances.ts';
import { rupiahText } from '../amounts.ts';
import { approvalKind } from './kind.ts';

const facts = z.object({
  owed: z.number(),
  /** Since the last payday, and only for those who run payroll. */
  earned: z.number().nullish(),
});

const WORDS = {
  en: { owed: 'Still owed', nothing: 'Nothing owed', earned: 'Earned so far' },
  id: { owed: 'Sisa kasbon', nothing: 'Tidak ada sisa kasbon', earned: 'Upah berjalan' },
};

const summary = ({ owed, earned }: z.output<typeof facts>, words: typeof WORDS.en) =>
  (owed > 0 ? `${words.owed} ${rupiahText(owed)}` : words.nothing) +
  (typeof earned === 'number' ? `\n${words.earned} ${rupiahText(earned)}` : '');

export const advance = approvalKind({
  name: { en: 'Advances', id: 'Kasbon' },
  needs: 'advanceApprove',
  link: advancePath,
  facts,
  describe: (given) => ({
    subject: { en: 'Cash advance', id: 'Kasbon' },
    summary: { en: summary(given, WORDS.en), id: summary(given, WORDS.id) },
  }),
});
