import { addMonths } from 'date-fns/addMonths';
import { day as validDay } from '../../_shared/domain/fields.ts';
import {
  calendarDate,
  type Day,
  dayAfter,
  monthOf,
  type Period,
  weekOf,
} from '../../_shared/domain/time.ts';
import { MONTHS, WEEKDAYS } from './vocabulary/calendar.ts';

export interface Viewpoint {
  today: Day;
  /** Where to look for "Monday" or "3 days": reports look back, and deadlines ahead. */
  looks: 'back' | 'ahead';
}

const MONTHS_IN: Record<string, number> = { month: 1, quarter: 3, year: 12 };

const single = (day: Day) => (validDay.safeParse(day).success ? { from: day, to: day } : null);
const twoDigits = (number: string | number) => String(parseInt(`${number}`)).padStart(2, '0');
const dayIn = (month: Period | null, date: string) =>
  month && single(month.from.slice(0, 8) + twoDigits(date));

/** The calendar's day, week, month, quarter or year, so many ahead of the one that holds `day`. */
function whole(unit: string, day: Day, ahead: number): Period | null {
  const months = MONTHS_IN[unit];
  if (!months) return unit === 'week' ? weekOf(day, ahead) : single(dayAfter(day, ahead));
  const first = ahead * months - (calendarDate(day).getMonth() % months);
  return { from: monthOf(day, first).from, to: monthOf(day, first + months - 1).to };
}

function rolling(unit: string, count: number, { today, looks }: Viewpoint) {
  const steps = looks === 'back' ? -count : count;
  const months = MONTHS_IN[unit];
  const far = months
    ? addMonths(calendarDate(today), steps * months)
        .toISOString()
        .slice(0, 10)
    : dayAfter(today, unit === 'week' ? steps * 7 : steps);
  return looks === 'back' ? { from: dayAfter(far, 1), to: today } : { from: today, to: far };
}

function namedMonth(name: string, when: string | undefined, { today, looks }: Viewpoint) {
  const index = Object.keys(MONTHS).indexOf(name);
  const ahead = (index - calendarDate(today).getMonth() + 12) % 12;
  if (/^(last|ago|yesterday)$/.test(when ?? '')) return monthOf(today, ahead - 12);
  // Even a deadline may lie a few months back.
  return monthOf(today, ahead > (looks === 'back' ? 0 : 8) ? ahead - 12 : ahead);
}

const weekdayIn = (week: Period | null, name: string) =>
  week && single(dayAfter(week.from, Object.keys(WEEKDAYS).indexOf(name)));

/** The closest day on one side of today, among those of the week or month so many ahead. */
function closest(dayOf: (ahead: number) => Period | null, { today, looks }: Viewpoint) {
  const [step, isOnSide] =
    looks === 'back' ? [-1, (day: Day) => day <= today] : [1, (day: Day) => day >= today];
  return [0, step, 2 * step].map(dayOf).find((day) => day && isOnSide(day.from)) ?? null;
}

const weekday = (name: string, view: Viewpoint) =>
  closest((ahead) => weekdayIn(weekOf(view.today, ahead), name), view);

const UNIT = '(day|week|month|quarter|year)';
const MONTH = `(?:month )?(${Object.keys(MONTHS).join('|')})`;
const WEEKDAY = `(?:day )?(${Object.keys(WEEKDAYS).join('|')})`;
const COUNT = String.raw`([1-9]\d{0,2})`;
const DATE = String.raw`(\d\d?(?:st|nd|rd|th)?)`;
const SOME_YEAR = String.raw`((?:year )?20\d\d|(?:this|last|next) year|year (?:ini|ago|yesterday|depan))`;
const SOME_MONTH = String.raw`((?:this|last|next) month|month \w+|${MONTH}(?: .+)?)`;

type Read = (found: string[], view: Viewpoint) => Period | null | undefined;

/** A shape that is built on another period, which may not be one. */
const within = (text: string, view: Viewpoint, narrow: (outer: Period) => Period | null) => {
  const outer = periodShape(text, view);
  return outer && narrow(outer);
};

