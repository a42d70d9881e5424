import { useEffect, useState } from 'react';
import { type StockFilter, useStock } from '@/hooks/stock';

const TYPING_PAUSE = 250;

/** The stock, as narrowed by what the user has typed and chosen. */
export function useStockSearch(only?: StockFilter['only']) {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<StockFilter>({ only });
  const stock = useStock(search, filter);

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  // The chips stay when a filter cannot be loaded, or there would be no way back from it.
  const [overview, setOverview] = useState(stock.firstPage);
  if (stock.firstPage && stock.firstPage !== overview) setOverview(stock.firstPage);

  const isNarrowed = Boolean(search || filter.only || filter.warehouseId);
  return { ...stock, overview, typed, setTyped, search, filter, setFilter, isNarrowed };
}

export type StockSearch = ReturnType<typeof useStockSearch>;
