import { Card, Divider, Fact, Fill, Inline, Stack, Text } from '@/components/kit';
import type { Product } from '@/hooks/stock';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { quantityText } from '@domain/stock';
import { StockBadge } from './StockBadge';

export function ProductSummary({ product }: { product: Product }) {
  const t = useT();
  const { onHand, unit, levels, minQty, barcode, unitCost, value } = product;

  return (
    <Card feature gap={1.5}>
      <Stack gap={0}>
        <Inline>
          <Fill>
            <Text kind="hint">{t('stock.onHand')}</Text>
          </Fill>
          <StockBadge product={product} />
        </Inline>
        <Text kind="figure" maxFontSizeMultiplier={1.2}>
          {quantityText(onHand)}{' '}
          <Text kind="heading" color="hint">
            {unit}
          </Text>
        </Text>
      </Stack>
      {levels.map(({ warehouseId, warehouse, qty }) => (
        <Fact
          key={warehouseId}
          label={warehouse}
          value={quantityText(qty, unit)}
          color={qty.startsWith('-') ? 'bad' : undefined}
        />
      ))}
      <Divider />
      <Fact
        label={t('stock.minimum')}
        value={minQty === '0' ? t('stock.notSet') : quantityText(minQty, unit)}
      />
      {barcode && <Fact label={t('stock.barcode')} value={barcode} />}
      {unitCost !== null && <Fact label={t('stock.unitCost')} value={rupiahText(unitCost)} />}
      {value !== null && <Fact label={t('stock.value')} value={rupiahText(value)} />}
    </Card>
  );
}
