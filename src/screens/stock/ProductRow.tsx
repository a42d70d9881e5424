import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '@/components/kit';
import type { Product } from '@/hooks/stock';
import { useT } from '@/locales';
import { type PickedProduct, quantityText } from '@domain/stock';
import { StockBadge } from './StockBadge';

const MOST_WAREHOUSES_NAMED = 3;

interface Props {
  /** With no signal, only its name may be known. */
  product: Product | PickedProduct;
  warehouseId?: string;
  onPress: () => void;
}

export function ProductRow({ product, warehouseId, onPress }: Props) {
  const t = useT();
  if (!('levels' in product)) {
    return <Row title={product.name} detail={product.sku} onPress={onPress} />;
  }

  const { name, sku, unit, onHand, levels } = product;
  const here = levels.find((level) => level.warehouseId === warehouseId);
  const places =
    levels.length > MOST_WAREHOUSES_NAMED
      ? [t('stock.inWarehouses', { number: levels.length })]
      : levels.map(({ warehouse, qty }) =>
          levels.length > 1 ? `${warehouse}:\u00a0${quantityText(qty)}` : warehouse,
        );

  return (
    <Row
      title={name}
      detail={[sku, ...places].join(places.length > 1 ? '\n' : ' · ')}
      trailing={
        <Stack gap={0.5} style={styles.figures}>
          <Text kind="strong" style={styles.quantity}>
            {quantityText(here?.qty ?? onHand)} <Text kind="hint">{unit}</Text>
          </Text>
          <StockBadge product={product} />
        </Stack>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', maxWidth: '45%' },
  quantity: { maxWidth: '100%', textAlign: 'right' },
});
