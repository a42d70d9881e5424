import { useWatch } from 'react-hook-form';
import { Card, Notice, QuantityField, SelectField, TextField } from '@/components/kit';
import type { Form } from '@/components/kit/form';
import { ProductField } from '@/components/ProductField';
import { useMay } from '@/context/MemberProvider';
import { useCatalogue } from '@/hooks/catalogue';
import { useProduct } from '@/hooks/stock';
import { useT } from '@/locales';
import { readQuantity } from '@domain/amounts';
import { type MovementInput, quantityText } from '@domain/stock';

const choicesOf = (places: { id: string; name: string }[] = []) =>
  places.map(({ id, name }) => ({ value: id, label: name }));

export function MovementFields({ form }: { form: Form<MovementInput> }) {
  const t = useT();
  const catalogue = useCatalogue().data;
  const isAdmin = useMay('admin');
  const mayGoBelowZero = useMay('stockAdjust') && isAdmin;
  const [type, product, warehouseId, toWarehouseId, qty] = useWatch({
    control: form.control,
    name: ['type', 'product', 'warehouseId', 'toWarehouseId', 'qty'],
  });

  const stock = useProduct(product?.id);
  const heldIn = (id: string) =>
    id && stock.data && (stock.data.levels.find((level) => level.warehouseId === id)?.qty ?? '0');
  function describeHeld(id: string) {
    const held = heldIn(id);
    if (!held || !product) return undefined;
    return t(stock.error ? 'stock.move.heldAtLastSync' : 'stock.move.held', {
      qty: quantityText(held, product.unit),
    });
  }

  const warehouses = choicesOf(catalogue?.warehouses).map((choice) => ({
    ...choice,
    detail: describeHeld(choice.value),
  }));
  const held = heldIn(warehouseId);
  const taken = type !== 'in' && type !== 'adjust' && readQuantity(qty);
  const isShort = Boolean(held && taken) && Number(taken) > Number(held);

  return (
    <Card>
      <ProductField form={form} name="product" label={t('stock.product')} />
      <QuantityField
        form={form}
        name="qty"
        unit={product?.unit}
        label={t(type === 'adjust' ? 'stock.move.counted' : 'stock.quantity')}
      />
      {isShort && form.error === undefined && (
        <Notice
          tone="warning"
          text={t(mayGoBelowZero ? 'stock.move.goesBelowZero' : 'stock.move.moreThanHeld')}
        />
      )}
      <SelectField
        form={form}
        name="warehouseId"
        label={t(type === 'transfer' ? 'stock.move.from' : 'stock.warehouse')}
        hint={describeHeld(warehouseId)}
        choices={warehouses}
      />
      {type === 'transfer' && (
        <SelectField
          form={form}
          name="toWarehouseId"
          label={t('stock.move.to')}
          hint={describeHeld(toWarehouseId)}
          choices={warehouses}
        />
      )}
      {type === 'usage' && (
        <SelectField
          form={form}
          name="projectId"
          label={t('stock.project')}
          hint={catalogue?.projects.length === 0 ? t('stock.usage.noProjects') : undefined}
          choices={choicesOf(catalogue?.projects)}
        />
      )}
      <TextField form={form} name="note" kind="text" label={t('stock.move.note')} />
    </Card>
  );
}
