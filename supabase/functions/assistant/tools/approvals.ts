import { z } from 'zod';
import {
  APPROVAL_KINDS,
  APPROVAL_PERMISSIONS,
  approvalKindName,
} from '../../_shared/domain/approvals/decision.ts';
import { named, oneOf } from './arguments.ts';
import { MOST_ROWS, sumOf, tableOf } from './tables.ts';
import { defineTool } from './tool.ts';
import { countText } from './wording.ts';

const page = z.object({
  counts: z.array(z.object({ kind: approvalKindName, count: z.number() })),
  items: z.array(
    z.object({
      id: z.string(),
      kind: approvalKindName,
      name: z.string(),
      amount: z.number().nullable(),
      facts: z.unknown(),
    }),
  ),
});

export const approvals = defineTool({
  title: { en: 'Approvals', id: 'Persetujuan' },
  about: "Requests that wait for the user's decision. It cannot decide them.",
  needs: APPROVAL_PERMISSIONS,
  takes: { kind: oneOf('Only this kind.', approvalKindName.options), person: named('person') },
  async run({ kind, person }, caller) {
    const { t, read, language } = caller;
    const found = await read(
      'approvals_page',
      {
        p_kind: kind,
        p_search: person?.name ?? '',
        p_offset: 0,
        p_limit: person ? 10 * MOST_ROWS : MOST_ROWS,
      },
      page,
    );
    const items = found.items
      .filter(({ name }) => !person || name === person.name)
      .map((it) => ({ ...it, ...APPROVAL_KINDS[it.kind].describe(it.facts) }));
    const count = person
      ? items.length
      : sumOf(found.counts, (it) => (!kind || it.kind === kind ? it.count : 0));

    return {
      scope: [
        t('Waiting for your decision', 'Menunggu keputusan Anda'),
        kind && APPROVAL_KINDS[kind].name[language],
        person?.name,
      ],
      text: count === 0 ? t('Nothing.', 'Tidak ada.') : `${countText(count, 'request', caller)}.`,
      tables: tableOf(
        items,
        [
          [t('From', 'Dari'), 'text', (it) => it.name],
          [
            t('Request', 'Pengajuan'),
            'text',
            (it) => [it.subject[language], it.summary[language]].filter(Boolean).join(' · '),
          ],
          items.some((it) => it.amount) && [
            t('Amount', 'Jumlah'),
            'rupiah',
            (it) => it.amount,
            count === items.length ? 'sum' : undefined,
          ],
        ],
        { count, row: (it) => ({ link: APPROVAL_KINDS[it.kind].link(it.id) }) },
      ),
      link: { label: t('Approvals', 'Persetujuan'), path: '/approvals' },
    };
  },
});
