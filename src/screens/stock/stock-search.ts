import { useState } from 'react';
import { useSettled } from '@/hooks/pages';
import { type StockFilter, useStock } from '@/hooks/stock';

/** The stock, as narrowed by what the user has typed and chosen. */
export function useStockSearch(only?: StockFilter['only']) {
  const [typed, setTyped] = useState('');
  const search = useSettled(typed);
  const [filter, setFilter] = useState<StockFilter>({ only });
  const stock = useStock(search, filter);

  // The chips stay when a filter cannot be loaded, or there would be no way back from it.
  const [overview, setOverview] = useState(stock.firstPage);
  if (stock.firstPage && stock.firstPage !== overview) setOverview(stock.firstPage);

  const isNarrowed = Boolean(search || filter.only || filter.warehouseId);
  return { ...stock, overview, typed, setTyped, search, filter, setFilter, isNarrowed };
}

export type StockSearch = ReturnType<typeof useStockSearch>;
