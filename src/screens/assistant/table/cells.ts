import type { Format } from '@/locales/format';
import { grouped, rupiahText } from '@domain/amounts';
import type { Cell, ColumnType } from '@domain/assistant/table';
import { quantityText } from '@domain/stock';
import { z } from 'zod';

const NOTHING = '–';

export const isFigure = (type: ColumnType) => !['text', 'status', 'day'].includes(type);

/** A cell that is not what its column promised, as in an untidy sheet, is shown as it came. */
export function cellText(cell: Cell | undefined, type: ColumnType, format: Format, unit?: string) {
  if (cell === null || cell === undefined || cell === '') return NOTHING;
  if (typeof cell === 'string') {
    if (type === 'decimal' && Number.isFinite(Number(cell))) return quantityText(cell, unit);
    return type === 'day' && z.iso.date().safeParse(cell).success ? format.date(cell) : cell;
  }
  switch (type) {
    case 'rupiah':
      return rupiahText(cell);
    case 'percent':
      return `${cell}%`;
    case 'duration':
      return format.duration(cell);
    case 'time':
      return format.time(cell);
    default:
      return isFigure(type) ? grouped(cell) : String(cell);
  }
}
