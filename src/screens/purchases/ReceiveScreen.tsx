import { useWatch } from 'react-hook-form';
import {
  Card,
  Columns,
  DateField,
  Divider,
  Fact,
  FormScreen,
  Prefilled,
  QuantityField,
  SelectField,
  Text,
  TextField,
  toast,
  useForm,
} from '@/components/kit';
import { useGoBack } from '@/hooks/navigation';
import { type Purchase, usePurchase, useReceivePurchase } from '@/hooks/purchases';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { grouped, rupiahText } from '@domain/amounts';
import { blankInvoice } from '@domain/invoices';
import { arrivedLine, purchaseTotal, receiptForm } from '@domain/purchases';
import { quantityText } from '@domain/stock';

function ReceiptForm({ purchase }: { purchase: Purchase }) {
  const t = useT();
  const goBack = useGoBack();
  const today = useToday();
  const receive = useReceivePurchase(purchase.id);
  const { warehouses } = purchase;

  const form = useForm(
    receiptForm(purchase.date < today ? purchase.date : today),
    {
      warehouseId: warehouses.length === 1 ? warehouses[0]?.id : '',
      billNumber: '',
      dueDate: blankInvoice('bill', today).dueDate,
      lines: purchase.lines.map(({ product, qty, unitCost }) => ({
        product,
        unitCost,
        ordered: qty,
        qty: grouped(qty),
      })),
    },
    async (receipt) => {
      await receive(receipt);
      toast(t('purchases.received'));
      goBack();
    },
    { warehouse_unavailable: 'warehouseId' },
  );
  const lines = useWatch({ control: form.control, name: 'lines' });
  const total = purchaseTotal(lines.flatMap((line) => arrivedLine.safeParse(line).data ?? []));

  return (
    <FormScreen
      form={form}
      title={t('purchases.receive')}
      subtitle={`${purchase.number} · ${purchase.supplier}`}
      submitLabel={t('purchases.confirmReceive')}
      width="columns"
    >
      <Columns
        side={
          <Card>
            <Text kind="strong" role="heading" aria-level={2}>
              {t('purchases.bill')}
            </Text>
            <TextField
              form={form}
              name="billNumber"
              kind="verbatim"
              label={t('purchases.billNumber')}
            />
            <DateField form={form} name="dueDate" label={t('purchases.dueDate')} />
            <Divider />
            <Fact total label={t('purchases.total')} value={rupiahText(total)} />
            <Text kind="hint">{t('purchases.billHelp')}</Text>
          </Card>
        }
      >
        <Card>
          <SelectField
            form={form}
            name="warehouseId"
            label={t('purchases.intoWarehouse')}
            choices={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
          />
        </Card>
        <Card>
          <Text kind="strong" role="heading" aria-level={2}>
            {t('purchases.whatArrived')}
          </Text>
          {lines.map(({ product, ordered }, index) => (
            <QuantityField
              key={product.id}
              form={form}
              name={`lines.${index}.qty`}
              label={product.name}
              unit={product.unit}
              hint={t('purchases.ofOrdered', { qty: quantityText(ordered, product.unit) })}
            />
          ))}
        </Card>
      </Columns>
    </FormScreen>
  );
}

export function ReceiveScreen({ purchaseId }: { purchaseId: string }) {
  const t = useT();
  return (
    <Prefilled title={t('purchases.receive')} query={usePurchase(purchaseId)}>
      {(purchase) => <ReceiptForm purchase={purchase} />}
    </Prefilled>
  );
}
