import { z } from 'zod';
import { rupiahText } from '../../_shared/domain/amounts.ts';
import { EXPENSE_CATEGORIES, EXPENSE_NAMES } from '../../_shared/domain/expense-categories.ts';
import { monthOf } from '../../_shared/domain/time.ts';
import { named, oneOf, period, person } from './arguments.ts';
import { REQUEST_STATUSES } from './leave.ts';
import { MOST_ROWS, tableOf } from './tables.ts';
import { defineTool } from './tool.ts';
import { datesText } from './wording.ts';

const STATUSES = { ...REQUEST_STATUSES, submitted: REQUEST_STATUSES.requested };
const SUMMED = ['approved', 'submitted', 'rejected'] as const;

const page = z.object({
  count: z.number(),
  approved: z.number(),
  submitted: z.number(),
  rejected: z.number(),
  items: z.array(
    z.object({
      id: z.string(),
      date: z.string(),
      amount: z.number(),
      category: z.enum(EXPENSE_CATEGORIES),
      note: z.string(),
      status: z.enum(SUMMED),
      by: z.string(),
    }),
  ),
});

export const expenses = defineTool({
  title: { en: 'Expenses', id: 'Pengeluaran' },
  about: 'Expenses that members handed in, with their sums. This month unless a period is given.',
  needs: ['expenses', 'expenseApprove', 'finance'],
  takes: {
    period: period('back', (today) => monthOf(today)),
    person: person('expenseApprove', 'finance'),
    project: named('project'),
    category: oneOf('Only this category.', EXPENSE_CATEGORIES),
    status: oneOf('List only these.', SUMMED),
  },
  async run({ period: dates, person: member, project, category, status }, caller) {
    const { t, read, language } = caller;
    const found = await read(
      'assistant_expenses',
      {
        p_from: dates.from,
        p_to: dates.to,
        p_limit: MOST_ROWS,
        p_member: member?.id,
        p_project: project?.id,
        p_category: category,
        p_status: status,
      },
      page,
    );
    const sums = SUMMED.filter((each) => found[each] > 0 || each === (status ?? 'approved'));
    return {
      scope: [
        t('Expenses', 'Pengeluaran'),
        category && EXPENSE_NAMES[category][language],
        member?.name ?? t('everybody', 'semua anggota'),
        project?.name,
        datesText(dates, caller),
      ],
      text: sums
        .map((each) => `${STATUSES[each][language]}: ${rupiahText(found[each])}.`)
        .join(' '),
      tables: tableOf(
        found.items,
        [
          [
            t('Expense', 'Pengeluaran'),
            'text',
            (it) => it.note || EXPENSE_NAMES[it.category][language],
          ],
          !member && [t('By', 'Oleh'), 'text', (it) => it.by],
          [t('Date', 'Tanggal'), 'day', (it) => it.date],
          [t('Amount', 'Jumlah'), 'rupiah', (it) => it.amount, status && found[status]],
          ['Status', 'status', (it) => STATUSES[it.status][language]],
        ],
        {
          count: found.count,
          row: (it) => ({ tone: STATUSES[it.status].tone, link: `/expenses/${it.id}` }),
        },
      ),
      link: { label: t('Expenses', 'Pengeluaran'), path: '/expenses' },
    };
  },
});
