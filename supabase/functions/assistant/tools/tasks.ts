import { z } from 'zod';
import { taskStatus } from '../../_shared/domain/projects.ts';
import { named, oneOf, period, person, text } from './arguments.ts';
import { readProjects } from './projects.ts';
import { usableSearch } from './search.ts';
import { MOST_ROWS, status, tableOf } from './tables.ts';
import { defineTool } from './tool.ts';
import { countText, datesText, sentences } from './wording.ts';

const STATUSES = {
  open: status('Open', 'Belum selesai'),
  todo: status('To do', 'Belum mulai'),
  inProgress: status('In progress', 'Dikerjakan', 'warning'),
  done: status('Done', 'Selesai', 'good'),
  overdue: status('Overdue', 'Lewat tenggat', 'bad'),
  due: status('Due', 'Tenggat'),
  unassigned: status('Unassigned', 'Belum ditugaskan'),
};

const page = z.object({
  count: z.number(),
  overdue: z.number(),
  items: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      dueDate: z.string().nullable(),
      status: taskStatus.or(z.literal('overdue')),
      assignee: z.string().nullable(),
      project: z.string(),
    }),
  ),
});

/** A project's people see all its tasks, but a worker who just says "tasks" means their own. */
const assignee: ReturnType<typeof person> = {
  ...person(),
  read: (typed, asking) =>
    person().read(typed || (asking.may('projectsManage') ? 'all' : 'me'), asking),
};

export const tasks = defineTool({
  title: { en: 'Tasks', id: 'Tugas' },
  about:
    'Tasks, the open ones unless a status is given. The period is of their due dates, or of when they were done.',
  needs: ['projects', 'projectsManage'],
  takes: {
    period: period('ahead'),
    person: assignee,
    project: named('project'),
    status: oneOf('Only these.', Object.keys(STATUSES) as (keyof typeof STATUSES)[]),
    search: text('Words of the title.'),
  },
  async run(args, caller) {
    const { t, read, today, language } = caller;
    const wanted = args.status ?? 'open';
    // "My tasks today" are all that are open, not only those that fall due.
    const isNow =
      args.period &&
      args.period.from <= today &&
      today <= args.period.to &&
      wanted !== 'due' &&
      wanted !== 'done';
    const dates = isNow ? undefined : args.period;
    const find = (p_search: string, p_status: string) =>
      read(
        'assistant_tasks',
        {
          p_status,
          p_search,
          p_limit: MOST_ROWS,
          p_member: args.person?.id,
          p_project: args.project?.id,
          p_from: dates?.from,
          p_to: dates?.to,
        },
        page,
      );

    const search = await usableSearch(
      args.search,
      async (words) => (await find(words, 'any')).count,
      caller,
    );
    const { count, overdue, items } = await find(search, args.status ?? (search ? 'any' : 'open'));
    // Refuses a project that is closed to the caller, whose list would only look empty.
    if (count === 0 && args.project) await readProjects({ project: args.project }, caller);

    return {
      scope: [
        t('Tasks', 'Tugas'),
        (args.status || !search) && STATUSES[wanted][language].toLowerCase(),
        search && `“${search}”`,
        args.person?.name,
        args.project?.name,
        dates &&
          sentences(
            wanted !== 'done' && wanted !== 'due' && t('due', 'tenggat'),
            datesText(dates, caller),
          ),
        isNow && t('as of now, whenever due', 'saat ini, semua tenggat'),
      ],
      text: sentences(
        count === 0 ? t('None.', 'Tidak ada.') : `${countText(count, 'task', caller)}.`,
        overdue > 0 && wanted !== 'overdue' && `${STATUSES.overdue[language]}: ${overdue}.`,
      ),
      tables: tableOf(
        items,
        [
          [t('Task', 'Tugas'), 'text', (it) => it.title],
          !args.project && [t('Project', 'Proyek'), 'text', (it) => it.project],
          !args.person && [t('Assignee', 'Pelaksana'), 'text', (it) => it.assignee],
          [t('Due', 'Tenggat'), 'day', (it) => it.dueDate],
          ['Status', 'status', (it) => STATUSES[it.status][language]],
        ],
        { count, row: (it) => ({ tone: STATUSES[it.status].tone, link: `/tasks/${it.id}` }) },
      ),
    };
  },
});
