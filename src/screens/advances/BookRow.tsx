import { Row } from '@/components/kit';
import type { BookEntry } from '@/hooks/advances';
import { useOpen } from '@/hooks/navigation';
import { type Translate, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { dayOf } from '@domain/time';
import { AdvanceBadge } from './AdvanceBadge';

const opening = (note: string) => note.replace(/\s+/g, ' ').replace(/^(.{40}).{2,}$/u, '$1…');

export const leftText = (t: Translate, { amount, balance }: { amount: number; balance: number }) =>
  balance > 0 && balance < amount && t('advances.left', { amount: rupiahText(balance) });

/** An advance, or what a payslip took off. */
export function BookRow({ entry }: { entry: BookEntry }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const date = format.date(dayOf(entry.at, format.zone));

  return 'deducted' in entry ? (
    <Row
      title={rupiahText(-entry.deducted)}
      detail={[date, t('advances.deduction')]}
      onPress={() => open('payslip', { payslipId: entry.id })}
    />
  ) : (
    <Row
      title={rupiahText(entry.amount)}
      detail={[date, entry.note && opening(entry.note), leftText(t, entry)]}
      badge={<AdvanceBadge status={entry.status} />}
      onPress={() => open('advance', { advanceId: entry.id })}
    />
  );
}
