import { useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Fill, IconButton, Inline } from '@/components/kit';
import { ChoiceCover } from '@/components/kit/ChoiceCover';
import { type FieldProps, Labelled, useField } from '@/components/kit/form';
import { Opener } from '@/components/kit/Opener';
import { useProductsOnPhone } from '@/hooks/catalogue';
import { useT } from '@/locales';
import type { PickedProduct } from '@domain/stock';
import { ProductScanner } from './scan/ProductScanner';

interface PickerProps {
  chosenId?: string;
  onPick: (product: PickedProduct) => void;
  onClose: () => void;
}

/** Picks a product by name or SKU, and then closes. It works with no signal. */
export function ProductPicker({ chosenId = '', onPick, onClose }: PickerProps) {
  const t = useT();
  const products = useProductsOnPhone();
  const choices = useMemo(
    () =>
      products.map(({ id, name, sku, unit }) => ({
        value: id,
        label: name,
        detail: `${sku} · ${unit}`,
      })),
    [products],
  );
  return (
    <ChoiceCover
      label={t('stock.product')}
      choices={choices}
      chosen={[chosenId]}
      onChange={([pickedId]) => onPick(products.find(({ id }) => id === pickedId)!)}
      onClose={onClose}
    />
  );
}

/** A product, picked from the list or scanned. Its schema is `productField`. */
export function ProductField<Values extends FieldValues>({
  label,
  hint,
  ...field
}: FieldProps<Values>) {
  const t = useT();
  const { value, onChange, problem } = useField(field);
  const product: PickedProduct | null = value;
  const [way, setWay] = useState<'list' | 'scan'>();
  const close = () => setWay(undefined);

  return (
    <Labelled label={label} hint={hint ?? product?.sku} problem={problem}>
      <Inline gap={1}>
        <Fill>
          <Opener
            label={label}
            text={product?.name ?? t('stock.chooseOrScan')}
            icon="chevron-down"
            isBlank={!product}
            invalid={Boolean(problem)}
            onPress={() => setWay('list')}
          />
        </Fill>
        <IconButton
          look="accent"
          size={56}
          icon="barcode-outline"
          label={t('stock.scan.title')}
          onPress={() => setWay('scan')}
        />
      </Inline>
      {way === 'list' && <ProductPicker chosenId={product?.id} onPick={onChange} onClose={close} />}
      {way === 'scan' && <ProductScanner onFound={onChange} onClose={close} />}
    </Labelled>
  );
}
