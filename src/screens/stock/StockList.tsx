import { useState } from 'react';
import {
  Button,
  Card,
  Fact,
  Fill,
  IconButton,
  Inline,
  ListScreen,
  matchesSearch,
  Notice,
  SearchField,
  useIsDesk,
} from '@/components/kit';
import { ProductScanner } from '@/components/scan/ProductScanner';
import { UnsentBadge } from '@/components/UnsentBadge';
import { useMay } from '@/context/MemberProvider';
import { useCatalogue, useProductsOnPhone } from '@/hooks/catalogue';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { Unreachable } from '@domain/refusal';
import { MoveButton } from './MoveButton';
import { ProductRow } from './ProductRow';
import type { StockSearch } from './stock-search';
import { StockFilters } from './StockFilters';
import { useStockExport } from './workbooks';

type OnOpen = (productId: string) => void;

function Actions({ onOpen }: { onOpen: OnOpen }) {
  const t = useT();
  const open = useOpen();
  const mayManage = useMay('stockManage');
  // At a desk, the product beside the list has the button that moves stock.
  const addsFirst = useIsDesk() && mayManage;
  const [isScanning, setScanning] = useState(false);
  const add = {
    icon: 'add',
    label: t('stock.addProduct'),
    onPress: () => open('newProduct'),
  } as const;

  return (
    <Inline gap={1}>
      <IconButton
        look="accent"
        size={56}
        icon="barcode-outline"
        label={t('stock.scan.title')}
        onPress={() => setScanning(true)}
      />
      <Fill>{addsFirst ? <Button look="outline" {...add} /> : <MoveButton />}</Fill>
      {mayManage && !addsFirst && <IconButton size={56} {...add} />}
      {isScanning && (
        <ProductScanner onFound={({ id }) => onOpen(id)} onClose={() => setScanning(false)} />
      )}
    </Inline>
  );
}

interface Props {
  stock: StockSearch;
  selectedId?: string;
  onOpen: OnOpen;
}

export function StockList({ stock, selectedId, onOpen }: Props) {
  const t = useT();
  const open = useOpen();
  const mayManage = useMay('stockManage');
  const exportStock = useStockExport();
  const { query, firstPage, filter, search } = stock;
  const totals = firstPage?.totals;
  const isNew = totals?.products === 0 && totals.archived === 0;

  const isOutOfReach = !firstPage && query.error instanceof Unreachable;
  const onPhone = useProductsOnPhone({
    enabled: isOutOfReach && !filter.only && !filter.warehouseId,
  });
  const isFromPhone = onPhone.length > 0;
  const hasProductsOnPhone = Boolean(useCatalogue().data?.products.length);

  return (
    <ListScreen
      title={t('stock.title')}
      selectedId={selectedId}
      query={isFromPhone ? { ...query, data: onPhone, error: null } : query}
      actions={
        <>
          <UnsentBadge />
          {mayManage && firstPage && !isNew && (
            <IconButton
              icon="download-outline"
              label={t('common.export')}
              onPress={() => exportStock(search, filter, firstPage.warehouses)}
            />
          )}
        </>
      }
      toolbar={
        !isNew && (
          <>
            <SearchField label={t('stock.search')} value={stock.typed} onChange={stock.setTyped} />
            {stock.overview && (
              <StockFilters stock={stock.overview} filter={filter} onChange={stock.setFilter} />
            )}
          </>
        )
      }
      header={
        isFromPhone ? (
          <Notice tone="warning" text={t('stock.namesOnly')} />
        ) : (
          typeof totals?.value === 'number' &&
          !isNew &&
          !stock.isNarrowed && (
            <Card>
              <Fact total label={t('stock.value')} value={rupiahText(totals.value)} />
            </Card>
          )
        )
      }
      items={
        isFromPhone
          ? onPhone.filter(({ name, sku }) => matchesSearch(search, name, sku))
          : stock.items
      }
      row={(product) => (
        <ProductRow
          product={product}
          warehouseId={filter.warehouseId}
          onPress={() => onOpen(product.id)}
        />
      )}
      onEndReached={stock.onEndReached}
      empty={
        isNew
          ? {
              icon: 'cube-outline',
              title: t('stock.empty'),
              text: t(mayManage ? 'stock.emptyHelp' : 'stock.emptyWait'),
              action: mayManage
                ? {
                    look: 'primary',
                    icon: 'add',
                    label: t('stock.addProduct'),
                    onPress: () => open('newProduct'),
                  }
                : undefined,
            }
          : { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
      }
      footer={(firstPage ? !isNew : hasProductsOnPhone) && <Actions onOpen={onOpen} />}
    />
  );
}
