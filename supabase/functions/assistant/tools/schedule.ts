import { z } from 'zod';
import { dayAfter } from '../../_shared/domain/time.ts';
import { named, period, person } from './arguments.ts';
import { MOST_ROWS, tableOf } from './tables.ts';
import { defineTool } from './tool.ts';
import { countText, datesText } from './wording.ts';

const planned = z.object({
  count: z.number(),
  people: z.number(),
  items: z.array(
    z.object({
      name: z.string(),
      day: z.string(),
      project: z.string(),
      startsAt: z.number(),
      endsAt: z.number(),
    }),
  ),
});

export const schedule = defineTool({
  title: { en: 'Schedule', id: 'Jadwal' },
  about: 'Who is scheduled to work where and when. The coming seven days unless a period is given.',
  takes: {
    period: period('ahead', (today) => ({ from: today, to: dayAfter(today, 6) })),
    person: person('schedule', 'attendance'),
    project: named('project'),
  },
  async run(args, caller) {
    const { t, read, may } = caller;
    const { from, to } = args.period;
    const { count, people, items } = await read(
      'assistant_schedule',
      {
        p_from: from,
        p_to: to,
        p_limit: MOST_ROWS,
        p_member: args.person?.id,
        p_project: args.project?.id,
      },
      planned,
    );
    const shifts = countText(count, 'shift', caller);
    return {
      scope: [
        t('Schedule', 'Jadwal'),
        args.person?.name,
        args.project?.name,
        datesText(args.period, caller),
      ],
      text:
        count === 0
          ? t('Nothing is scheduled.', 'Tidak ada jadwal.')
          : `${args.person ? shifts : `${shifts}, ${countText(people, 'person', caller)}`}.`,
      tables: tableOf(
        items,
        [
          !args.person && [t('Name', 'Nama'), 'text', (it) => it.name],
          from !== to && [t('Date', 'Tanggal'), 'day', (it) => it.day],
          [t('Project', 'Proyek'), 'text', (it) => it.project],
          [t('Start', 'Mulai'), 'time', (it) => it.startsAt],
          [t('End', 'Selesai'), 'time', (it) => it.endsAt],
        ],
        { count },
      ),
      link: may('schedule') ? { label: t('Schedule', 'Jadwal'), path: '/schedule' } : undefined,
    };
  },
});
