import { Badge } from '@/components/kit';
import type { ListedExpense } from '@/hooks/expenses';
import { useT } from '@/locales';
import type { Tone } from '@/theme';
import type { ExpenseStatus } from '@domain/expenses';

const TONES: Partial<Record<ExpenseStatus, Tone>> = {
  submitted: 'warning',
  approved: 'good',
  rejected: 'bad',
};

export function ExpenseBadge({ expense: { status, unsent } }: { expense: ListedExpense }) {
  const t = useT();
  if (unsent?.refusal) return <Badge tone="bad" label={t('expenses.failed')} />;
  if (unsent && status !== 'draft')
    return <Badge tone="warning" icon="cloud-offline-outline" label={t('expenses.unsent')} />;
  return <Badge tone={TONES[status]} label={t(`expenses.status.${status}`)} />;
}
