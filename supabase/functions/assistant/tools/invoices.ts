import { z } from 'zod';
import { rupiahText } from '../../_shared/domain/amounts.ts';
import { Constants } from '../../_shared/domain/database.types.ts';
import { named, oneOf, period, periodArgument, text } from './arguments.ts';
import { usableSearch } from './search.ts';
import { MOST_ROWS, status, sumOf, tableOf } from './tables.ts';
import { defineTool } from './tool.ts';
import { countText, datesText, sentences } from './wording.ts';

const { invoice_kind: KINDS, invoice_status } = Constants.public.Enums;

const NAMES = {
  invoice: { en: 'Invoices to clients', id: 'Faktur ke klien' },
  bill: { en: 'Bills from suppliers', id: 'Tagihan dari pemasok' },
};

const STATUSES = {
  overdue: status('Overdue', 'Lewat tempo', 'bad'),
  due: status('Due', 'Jatuh tempo'),
  partial: status('Partly paid', 'Sebagian', 'warning'),
  unpaid: status('Unpaid', 'Belum dibayar'),
  paid: status('Paid', 'Lunas', 'good'),
  void: status('Void', 'Dibatalkan'),
  any: status('Dated', 'Bertanggal'),
};

const page = z.object({
  count: z.number(),
  total: z.number(),
  left: z.number(),
  overdue: z.number(),
  items: z.array(
    z.object({
      id: z.string(),
      number: z.string().nullable(),
      party: z.string(),
      total: z.number(),
      paid: z.number(),
      dueDate: z.string(),
      status: z.enum(invoice_status),
    }),
  ),
});

export const invoicesAndBills = defineTool({
  title: { en: 'Invoices and bills', id: 'Faktur dan tagihan' },
  about:
    'Invoices that clients owe the company, and bills that it owes suppliers. The unpaid ones unless a status or period is given.',
  needs: ['finance'],
  takes: {
    period: period('ahead'),
    kind: oneOf('Only this kind.', KINDS),
    status: oneOf('Only these.', ['overdue', 'due', 'partial', 'unpaid', 'paid']),
    project: named('project'),
    search: text("Words of the client's or supplier's name, or the number."),
  },
  async run(args, caller) {
    const { t, read, today, language } = caller;
    const wanted = args.status ?? (args.period ? 'any' : 'unpaid');
    // What is overdue or unpaid this month includes what fell due before it.
    const isNow =
      args.period &&
      args.period.from <= today &&
      today <= args.period.to &&
      ['overdue', 'unpaid', 'partial'].includes(wanted);
    const dates = isNow ? undefined : args.period;
    const filter = {
      p_limit: MOST_ROWS,
      p_project: args.project?.id,
      p_from: dates?.from,
      p_to: dates?.to,
    };
    const find = (kinds: readonly (typeof KINDS)[number][], p_search: string, p_status: string) =>
      Promise.all(
        kinds.map(async (kind) => ({
          kind,
          ...(await read(
            'assistant_invoices',
            { ...filter, p_kind: kind, p_search, p_status },
            page,
          )),
        })),
      );

    // People call both kinds "tagihan", so a name is looked for among both.
    const search = await usableSearch(
      args.search,
      async (words) => sumOf(await find(KINDS, words, 'any'), (it) => it.count),
      caller,
    );
    const kinds = args.kind && !search ? [args.kind] : KINDS;
    const lists = await find(kinds, search, wanted);
    const again = {
      status: args.status ?? '',
      project: args.project?.id ?? '',
      period: periodArgument(args.period) ?? '',
    };

    const lines = lists.map(({ kind, count, total, left, overdue }) =>
      sentences(
        `${NAMES[kind][language]}:`,
        count === 0 ? t('none.', 'tidak ada.') : `${countText(count, kind, caller)},`,
        count > 0 &&
          (left > 0
            ? t(`${rupiahText(left)} still to be paid.`, `sisa ${rupiahText(left)}.`)
            : `${rupiahText(total)}.`),
        overdue > 0 &&
          wanted !== 'overdue' &&
          `${STATUSES.overdue[language]}: ${rupiahText(overdue)}.`,
      ),
    );
    return {
      scope: [
        wanted === 'unpaid' || (wanted === 'due' && !dates)
          ? t('Not yet paid in full', 'Belum lunas')
          : STATUSES[wanted][language],
        search && `“${search}”`,
        args.project?.name,
        dates ? datesText(dates, caller) : t('as of now', 'saat ini'),
      ],
      text: lines.join('\n'),
      choices: KINDS.filter((kind) => !kinds.includes(kind)).map((kind) => ({
        label: NAMES[kind][language],
        call: { tool: 'invoices_bills', args: { ...again, kind } },
      })),
      tables: lists.flatMap(({ kind, count, total, left, items }) =>
        tableOf(
          items,
          [
            [
              kind === 'bill' ? t('Supplier', 'Pemasok') : t('Client', 'Klien'),
              'text',
              (it) => [it.party, it.number].filter(Boolean).join(' · '),
            ],
            [t('Due', 'Jatuh tempo'), 'day', (it) => it.dueDate],
            [t('Amount', 'Nilai'), 'rupiah', (it) => it.total, total],
            left > 0 && [t('To be paid', 'Sisa'), 'rupiah', (it) => it.total - it.paid, left],
            ['Status', 'status', (it) => STATUSES[it.status][language]],
          ],
          {
            count,
            title: NAMES[kind][language],
            row: (it) => ({ tone: STATUSES[it.status].tone, link: `/${kind}s/${it.id}` }),
          },
        ),
      ),
    };
  },
});
