import { z } from 'zod';
import type { Day } from '../../_shared/domain/time.ts';

const MONTHS = [
  'jan(?:uar[iy])?',
  '[fp]eb(?:ruar[iy])?',
  'mar(?:et|ch)?|mrt',
  'apr(?:il)?',
  'mei|may',
  'jun[ie]?',
  'jul[iy]?',
  'agu(?:s|st|stus)?|ag[st]t?|aug(?:ust)?',
  'sep(?:t|tember)?',
  'o[kc]t(?:ober)?',
  'no[vp](?:ember)?',
  'de[sc](?:ember)?',
];

const MONTH_NAMES = MONTHS.map((names) => new RegExp(`^(${names})$`, 'i'));

const WEEKDAY = String.raw`(?:(?:sen|sel|rab|kam|jum|sab|min|mon|tue|wed|thu|fri|sat|sun)[a-z']*[.,]? )?`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const NAME = String.raw`(?<name>${MONTHS.join('|')})\.?`;
const YEAR = String.raw`'?(?<year>\d{4}|\d\d)`;
const MARK = ' ?[-/.–] ?';

const SHAPES = [
  String.raw`(?<year>\d{4})${MARK}(?<month>\d\d?)${MARK}${DAY}`,
  String.raw`(?<first>\d\d?)${MARK}(?<second>\d\d?)${MARK}${YEAR}`,
  `${DAY}(?:${MARK}| of | )?${NAME}(?:${MARK}|,? )?${YEAR}`,
  `${NAME}[- ]${DAY}(?:, ?|[- ])${YEAR}`,
].map((shape) => new RegExp(String.raw`^${WEEKDAY}${shape}(?![-/.]?\d)`, 'i'));

const TIME_OF_DAY =
  /^(,? (pukul |at )?|T)\d\d?[:.]\d\d([:.][\d.]+)? ?([ap]m|wib|wita?|utc|z|[+-][\d:]+)?$/i;

const realDay = z.iso.date().regex(/^(19|20)/);

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date that a text starts with, and what follows it. */
export function leadingDay(text: string, order: DateOrder = 'dayFirst') {
  for (const shape of SHAPES) {
    const match = shape.exec(text);
    if (!match?.groups) continue;
    const { first, second, name, year = '' } = match.groups;
    const [numberedDay, numberedMonth] = order === 'dayFirst' ? [first, second] : [second, first];
    const { day = numberedDay, month = numberedMonth } = match.groups;
    const parts = [name ? MONTH_NAMES.findIndex((names) => names.test(name)) + 1 : month, day];
    const century = Number(year) < 70 ? '20' : '19';
    const iso = [year.padStart(4, century), ...parts.map((part) => `${part}`.padStart(2, '0'))];
    const { data } = realDay.safeParse(iso.join('-'));
    return data ? { day: data, rest: text.slice(match[0].length) } : undefined;
  }
}

/** A text that is a date and no more, but for a weekday or a time of day. */
export function readDay(text: string, order?: DateOrder): Day | undefined {
  const found = leadingDay(text, order);
  return found && (!found.rest || TIME_OF_DAY.test(found.rest)) ? found.day : undefined;
}

/** Day first, unless some of a file's dates only exist month first and none only day first. */
export function orderOf(texts: string[]): DateOrder {
  const onlyAs = (order: DateOrder, other: DateOrder) =>
    texts.some((text) => !leadingDay(text, other) && leadingDay(text, order));
  return onlyAs('monthFirst', 'dayFirst') && !onlyAs('dayFirst', 'monthFirst')
    ? 'monthFirst'
    : 'dayFirst';
}
