import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { InvoiceSummary } from '@/hooks/invoices';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { remainingOn } from '@domain/invoices';
import { calendarDate } from '@domain/time';

/** How long there is left to pay, or just its date once nothing is owed. */
export function useDueText(invoice: InvoiceSummary) {
  const t = useT();
  const format = useFormat();
  const late = differenceInCalendarDays(calendarDate(useToday()), calendarDate(invoice.dueDate));
  if (remainingOn(invoice) === 0) return format.date(invoice.date);
  if (late > 0) return t('invoices.daysLate', { count: late });
  return late === 0 ? t('invoices.dueToday') : t('invoices.daysLeft', { count: -late });
}
