import { useWatch } from 'react-hook-form';
import {
  Card,
  ChoiceField,
  Columns,
  DateField,
  FormScreen,
  MoneyField,
  TextField,
  useForm,
} from '@/components/kit';
import { useSaveAndLeave } from '@/components/save-and-leave';
import { useRecordCash } from '@/hooks/cash';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { CASH_DIRECTIONS, cashEntryForm, MANUAL_CATEGORIES } from '@domain/cash';
import { FinanceProjectField } from './FinanceProjectField';

export function CashEntryFormScreen({ category }: { category?: 'opening' }) {
  const t = useT();
  const form = useForm(
    cashEntryForm,
    {
      direction: 'in',
      category: category ?? 'capital',
      amount: '',
      date: useToday(),
      projectId: '',
      note: '',
    },
    useSaveAndLeave(useRecordCash()),
    { cash_date: 'date' },
  );
  const needsNote = useWatch({ control: form.control, name: 'category' }) === 'other';

  return (
    <FormScreen form={form} title={t('cash.form.title')} width="columns">
      <Columns
        side={
          <Card>
            <DateField form={form} name="date" label={t('invoices.date')} />
            <FinanceProjectField form={form} name="projectId" />
            <TextField
              form={form}
              name="note"
              kind="note"
              label={t(needsNote ? 'cash.note' : 'cash.optionalNote')}
            />
          </Card>
        }
      >
        <Card>
          <MoneyField
            form={form}
            name="amount"
            label={t('cash.amount')}
            hint={t('cash.form.help')}
          />
          <ChoiceField
            form={form}
            name="direction"
            label={t('cash.form.direction')}
            choices={CASH_DIRECTIONS.map((value) => ({ value, label: t(`cash.entries.${value}`) }))}
          />
          <ChoiceField
            form={form}
            name="category"
            label={t('cash.category')}
            choices={MANUAL_CATEGORIES.map((value) => ({
              value,
              label: t(`cash.categories.${value}`),
              detail: t(`cash.form.categoryHelp.${value}`),
            }))}
          />
        </Card>
      </Columns>
    </FormScreen>
  );
}
