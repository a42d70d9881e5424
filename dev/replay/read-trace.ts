import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { Fix } from '@domain/tracking/fix';

const COLUMNS = ['timestamp_ms', 'lat', 'lng', 'accuracy_m'];
const HEADER = /^.*timestamp[_ ]ms.*$/im;

/** Reads a CSV of fixes in the order that a phone delivered them. */
export function readTrace(file: string): Fix[] {
  const text = new TextDecoder().decode(readFileSync(file));
  const header = HEADER.exec(text);
  if (!header) throw new Error(`${file} needs a header, in UTF-8: ${COLUMNS.join(',')}`);

  const [names = [], ...rows] = parse(text.slice(header.index), {
    delimiter: /[;\t|]/.exec(header[0])?.[0] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  const headings = names.map((name) => name.toLowerCase().replace(' ', '_'));

  const fixes = rows.map((row, index) => {
    const [at, lat, lng, acc] = COLUMNS.map((column) => {
      const cell = row[headings.indexOf(column)] ?? '';
      if (cell === '' && column === 'accuracy_m') return null;
      // A timestamp with an exponent has been rounded by a spreadsheet.
      if (
        !(column === 'timestamp_ms' ? /^\d+([.,]\d+)?$/ : /^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?$/i).test(
          cell,
        )
      ) {
        throw new Error(`Row ${index + 1}: ${column} is "${cell}", which is not a plain number.`);
      }
      return Number(cell.replace(',', '.'));
    }) as [number, number, number, number | null];
    return { at, lat, lng, acc };
  });
  if (fixes.some(({ at }) => at > 1e9) && fixes.every(({ at }) => at < 1e10)) {
    throw new Error('timestamp_ms holds seconds. Multiply it by 1000.');
  }
  return fixes;
}
