import { z } from 'zod';
import { ADVANCE_OVERSEERS, advancePath, advanceStatus } from '../../_shared/domain/advances.ts';
import { rupiahText } from '../../_shared/domain/amounts.ts';
import type { Named } from '../../_shared/domain/assistant/draft.ts';
import { dayOf } from '../../_shared/domain/time.ts';
import type { Caller } from '../caller.ts';
import { person } from './arguments.ts';
import { REQUEST_STATUSES } from './leave.ts';
import { MOST_ROWS, status, tableOf } from './tables.ts';
import { type Answer, defineTool } from './tool.ts';
import { countText, joinLines } from './wording.ts';

const LATEST = 12;

const STATUSES = {
  ...REQUEST_STATUSES,
  repaid: status('Repaid', 'Lunas'),
  voided: status('Voided', 'Dibatalkan'),
};

const debtors = z.object({
  totals: z.object({ owed: z.number(), debtors: z.number(), requests: z.number() }),
  items: z.array(z.object({ id: z.string(), name: z.string(), owed: z.number() })),
});

const book = z.object({
  standing: z.object({ owed: z.number(), waiting: z.number() }),
  items: z.array(
    z.union([
      z.object({
        id: z.string(),
        at: z.number(),
        amount: z.number(),
        balance: z.number(),
        status: advanceStatus,
      }),
      z.object({ deducted: z.number() }),
    ]),
  ),
});

async function ofEverybody(caller: Caller): Promise<Answer> {
  const { t, read } = caller;
  const { totals, items } = await read(
    'advance_debtors',
    { p_search: '', p_offset: 0, p_limit: MOST_ROWS },
    debtors,
  );
  return {
    text: joinLines(
      `${t('Still owed', 'Sisa kasbon')}: ${rupiahText(totals.owed)}, ${countText(totals.debtors, 'person', caller)}.`,
      totals.requests > 0 &&
        `${t('Waiting', 'Menunggu')}: ${countText(totals.requests, 'request', caller)}.`,
    ),
    tables: tableOf(
      items,
      [
        [t('Name', 'Nama'), 'text', (it) => it.name],
        [t('Owed', 'Sisa'), 'rupiah', (it) => it.owed, totals.owed],
      ],
      { count: totals.debtors, row: (it) => ({ link: `/advances/member/${it.id}` }) },
    ),
  };
}

async function ofMember({ id }: Named, { t, read, language, company }: Caller): Promise<Answer> {
  const { standing, items } = await read(
    'member_advances',
    { p_member: id, p_search: '', p_offset: 0, p_limit: LATEST },
    book,
  );
  return {
    text: joinLines(
      `${t('Still owed', 'Sisa kasbon')}: ${rupiahText(standing.owed)}.`,
      standing.waiting > 0 &&
        `${t('Waiting for approval', 'Menunggu persetujuan')}: ${rupiahText(standing.waiting)}.`,
    ),
    tables: tableOf(
      items.filter((it) => 'status' in it),
      [
        [t('Date', 'Tanggal'), 'day', (it) => dayOf(it.at, company.timezone)],
        [t('Amount', 'Jumlah'), 'rupiah', (it) => it.amount],
        [t('Owed', 'Sisa'), 'rupiah', (it) => it.balance || null],
        ['Status', 'status', (it) => STATUSES[it.status][language]],
      ],
      {
        title: t('Latest advances', 'Kasbon terakhir'),
        row: (it) => ({ tone: STATUSES[it.status].tone, link: advancePath(it.id) }),
      },
    ),
  };
}

export const advances = defineTool({
  title: { en: 'Cash advances', id: 'Kasbon' },
  about: 'What is still owed on cash advances (kasbon), and how the requests stand.',
  takes: { person: person(...ADVANCE_OVERSEERS) },
  run: async ({ person: member }, caller) => ({
    scope: [
      caller.t('Cash advances', 'Kasbon'),
      member?.name ?? caller.t('everybody', 'semua anggota'),
    ],
    ...(await (member ? ofMember(member, caller) : ofEverybody(caller))),
  }),
});
