import { type CellObject, SSF } from '@e965/xlsx';
import { DAY, type Day, dayAfter, SECOND } from '../../../_shared/domain/time.ts';
import { currencyIn, figureOf } from '../figures.ts';
import { type Cell, textCell } from '../sheet.ts';

/** A spreadsheet keeps 15 digits. Any beyond those are the noise of its arithmetic. */
const SIGNIFICANT = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumSignificantDigits: 15,
});
const FOUR_PLACES = new Intl.NumberFormat('en', { useGrouping: false, maximumFractionDigits: 4 });

const LAST_SERIAL = 73_000;
const SECONDS_A_DAY = DAY / SECOND;

const ERRORS: Record<number, string> = {
  7: '#DIV/0!',
  15: '#VALUE!',
  23: '#REF!',
  29: '#NAME?',
  36: '#NUM!',
};

function describeFormat(format: string) {
  const [positive = ''] = format.split(';');
  const marks = positive.replace(/"[^"]*"|\\.|_.|\[(?![hms]+\])[^\]]*\]/gi, '');
  const isDate = !marks.includes('#') && SSF.is_date(positive);
  const isDay = isDate && /d/i.test(marks);
  return {
    isDay,
    // A time, a month, a percentage and a code padded with zeros mean what they show.
    isText: isDate ? !isDay : /%|^00[-0 ]*$/.test(marks),
    shownWhole: /0/.test(marks) && !/[.e]/i.test(marks),
    currency: currencyIn(positive.replace(/\[\$|\\|_./g, '')),
  };
}

function dayCell(serial: number, dayZero: Day): Cell {
  const seconds = Math.round(serial * SECONDS_A_DAY);
  const day = dayAfter(dayZero, Math.floor(seconds / SECONDS_A_DAY));
  const time = seconds % SECONDS_A_DAY ? ` ${SSF.format('hh:mm', serial)}` : '';
  return { kind: 'day', text: day + time, day, stored: true };
}

/** Such as SUM(F2:F9), SUBTOTAL(9,F2:F9) or F9+F17 in column F, and no running count or balance. */
function addsUp(formula: string, letter: string) {
  const own = formula.replace(/[$\s]/g, '').replace(new RegExp(`\\b${letter}\\d+`, 'g'), '@');
  return /^\+?(SUM\(@([,:+]@)+\)|SUBTOTAL\(\d+,(@:@|\w*\[.+\])\)|@(\+@)+)$/i.test(own);
}

/** Reads the cells of one workbook. `calculated` is whether its formulas have their results. */
export function cellReader(dayZero: Day, calculated: boolean) {
  const formats = new Map<string, ReturnType<typeof describeFormat>>();

  function numberCell(value: number, pattern: string): Cell | undefined {
    const format = formats.get(pattern) ?? describeFormat(pattern);
    formats.set(pattern, format);
    if (format.isDay && value >= 1 && value < LAST_SERIAL) return dayCell(value, dayZero);
    if (format.isText) {
      return textCell(SSF.format(pattern, value, { date1904: dayZero.startsWith('1904') }));
    }
    const isShort = Number.isInteger(value) && Math.abs(value) < 1e15;
    const text = isShort ? String(value) : SIGNIFICANT.format(value);
    const figure = figureOf(isShort ? text : FOUR_PLACES.format(Number(text)));
    const { currency, shownWhole } = format;
    return { kind: 'figure', text, figure, stored: true, currency, shownWhole };
  }

  function valueCell({ t, v, z, f }: CellObject): Cell | undefined {
    if (f && !calculated) return { kind: 'unsaved', text: '' };
    if (t === 'e') return textCell(ERRORS[Number(v)] ?? '#N/A');
    if (typeof v === 'number' && Number.isFinite(v)) return numberCell(v, String(z ?? ''));
    return textCell(String(v ?? ''));
  }

  return (source: CellObject, letter: string): Cell | undefined => {
    const cell = valueCell(source);
    return cell && source.f && addsUp(source.f, letter) ? { ...cell, addsUp: true } : cell;
  };
}
