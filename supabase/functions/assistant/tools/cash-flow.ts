import { z } from 'zod';
import { rupiahText } from '../../_shared/domain/amounts.ts';
import { CASH_NAMES } from '../../_shared/domain/cash-categories.ts';
import { Constants } from '../../_shared/domain/database.types.ts';
import { monthOf } from '../../_shared/domain/time.ts';
import type { Caller } from '../caller.ts';
import { named, oneOf, period } from './arguments.ts';
import { sumOf, tableOf } from './tables.ts';
import { defineTool } from './tool.ts';
import { datesText, joinLines } from './wording.ts';

const { cash_category, cash_direction } = Constants.public.Enums;

const sum = z.object({ direction: z.enum(cash_direction), amount: z.number() });

const report = z.object({
  summary: z.object({ closing: z.number() }),
  categories: z.array(sum.extend({ category: z.enum(cash_category) })),
  projects: z.array(sum.extend({ id: z.string().nullable(), name: z.string().nullable() })),
});

type Line = z.output<typeof sum> & { key: string | null; label: string };

const flow = (lines: Line[], direction: Line['direction']) =>
  sumOf(lines, (line) => (line.direction === direction ? line.amount : 0));

function breakdown(lines: Line[], heading: string, { t }: Caller) {
  const groups = [...new Set(lines.map(({ key }) => key))].map((key) =>
    lines.filter((line) => line.key === key),
  );
  return tableOf(groups, [
    [heading, 'text', ([first]) => first!.label],
    [t('In', 'Masuk'), 'rupiah', (group) => flow(group, 'in') || null, 'sum'],
    [t('Out', 'Keluar'), 'rupiah', (group) => flow(group, 'out') || null, 'sum'],
  ]);
}

export const cashFlow = defineTool({
  title: { en: 'Cash flow', id: 'Arus kas' },
  about:
    "The company's cash: all that came in and went out, and the balance. This month unless a period is given.",
  needs: ['finance'],
  takes: {
    period: period('back', (today) => monthOf(today)),
    project: named('project'),
    show: oneOf('Break it down by project instead of by category.', ['project']),
  },
  async run({ period: dates, project, show }, caller) {
    const { t, read, today, language } = caller;
    const { summary, categories, projects } = await read(
      'cash_flow',
      { p_from: dates.from, p_to: dates.to },
      report,
    );
    const lines: Line[] =
      project || show
        ? projects
            .filter(({ id }) => !project || id === project.id)
            .map((it) => ({ ...it, key: it.id, label: it.name ?? t('No project', 'Tanpa proyek') }))
        : categories.map((it) => ({
            ...it,
            key: it.category,
            label: CASH_NAMES[it.category][language],
          }));
    const [came, went] = [flow(lines, 'in'), flow(lines, 'out')];
    const [inflow, outflow, net] = [came, went, came - went].map(rupiahText);

    return {
      scope: [t('Cash flow', 'Arus kas'), project?.name, datesText(dates, caller)],
      text: joinLines(
        `${t('In', 'Masuk')}: ${inflow}.`,
        `${t('Out', 'Keluar')}: ${outflow}.`,
        `${t('Net', 'Bersih')}: ${net}.`,
        !project &&
          `${dates.to < today ? t('Closing balance', 'Saldo akhir') : t('Balance now', 'Saldo sekarang')}: ${rupiahText(summary.closing)}.`,
      ),
      tables: project
        ? []
        : breakdown(lines, show ? t('Project', 'Proyek') : t('Category', 'Kategori'), caller),
      link: { label: t('Cash flow', 'Arus kas'), path: `/cash?from=${dates.from}&to=${dates.to}` },
    };
  },
});