// prettier-ignore
const SHAPES: [string, Read][] = [
  ['today night|last night|yesterday', (_, { today }) => whole('day', today, -1)],
  ['today|this (?:daytime|night)|(?:daytime|night) (?:ini|today)', (_, { today }) => single(today)],
  ['tomorrow', (_, { today }) => whole('day', today, 1)],
  ['yesterday lusa|day before yesterday', (_, { today }) => whole('day', today, -2)],
  ['(?:tomorrow )?lusa|day after tomorrow', (_, { today }) => whole('day', today, 2)],
  ['(.+) (?:daytime|night)', ([day], view) => periodShape(day!, view)],

  [`this ${UNIT}|(?:1 )?${UNIT} (?:ini|now|to date)`, ([unit], { today }) => whole(unit!, today, 0)],
  [`last ${UNIT}|${UNIT} (?:ago|yesterday)`, ([unit], { today }) => whole(unit!, today, -1)],
  [`next ${UNIT}|${UNIT} (?:depan|tomorrow)`, ([unit], { today }) => whole(unit!, today, 1)],
  [`${UNIT} before last`, ([unit], { today }) => whole(unit!, today, -2)],
  [`${COUNT} ${UNIT} ago`, ([count, unit], { today }) => whole(unit!, today, -Number(count))],

  [`(?:this )?past ${UNIT}|${UNIT} terakhir`, ([unit], { today }) => rolling(unit!, 1, { today, looks: 'back' })],
  [`(?:last|past) ${COUNT} ${UNIT}|${COUNT} ${UNIT} (?:terakhir ini|terakhir|ini|yesterday)`,
    ([count, unit], { today }) => rolling(unit!, Number(count), { today, looks: 'back' })],
  [`next ${COUNT} ${UNIT}|${COUNT} ${UNIT} (?:depan|lagi|(?:between|since) now)`,
    ([count, unit], { today }) => rolling(unit!, Number(count), { today, looks: 'ahead' })],
  [`(?!1 day)${COUNT} ${UNIT}`, ([count, unit], view) => rolling(unit!, Number(count), view)],

  [WEEKDAY, ([name], view) => weekday(name!, view)],
  [`this ${WEEKDAY}|${WEEKDAY} ini`, ([name], { today }) => weekdayIn(weekOf(today), name!)],
  [`last ${WEEKDAY}|${WEEKDAY} (?:ago|yesterday)`,
    ([name], { today }) => weekday(name!, { today: dayAfter(today, -1), looks: 'back' })],
  [`next ${WEEKDAY}|${WEEKDAY} depan`, ([name], { today }) => weekdayIn(weekOf(today, 1), name!)],
  [`${WEEKDAY} tomorrow|tomorrow ${WEEKDAY}`,
    ([name], { today }) => weekday(name!, { today: dayAfter(today, 1), looks: 'ahead' })],
  [String.raw`${WEEKDAY} (\w+ week|week \w+)`, ([name, week], view) => within(week!, view, (days) => weekdayIn(days, name!))],
  ['(?:(this|last|next) )?(?:weekend|end week)(?: (ini|ago|yesterday|depan))?', ([when], view) =>
    within(/ini|ago|yesterday|depan/.test(when ?? '') ? `sat ${when}` : `${when ?? ''} sat`.trim(), view,
      ({ from }) => ({ from, to: dayAfter(from, 1) }))],

  [String.raw`(?:year )?(20\d\d)`, ([year], { today }) =>
    // Further off, it is more likely what parking cost.
    Math.abs(Number(year) - parseInt(today)) > 15 ? undefined : whole('year', `${year}-01-01`, 0)],
  [`(?:quarter ([1-4])(?:st|nd|rd|th)?|([1-4])(?:st|nd|rd|th) quarter)(?: ${SOME_YEAR})?`, ([number, year], view) =>
    within(`${Object.keys(MONTHS)[Number(number) * 3 - 3]} ${year ?? ''}`.trim(), view, ({ from }) => whole('quarter', from, 0))],
  [`(?:this )?${MONTH}(?: (ini|ago|yesterday))?`, ([name, when], view) => namedMonth(name!, when, view)],
  [`last ${MONTH}`, ([name], view) => namedMonth(name!, 'last', view)],
  [`${MONTH} ${SOME_YEAR}`, ([name, year], view) =>
    within(year!, view, ({ from }) => monthOf(from, Object.keys(MONTHS).indexOf(name!)))],
  ['month (0?[1-9]|1[0-2])( .+)?', ([number, rest = ''], view) => periodShape(Object.keys(MONTHS)[Number(number) - 1] + rest, view)],
  [String.raw`(?:week ([1-4])\w*|([1-4])\w\w week) ${SOME_MONTH}`, ([number, month], view) =>
    within(month!, view, ({ from }) => ({ from: dayAfter(from, Number(number) * 7 - 7), to: dayAfter(from, Number(number) * 7 - 1) }))],
  ['(start|end) (.+)', ([edge, outer], view) =>
    within(outer!.replace(new RegExp(`^${UNIT}$`), 'this $1'), view, ({ from, to }) => single(edge === 'start' ? from : to))],

  [String.raw`(?:date )?(\d{4}-\d\d-\d\d)`, ([day]) => single(day!)],
  [String.raw`(?:date )?(\d\d?)[-/](\d\d?)(?:[-/](?:20)?(\d\d))?`, ([date, month, year], view) =>
    periodShape(`date ${date} month ${month}${year ? ` 20${year}` : ''}`, view) ?? null],
  [`(?:date )?${DATE} ${MONTH}(?: ini| ago| yesterday)?`, ([date, name], view) => dayIn(namedMonth(name!, undefined, view), date!)],
  [`(?:date )?${DATE} (${MONTH} ${SOME_YEAR})`, ([date, month], view) => within(month!, view, (days) => dayIn(days, date!))],
  [`${MONTH} ${DATE}( ${SOME_YEAR})?`, ([name, date, year = ''], view) => periodShape(`${date} ${name}${year}`, view)],
  [String.raw`(?:date (\d\d?)|(\d\d?)(?:st|nd|rd|th))(?: ${SOME_MONTH}| yesterday| ago)?`, ([date, month], view) =>
    month ? within(month, view, (days) => dayIn(days, date!)) : closest((ahead) => dayIn(monthOf(view.today, ahead), date!), view)],
  [String.raw`${WEEKDAY} ((?:date )?\d.*)`, ([, date], view) => /^\d+ (?:day|week|month|year)/.test(date!) ? undefined : periodShape(date!, view)],
];

const COMPILED = SHAPES.map(([pattern, read]) => [new RegExp(`^(?:${pattern})$`), read] as const);

/** Reads calendar terms. Undefined if they are no period, and null if it is one that cannot be. */
export function periodShape(terms: string, view: Viewpoint): Period | null | undefined {
  for (const [pattern, read] of COMPILED) {
    const found = pattern.exec(terms)?.slice(1).filter(Boolean);
    const period = found && read(found, view);
    if (period !== undefined) return period;
  }
}
