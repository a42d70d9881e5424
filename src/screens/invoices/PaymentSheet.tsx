import {
  DateField,
  Fact,
  MoneyField,
  PickerField,
  Sheet,
  SubmitButton,
  TextField,
  toast,
  useForm,
} from '@/components/kit';
import { type Invoice, useRecordPayment } from '@/hooks/invoices';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { grouped, rupiahText } from '@domain/amounts';
import { PAYMENT_METHODS, paymentForm, remainingOn } from '@domain/invoices';

export function PaymentSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const t = useT();
  const record = useRecordPayment(invoice);
  const remaining = remainingOn(invoice);
  const form = useForm(
    paymentForm,
    { amount: grouped(remaining), date: useToday(), method: 'transfer', note: '' },
    async (payment) => {
      await record(payment);
      toast(t('invoices.payment.recorded', { amount: rupiahText(payment.amount) }));
      onClose();
    },
    { more_than_due: 'amount', cash_date: 'date' },
  );

  return (
    <Sheet title={t('invoices.payment.record')} onClose={onClose}>
      <Fact label={t('invoices.remaining')} value={rupiahText(remaining)} />
      <MoneyField
        form={form}
        name="amount"
        label={t('cash.amount')}
        hint={t('invoices.payment.amountHint')}
      />
      <DateField form={form} name="date" label={t('invoices.payment.date')} />
      <PickerField
        form={form}
        name="method"
        label={t('invoices.payment.method')}
        choices={PAYMENT_METHODS.map((value) => ({ value, label: t(`invoices.methods.${value}`) }))}
      />
      <TextField form={form} name="note" kind="text" label={t('cash.optionalNote')} />
      <SubmitButton form={form} label={t('invoices.payment.save')} />
    </Sheet>
  );
}
