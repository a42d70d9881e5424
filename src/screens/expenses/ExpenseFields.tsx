import { useWatch } from 'react-hook-form';
import { Chip, Inline, MoneyField } from '@/components/kit';
import { type Form, Labelled, useField } from '@/components/kit/form';
import { useMay } from '@/context/MemberProvider';
import { useT } from '@/locales';
import { readRupiah, rupiahText } from '@domain/amounts';
import { EXPENSE_CATEGORIES } from '@domain/expense-categories';
import type { ExpenseInput } from '@domain/expenses';

interface Props {
  form: Form<ExpenseInput>;
}

export function AmountField({ form, threshold = Infinity }: Props & { threshold?: number }) {
  const t = useT();
  const amount = readRupiah(useWatch({ control: form.control, name: 'amount' })) ?? 0;
  const needsAdmin = !useMay('admin') && amount > threshold;
  return (
    <MoneyField
      form={form}
      name="amount"
      label={t('expenses.amount')}
      hint={
        needsAdmin ? t('approvals.needsAdmin', { threshold: rupiahText(threshold) }) : undefined
      }
    />
  );
}

export function CategoryField({ form }: Props) {
  const t = useT();
  const { value, onChange, problem } = useField({ form, name: 'category' });
  return (
    <Labelled label={t('expenses.category')} problem={problem}>
      <Inline gap={1} style={{ flexWrap: 'wrap', rowGap: 0 }}>
        {EXPENSE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`cash.categories.${category}`)}
            chosen={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}
