import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Fill, IconButton, Inline, MoneyField, QuantityField, Stack, Text } from '@/components/kit';
import { FieldPair } from '@/components/kit/FieldPair';
import type { Form } from '@/components/kit/form';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { MOST_RUPIAH, rupiahText } from '@domain/amounts';
import { type PurchaseInput, typedTotal } from '@domain/purchases';
import type { PickedProduct } from '@domain/stock';

export const sumText = (sum: number) =>
  sum > MOST_RUPIAH ? `> ${rupiahText(MOST_RUPIAH)}` : rupiahText(sum);

interface Props {
  form: Form<PurchaseInput>;
  index: number;
  product: PickedProduct;
  onRemove: () => void;
}

export function LineField({ form, index, product, onRemove }: Props) {
  const t = useT();
  const typed = useWatch({ control: form.control, name: `lines.${index}` });
  return (
    <Stack gap={1} role="group" aria-label={product.name}>
      <Inline gap={0}>
        <Fill>
          <Text kind="strong">{product.name}</Text>
          <Text kind="hint">{`${product.sku} · ${sumText(typedTotal([typed]))}`}</Text>
        </Fill>
        <View style={{ marginRight: -theme.space(1.5) }}>
          <IconButton
            look="plain"
            icon="trash-outline"
            label={t('attachments.remove', { name: product.name })}
            onPress={onRemove}
          />
        </View>
      </Inline>
      <FieldPair>
        <QuantityField
          form={form}
          name={`lines.${index}.qty`}
          label={t('stock.quantity')}
          unit={product.unit}
        />
        <MoneyField form={form} name={`lines.${index}.unitCost`} label={t('purchases.unitPrice')} />
      </FieldPair>
    </Stack>
  );
}
