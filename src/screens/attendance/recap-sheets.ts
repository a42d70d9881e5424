import type { Sheet } from '@/device/workbook';
import type { PersonMonth } from '@/hooks/attendance';
import type { Translate } from '@/locales';
import { type Day, HOUR } from '@domain/time';
import { COUNTED, MARKED, markOf } from './status';

const hours = (ms: number) => Math.round((ms / HOUR) * 100) / 100;

export const legendOf = (t: Translate) =>
  MARKED.map((mark) =>
    `${t(`attendance.marks.${mark}`)} = ${t(`attendance.status.${mark}`)}`.replaceAll(
      ' ',
      '\u00a0',
    ),
  ).join(' · ');

/** A grid of people and days with their totals, and the same days one to a row. */
export function recapSheets(
  people: PersonMonth[],
  days: Day[],
  title: string,
  t: Translate,
): Sheet[] {
  const timeHeadings = [t('attendance.hours'), t('attendance.recap.overtimeHours')];
  const grid = people.map((person) => [
    person.name,
    ...days.map((_, index) => {
      const mark = markOf(person.days.get(index + 1)?.status);
      return mark ? t(`attendance.marks.${mark}`) : null;
    }),
    ...COUNTED.map((status) => person[status]),
    hours(person.worked),
    hours(person.overtime),
    person.needsReview ? t('attendance.needsReview') : null,
  ]);
  const lines = people.flatMap((person) =>
    days.flatMap((day, index) => {
      const entry = person.days.get(index + 1);
      return entry?.hours
        ? [
            [
              person.name,
              { day },
              t(`attendance.status.${entry.status}`),
              hours(entry.hours.worked),
              hours(entry.hours.overtime),
            ],
          ]
        : [];
    }),
  );

  return [
    {
      name: t('attendance.recap.title'),
      rows: [
        [title],
        [legendOf(t)],
        [
          t('attendance.recap.name'),
          ...days.map((_, index) => index + 1),
          ...COUNTED.map((status) => t(`attendance.status.${status}`)),
          ...timeHeadings,
        ],
        ...grid,
      ],
    },
    {
      name: t('attendance.recap.byDay'),
      rows: [
        [
          t('attendance.recap.name'),
          t('shifts.edit.day'),
          t('attendance.recap.status'),
          ...timeHeadings,
        ],
        ...lines,
      ],
    },
  ];
}
