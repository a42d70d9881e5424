import { z } from 'zod';
import { rupiahText } from '../../_shared/domain/amounts.ts';
import type { Named } from '../../_shared/domain/assistant/draft.ts';
import {
  projectCard,
  projectCost,
  type ProjectStatus,
  projectStatus,
} from '../../_shared/domain/projects.ts';
import { Refusal } from '../../_shared/domain/refusal.ts';
import type { Caller } from '../caller.ts';
import { named, oneOf } from './arguments.ts';
import { status, tableOf } from './tables.ts';
import { type Answer, defineTool } from './tool.ts';
import { countText, sentences } from './wording.ts';

const STATUSES = {
  planned: status('Planned', 'Rencana'),
  active: status('Active', 'Berjalan', 'good'),
  done: status('Done', 'Selesai'),
};

const PARTS = {
  materials: { en: 'Materials', id: 'Material' },
  expenses: { en: 'Expenses', id: 'Pengeluaran' },
  labour: { en: 'Labour', id: 'Upah' },
};

const card = projectCard.extend({ cost: projectCost.nullable() });

type Card = z.output<typeof card>;

export async function readProjects(
  {
    project,
    status: only,
    withCost = false,
  }: { project?: Named; status?: ProjectStatus; withCost?: boolean },
  { read }: Caller,
) {
  const args = { p_project: project?.id, p_status: only, p_with_cost: withCost };
  const cards = await read('assistant_projects', args, z.array(card));
  if (project && cards.length === 0) throw new Refusal('not_on_project');
  return cards;
}

const costLabel = ({ parts }: z.output<typeof projectCost>, { t }: Caller) =>
  parts.some(({ part }) => part === 'labour')
    ? t('Cost to date', 'Biaya sejauh ini')
    : t('Cost to date, excluding labour', 'Biaya sejauh ini, di luar upah');

const budgetLeft = ({ cost: it }: Card) => (it?.budget ? it.budget - it.total : null);

function oneProject(project: Card, caller: Caller): Answer {
  const { t, language } = caller;
  const { percent, tasks, done, overdue } = project.progress;
  const left = budgetLeft(project);
  return {
    scope: [project.name, project.client, STATUSES[project.status][language]],
    text: sentences(
      t(
        `Progress: ${percent}%, with ${done} of ${countText(tasks, 'task', caller)} done.`,
        `Progres: ${percent}%, ${done} dari ${tasks} tugas selesai.`,
      ),
      overdue > 0 && t(`Overdue: ${overdue}.`, `Lewat tenggat: ${overdue}.`),
      project.cost && `${costLabel(project.cost, caller)}: ${rupiahText(project.cost.total)}.`,
      project.cost &&
        left !== null &&
        `${t('Budget', 'Anggaran')}: ${rupiahText(project.cost.budget)},`,
      left !== null &&
        (left < 0
          ? t(`over by ${rupiahText(-left)}.`, `terlampaui ${rupiahText(-left)}.`)
          : t(`${rupiahText(left)} left.`, `sisa ${rupiahText(left)}.`)),
    ),
    tables: tableOf(project.cost?.parts ?? [], [
      [t('Cost', 'Biaya'), 'text', (it) => PARTS[it.part][language]],
      [t('Amount', 'Jumlah'), 'rupiah', (it) => it.amount, 'sum'],
    ]),
  };
}

async function teamOf({ id, name }: Named, caller: Caller): Promise<Answer> {
  const shape = z.object({ team: z.array(z.object({ name: z.string() })) });
  const { team } = await caller.read('project_detail', { p_project: id, p_most: 0 }, shape);
  return {
    scope: [caller.t('Team', 'Tim'), name],
    text: `${countText(team.length, 'person', caller)}.`,
    tables: tableOf(team, [[caller.t('Name', 'Nama'), 'text', (it) => it.name]]),
  };
}

export const projects = defineTool({
  title: { en: 'Projects', id: 'Proyek' },
  about: 'Progress, cost to date and budget, of one project or of all that are not finished.',
  needs: ['projects', 'projectsManage'],
  takes: {
    project: named('project'),
    show: oneOf('What is asked for, if not progress.', ['cost', 'team']),
    status: oneOf('Only these.', projectStatus.options),
  },
  async run(args, caller) {
    const { t, may, note, language } = caller;
    const { project, show } = args;
    if (show === 'cost' && !may('projectsManage')) {
      note(
        t(
          'You do not have access to costs and budgets.',
          'Anda tidak punya akses ke biaya dan anggaran.',
        ),
      );
    }
    const cards = await readProjects({ ...args, withCost: show === 'cost' || !!project }, caller);
    if (project) {
      const answer =
        show === 'team' ? await teamOf(project, caller) : oneProject(cards[0]!, caller);
      return {
        ...answer,
        link: { label: t('Open the project', 'Buka proyek'), path: `/projects/${project.id}` },
      };
    }

    const anyCost = cards[0]?.cost ?? undefined;
    const late = cards.some((it) => it.progress.overdue > 0);
    if (anyCost) cards.sort((a, b) => (b.cost?.total ?? 0) - (a.cost?.total ?? 0));
    return {
      scope: [
        t('Projects', 'Proyek'),
        args.status
          ? STATUSES[args.status][language].toLowerCase()
          : t('not finished', 'belum selesai'),
      ],
      text:
        cards.length === 0
          ? t('None.', 'Tidak ada.')
          : `${countText(cards.length, 'project', caller)}.`,
      tables: tableOf(
        cards,
        [
          [t('Project', 'Proyek'), 'text', (it) => it.name],
          [t('Progress', 'Progres'), 'percent', (it) => it.progress.percent],
          !anyCost &&
            late && [t('Overdue tasks', 'Tugas terlambat'), 'count', (it) => it.progress.overdue],
          !anyCost && ['Status', 'status', (it) => STATUSES[it.status][language]],
          anyCost && [t('Cost', 'Biaya'), 'rupiah', (it) => it.cost?.total ?? null, 'sum'],
          anyCost && [t('Budget', 'Anggaran'), 'rupiah', (it) => it.cost?.budget || null, 'sum'],
          anyCost && [t('Left', 'Sisa'), 'rupiah', budgetLeft],
        ],
        {
          title: anyCost && costLabel(anyCost, caller),
          row: (it) => ({ tone: STATUSES[it.status].tone, link: `/projects/${it.id}` }),
        },
      ),
    };
  },
});
