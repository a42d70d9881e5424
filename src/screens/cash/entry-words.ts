import type { CashEntry } from '@/hooks/cash';
import type { Format } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { cashEffect } from '@domain/cash';

/** What tells its source from others of the kind: an invoice's number, or a payroll's period. */
export const entryReference = (format: Format, { number, period }: CashEntry) =>
  period ? format.period(period) : number;

export function entryAmount(entry: CashEntry) {
  const effect = cashEffect(entry);
  return (effect > 0 ? '+' : '') + rupiahText(effect);
}
