import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { calendarDate, type Day, type Period } from './time.ts';

const LOCALES = { en: enUS, id };

/** Such as "7–9 Jan 2027". */
export function periodText({ from, to }: Period, language: keyof typeof LOCALES) {
  const write = (day: Day, pattern: string) =>
    format(calendarDate(day), pattern, { locale: LOCALES[language] });
  const end = write(to, 'd MMM yyyy');
  if (from === to) return end;
  return `${write(from, from.slice(0, 7) === to.slice(0, 7) ? 'd' : 'd MMM')}–${end}`;
}
