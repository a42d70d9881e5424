import { AttachmentsField } from '@/components/attachments';
import {
  Card,
  Columns,
  DateField,
  FormScreen,
  MoneyField,
  Notice,
  PickerField,
  Prefilled,
  TextField,
  toast,
  useForm,
} from '@/components/kit';
import { FieldPair } from '@/components/kit/FieldPair';
import type { Form } from '@/components/kit/form';
import { type Invoice, useFinanceDefaults, useInvoice, useSaveInvoice } from '@/hooks/invoices';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { FinanceProjectField } from '@/screens/cash/FinanceProjectField';
import { grouped } from '@domain/amounts';
import { BILL_CATEGORIES, blankInvoice, type InvoiceInput, invoiceForm } from '@domain/invoices';
import { LineFields } from './LineFields';

function BillFields({ form, ofPurchase }: { form: Form<InvoiceInput>; ofPurchase: boolean }) {
  const t = useT();
  return (
    <Card>
      {ofPurchase ? (
        <Notice text={t('invoices.totalFromPurchase')} />
      ) : (
        <MoneyField form={form} name="total" label={t('invoices.total')} />
      )}
      <PickerField
        form={form}
        name="category"
        label={t('cash.category')}
        choices={BILL_CATEGORIES.map((value) => ({ value, label: t(`cash.categories.${value}`) }))}
      />
    </Card>
  );
}

function InvoiceForm({ values, saved }: { values: InvoiceInput; saved?: Invoice }) {
  const t = useT();
  const open = useOpen();
  const goBack = useGoBack();
  const save = useSaveInvoice(saved?.id);
  const { kind } = values;
  const form = useForm(
    invoiceForm,
    values,
    async (invoice) => {
      const invoiceId = await save(invoice);
      toast(t('common.saved'));
      goBack();
      if (!saved) open(kind, { invoiceId });
    },
    { invoice_number_taken: 'number', bill_exists: 'number' },
  );

  function takeClient(client: string) {
    if (kind === 'invoice' && !form.fields.getValues('party'))
      form.fields.setValue('party', client, { shouldValidate: true });
  }

  return (
    <FormScreen form={form} width="columns" title={t(`invoices.${kind}.${saved ? 'edit' : 'add'}`)}>
      <Columns
        side={
          <Card>
            <TextField
              form={form}
              name="number"
              kind="verbatim"
              label={t(`invoices.${kind}.number`)}
            />
            <FieldPair>
              <DateField form={form} name="date" label={t('invoices.date')} />
              <DateField form={form} name="dueDate" label={t('invoices.dueDate')} />
            </FieldPair>
            {kind === 'invoice' && (
              <TextField
                form={form}
                name="paymentNote"
                kind="note"
                label={t('invoices.optionalHowToPay')}
                hint={t('invoices.howToPayHint')}
              />
            )}
            <TextField
              form={form}
              name="note"
              kind="text"
              label={t('cash.optionalNote')}
              hint={kind === 'invoice' ? t('invoices.noteHint') : undefined}
            />
            {!saved && (
              <AttachmentsField form={form} name="files" label={t('invoices.optionalFiles')} />
            )}
          </Card>
        }
      >
        <Card>
          <FinanceProjectField form={form} name="projectId" onClient={takeClient} />
          <TextField form={form} name="party" kind="name" label={t(`invoices.${kind}.party`)} />
        </Card>
        {kind === 'invoice' ? (
          <LineFields form={form} />
        ) : (
          <BillFields form={form} ofPurchase={Boolean(saved?.purchaseId)} />
        )}
      </Columns>
    </FormScreen>
  );
}

export function NewInvoiceScreen() {
  const t = useT();
  const blank = blankInvoice('invoice', useToday());
  return (
    <Prefilled title={t('invoices.invoice.add')} query={useFinanceDefaults()}>
      {({ number, paymentNote }) => (
        <InvoiceForm values={{ ...blank, number, paymentNote: paymentNote ?? '' }} />
      )}
    </Prefilled>
  );
}

export const NewBillScreen = () => <InvoiceForm values={blankInvoice('bill', useToday())} />;

const valuesOf = ({ kind, party, date, dueDate, ...invoice }: Invoice) => ({
  kind,
  party,
  date,
  dueDate,
  number: invoice.number ?? '',
  total: grouped(invoice.total),
  category: BILL_CATEGORIES.find((category) => category === invoice.category) ?? 'bills',
  lines: invoice.lines.map(({ description, qty, unitPrice }) => ({
    description,
    qty: grouped(qty),
    unitPrice: grouped(unitPrice),
  })),
  projectId: invoice.project?.id ?? '',
  note: invoice.note ?? '',
  paymentNote: invoice.paymentNote ?? '',
  files: [],
});

export function EditInvoiceScreen({ invoiceId }: { invoiceId: string }) {
  const t = useT();
  return (
    <Prefilled title={t('common.edit')} query={useInvoice(invoiceId)}>
      {(invoice) => <InvoiceForm values={valuesOf(invoice)} saved={invoice} />}
    </Prefilled>
  );
}
