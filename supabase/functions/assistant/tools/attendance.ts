import { LEAVE_NAMES } from '../../_shared/domain/leave.ts';
import { SECOND } from '../../_shared/domain/time.ts';
import type { Caller } from '../caller.ts';
import { justToday, named, oneOf, period, person } from './arguments.ts';
import { status, sumOf, tableOf } from './tables.ts';
import { attendanceLink, dayLink, readTallies, type Tally } from './tallies.ts';
import { defineTool } from './tool.ts';
import { countText, datesText } from './wording.ts';

const STATUSES = {
  onShift: status('On shift', 'Bekerja', 'good'),
  present: status('Present', 'Hadir', 'good'),
  late: status('Late', 'Terlambat', 'warning'),
  leave: status('On leave', 'Izin'),
  absent: status('Absent', 'Tidak hadir', 'bad'),
  notInYet: status('Not in yet', 'Belum masuk'),
  off: status('Not scheduled', 'Tanpa jadwal'),
};

/** What can be asked for, and on how many of a tally's days it holds. */
const GROUPS = {
  present: { ...STATUSES.present, days: (it: Tally) => it.present },
  working: { ...status('On shift now', 'Sedang bekerja'), days: (it: Tally) => it.working },
  wentHome: {
    ...status('Clocked out', 'Sudah pulang'),
    days: (it: Tally) => it.present - it.working,
  },
  late: { ...STATUSES.late, days: (it: Tally) => it.late },
  onTime: { ...status('On time', 'Tepat waktu'), days: (it: Tally) => it.present - it.late },
  absent: { ...STATUSES.absent, days: (it: Tally) => it.absent },
  leave: { ...status('On leave', 'Izin, sakit atau cuti'), days: (it: Tally) => it.leave },
  sick: { ...LEAVE_NAMES.sick, days: (it: Tally) => it.sick },
};

type Group = keyof typeof GROUPS;

const COUNTED = ['present', 'late', 'absent', 'leave'] as const;

function dayTable(days: Tally[], ofOne: boolean, caller: Caller) {
  const { t, language } = caller;
  const statusOf = (day: Tally) => STATUSES[day.late > 0 ? 'late' : day.status];
  return tableOf(
    days,
    [
      ofOne
        ? [t('Date', 'Tanggal'), 'day', (it) => it.day]
        : [t('Name', 'Nama'), 'text', (it) => it.name],
      [
        'Status',
        'status',
        (it) => (it.leave && it.leaveKind ? LEAVE_NAMES[it.leaveKind] : statusOf(it))[language],
      ],
      days.some((it) => it.inAt) && [t('In', 'Masuk'), 'time', (it) => it.inAt],
      days.some((it) => it.outAt) && [t('Out', 'Pulang'), 'time', (it) => it.outAt],
      days.some((it) => it.late) && [
        t('Late by', 'Telat'),
        'duration',
        (it) => it.lateSeconds * SECOND || null,
      ],
    ],
    { row: (it) => ({ tone: statusOf(it).tone, link: dayLink(it, caller) }) },
  );
}

const countTable = (people: Tally[], groups: readonly Group[], { t, language }: Caller) =>
  tableOf(
    people,
    [
      [t('Name', 'Nama'), 'text', (it) => it.name],
      ...groups.map((name): [string, 'count', (it: Tally) => number, 'sum'] => [
        (name === 'leave' ? STATUSES.leave : GROUPS[name])[language],
        'count',
        GROUPS[name].days,
        'sum',
      ]),
      groups[0] === 'late' && [
        t('Late by', 'Lama telat'),
        'duration',
        (it) => it.lateSeconds * SECOND,
        'sum',
      ],
    ],
    { title: t('Days', 'Jumlah hari') },
  );

export const attendance = defineTool({
  title: { en: 'Attendance', id: 'Kehadiran' },
  about:
    'Who is present, working now, late, absent or on leave, with clock-in times. Today unless a period is given.',
  takes: {
    period: period('back', justToday),
    person: person('attendance'),
    project: named('project'),
    status: oneOf('Only these.', Object.keys(GROUPS) as Group[]),
  },
  async run(args, caller) {
    const { t, language } = caller;
    const isOneDay = args.period.from === args.period.to;
    // "Was Budi late today?" is best answered by how his day stands.
    const name = args.person && isOneDay ? undefined : args.status;
    const group = name && GROUPS[name];

    const all = await readTallies(args, caller);
    const toCome = all.filter(
      (it) => it.day && it.status === 'notInYet' && (!name || name === 'absent'),
    );
    const matching = group
      ? all.filter(group.days).sort((a, b) => group.days(b) - group.days(a))
      : all;
    const rows = group ? [...matching, ...toCome] : all;

    const unit = isOneDay ? 'person' : 'day';
    const counts = (name ? [name] : COUNTED).map((each) => {
      const label = each === 'leave' ? STATUSES.leave : GROUPS[each];
      return `${label[language]}: ${countText(sumOf(all, GROUPS[each].days), unit, caller)}.`;
    });
    if (toCome.length > 0 && isOneDay)
      counts.push(`${STATUSES.notInYet[language]}: ${countText(toCome.length, unit, caller)}.`);

    const tables =
      args.person || isOneDay
        ? dayTable(rows, !!args.person, caller)
        : countTable(rows, name ? [name] : COUNTED, caller);
    const ownDay = `${tables[0]?.rows[0]?.cells[1] ?? t('No shift, schedule or leave', 'Tidak ada shift, jadwal atau izin')}.`;
    const isAhead = args.period.from > caller.today && name !== 'leave' && name !== 'sick';
    return {
      scope: [
        t('Attendance', 'Kehadiran'),
        args.person?.name,
        args.project?.name,
        datesText(args.period, caller),
      ],
      text: isAhead
        ? t(
            'That is still to come, so only approved leave is known.',
            'Harinya belum tiba, jadi baru izin yang disetujui yang tercatat.',
          )
        : args.person && isOneDay
          ? ownDay
          : counts.join('\n'),
      tables,
      link: attendanceLink(args.period, caller),
    };
  },
});
