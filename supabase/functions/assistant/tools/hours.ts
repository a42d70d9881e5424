import { monthOf, SECOND } from '../../_shared/domain/time.ts';
import { named, oneOf, period, person } from './arguments.ts';
import { sumOf, tableOf } from './tables.ts';
import { attendanceLink, dayLink, readTallies } from './tallies.ts';
import { defineTool } from './tool.ts';
import { datesText, durationText, joinLines } from './wording.ts';

export const hours = defineTool({
  title: { en: 'Hours and overtime', id: 'Jam kerja dan lembur' },
  about: 'Hours worked and overtime. This month unless a period is given.',
  takes: {
    period: period('back', (today) => monthOf(today)),
    person: person('attendance'),
    project: named('project'),
    show: oneOf('Only those with overtime.', ['overtime']),
  },
  async run(args, caller) {
    const { t } = caller;
    const all = await readTallies(args, caller);
    const measure = args.show ? 'overtimeSeconds' : 'workedSeconds';
    const rows = all.filter((it) => it[measure] > 0);
    if (!args.person) rows.sort((a, b) => b[measure] - a[measure]);
    const total = (of: typeof measure) =>
      durationText(
        sumOf(all, (it) => it[of]),
        caller,
      );

    return {
      scope: [
        args.show ? t('Overtime', 'Lembur') : t('Hours', 'Jam kerja'),
        args.person?.name ?? t('everybody', 'semua anggota'),
        args.project?.name,
        datesText(args.period, caller),
      ],
      text: joinLines(
        !args.show && `${t('Worked', 'Total')}: ${total('workedSeconds')}.`,
        `${t('Overtime', 'Lembur')}: ${total('overtimeSeconds')}.`,
        args.project &&
          t(
            'Overtime is of the whole day, on any project.',
            'Lembur dihitung per hari, dari semua proyek.',
          ),
        all.some((it) => it.working) &&
          t(
            'A running shift counts once it is closed.',
            'Shift yang masih berjalan belum dihitung.',
          ),
        all.some((it) => it.needsReview) &&
          t(
            'Overtime of an auto-closed shift waits for review.',
            'Lembur dari shift yang ditutup otomatis menunggu ditinjau.',
          ),
      ),
      tables: tableOf(
        rows,
        [
          args.person
            ? [t('Date', 'Tanggal'), 'day', (it) => it.day]
            : [t('Name', 'Nama'), 'text', (it) => it.name],
          !args.show && [
            t('Hours', 'Jam kerja'),
            'duration',
            (it) => it.workedSeconds * SECOND,
            'sum',
          ],
          [t('Overtime', 'Lembur'), 'duration', (it) => it.overtimeSeconds * SECOND, 'sum'],
        ],
        { row: (it) => ({ link: dayLink(it, caller) }) },
      ),
      link: attendanceLink(args.period, caller),
    };
  },
});
