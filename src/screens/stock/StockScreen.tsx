import { useState } from 'react';
import { Panes, useIsDesk } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { ProductScreen } from './ProductScreen';
import { useStockSearch } from './stock-search';
import { StockList } from './StockList';

/** At a desk, a product stands beside the list. */
export function StockScreen({ only }: { only?: 'low' }) {
  const open = useOpen();
  const isDesk = useIsDesk();
  const stock = useStockSearch(only);
  const [chosenId, choose] = useState<string>();
  const besideId = isDesk ? (chosenId ?? stock.overview?.items[0]?.id) : undefined;
  // It stays there while the list is searched.
  if (besideId && !chosenId) choose(besideId);

  return (
    <Panes beside={besideId && <ProductScreen key={besideId} productId={besideId} />}>
      <StockList
        stock={stock}
        selectedId={besideId}
        onOpen={isDesk ? choose : (productId) => open('product', { productId })}
      />
    </Panes>
  );
}
