import { useState } from 'react';
import { Button, IconButton, Inline, List, ListScreen, Text } from '@/components/kit';
import { QueuedUsageRow } from '@/components/UsageList';
import { useMay } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import { type Movement, useArchiveProduct, useProductHistory, useQueuedUsage } from '@/hooks/stock';
import { useCatalogue } from '@/hooks/catalogue';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { findById } from '@domain/catalogue';
import { MovementRow } from './MovementRow';
import { MovementSheet } from './MovementSheet';
import { MoveButton } from './MoveButton';
import { ProductSummary } from './ProductSummary';
import { useHistoryExport } from './workbooks';

export function ProductScreen({ productId }: { productId: string }) {
  const t = useT();
  const open = useOpen();
  const mayManage = useMay('stockManage');
  const exportHistory = useHistoryExport();
  const archive = useArchiveProduct(productId);
  const [opened, setOpened] = useState<Movement>();
  const { query, firstPage, items, onEndReached } = useProductHistory(productId);
  const queued = useQueuedUsage().filter(({ payload }) => payload.product.id === productId);
  const product = firstPage?.product;
  // With no signal the phone still knows its name, and usage can be recorded.
  const onPhone = findById(useCatalogue().data?.products ?? [], productId);
  const known = product ?? onPhone;

  return (
    <>
      <ListScreen
        title={
          <Text kind="heading" role="heading" numberOfLines={3} maxFontSizeMultiplier={1.2}>
            {known?.name ?? t('stock.product')}
          </Text>
        }
        subtitle={known?.sku}
        query={query}
        actions={
          mayManage &&
          product && (
            <IconButton
              icon="create-outline"
              label={t('stock.form.edit')}
              onPress={() => open('editProduct', { productId })}
            />
          )
        }
        header={
          product && (
            <>
              <ProductSummary product={product} />
              {queued.length > 0 && (
                <List title={t('stock.usage.notCounted')}>
                  {queued.map((item) => (
                    <QueuedUsageRow key={item.id} item={item} />
                  ))}
                </List>
              )}
              {items.length > 0 && (
                <Inline style={{ paddingLeft: theme.space(1), justifyContent: 'space-between' }}>
                  <Text kind="heading" role="heading" aria-level={2}>
                    {t('stock.history.title')}
                  </Text>
                  {mayManage && (
                    <IconButton
                      icon="download-outline"
                      label={t('stock.history.export')}
                      onPress={() => exportHistory(product)}
                    />
                  )}
                </Inline>
              )}
            </>
          )
        }
        items={items}
        row={(movement) => <MovementRow movement={movement} onPress={() => setOpened(movement)} />}
        onEndReached={onEndReached}
        empty={{
          icon: 'swap-vertical-outline',
          title: t('stock.history.empty'),
          text: t(mayManage ? 'stock.history.emptyHelp' : 'stock.history.emptyWait'),
        }}
        footer={
          product?.archived
            ? mayManage && <Button label={t('stock.form.restore')} onPress={() => archive(false)} />
            : known && <MoveButton productId={productId} />
        }
      />
      {opened && product && (
        <MovementSheet movement={opened} unit={product.unit} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
