import { useMember } from '@/context/MemberProvider';
import { type Cell, shareWorkbook, table } from '@/device/workbook';
import { type CashEntry, type CashFlow, useWholeCashBook } from '@/hooks/cash';
import { type Translate, useT } from '@/locales';
import { type Format, useFormat } from '@/locales/format';
import { CASH_DIRECTIONS, type CashDirection, cashEffect } from '@domain/cash';
import type { Period } from '@domain/time';
import { entryReference } from './entry-words';

const line = (label: string, rupiah: number): Cell[] => [label, { rupiah }];

function summaryRows({ summary, categories, projects }: CashFlow, period: Period, t: Translate) {
  const breakdowns = CASH_DIRECTIONS.flatMap((direction) => {
    const isOurs = (part: { direction: CashDirection }) => part.direction === direction;
    return [
      [],
      [t(`cash.byCategory.${direction}`)],
      ...categories
        .filter(isOurs)
        .map(({ category, amount }) => line(t(`cash.categories.${category}`), amount)),
      [],
      [t(`cash.byProject.${direction}`)],
      ...projects
        .filter(isOurs)
        .map(({ name, amount }) => line(name ?? t('cash.noProject'), amount)),
    ];
  });
  return [
    [t('cash.period.from'), { day: period.from }],
    [t('cash.period.to'), { day: period.to }],
    [],
    line(t('cash.opening'), summary.opening),
    line(t('cash.directions.in'), summary.inflow),
    line(t('cash.directions.out'), summary.outflow),
    line(t('cash.net'), summary.net),
    line(t('cash.closing'), summary.closing),
    ...breakdowns,
  ];
}

function bookRows(entries: CashEntry[], opening: number, t: Translate, format: Format) {
  let balance = opening;
  const side = (wanted: CashDirection) => (entry: CashEntry) =>
    entry.direction === wanted ? { rupiah: entry.amount } : null;

  return table(entries, [
    [t('invoices.date'), ({ date }) => ({ day: date })],
    [t('cash.entries.source'), ({ source }) => t(`cash.sources.${source}`)],
    [t('cash.entries.reference'), (entry) => entryReference(format, entry)],
    [t('cash.entries.party'), ({ party }) => party],
    [t('cash.category'), ({ category }) => t(`cash.categories.${category}`)],
    [t('cash.project'), ({ project }) => project],
    [t('cash.directions.in'), side('in')],
    [t('cash.directions.out'), side('out')],
    [t('cash.balance'), (entry) => ({ rupiah: (balance += cashEffect(entry)) })],
    [t('cash.note'), ({ note }) => note],
    [
      t('cash.entries.status'),
      ({ standing }) => (standing === 'stands' ? null : t(`cash.entries.${standing}`)),
    ],
    [t('cash.recordedBy'), ({ by }) => by],
  ]);
}

/** The period's figures, and its cash book: every entry with the running balance. */
export function useCashExport() {
  const t = useT();
  const format = useFormat();
  const { company } = useMember();
  const readBook = useWholeCashBook();

  return async (period: Period) => {
    const { flow, entries } = await readBook(period);
    await shareWorkbook(`${t('cash.title')} ${period.from} ${period.to}`, [
      { name: t('cash.title'), rows: [[company.name], ...summaryRows(flow, period, t)] },
      { name: t('cash.entries.title'), rows: bookRows(entries, flow.summary.opening, t, format) },
    ]);
  };
}
