import { type ReactNode, useMemo, useState } from 'react';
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
function ProductPicker({ chosenId = '', onPick, onClose }: PickerProps) {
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

interface ProductChooserProps extends Pick<PickerProps, 'chosenId' | 'onPick'> {
  renderListButton: (openList: () => void) => ReactNode;
}

/** A button that opens the product list, beside one that opens the scanner. */
export function ProductChooser({ chosenId, onPick, renderListButton }: ProductChooserProps) {
  const t = useT();
  const [openModal, setOpenModal] = useState<'list' | 'scanner'>();
  const closeModal = () => setOpenModal(undefined);
  return (
    <Inline gap={1}>
      <Fill>{renderListButton(() => setOpenModal('list'))}</Fill>
      <IconButton
        look="accent"
        size={56}
        icon="barcode-outline"
        label={t('stock.scan.title')}
        onPress={() => setOpenModal('scanner')}
      />
      {openModal === 'list' && (
        <ProductPicker chosenId={chosenId} onPick={onPick} onClose={closeModal} />
      )}
      {openModal === 'scanner' && <ProductScanner onFound={onPick} onClose={closeModal} />}
    </Inline>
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

  return (
    <Labelled label={label} hint={hint ?? product?.sku} problem={problem}>
      <ProductChooser
        chosenId={product?.id}
        onPick={onChange}
        renderListButton={(openList) => (
          <Opener
            label={label}
            text={product?.name ?? t('stock.chooseOrScan')}
            icon="chevron-down"
            isBlank={!product}
            invalid={Boolean(problem)}
            onPress={openList}
          />
        )}
      />
    </Labelled>
  );
}
