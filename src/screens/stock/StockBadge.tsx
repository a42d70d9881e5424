import { Badge } from '@/components/kit';
import type { Product } from '@/hooks/stock';
import { useT } from '@/locales';

const TONES = { archived: 'neutral', belowZero: 'bad', out: 'bad', low: 'warning' } as const;

/** What needs saying about a product's stock, if anything. */
export function stockFlag({ archived, low, onHand }: Product) {
  if (archived) return 'archived';
  if (!low) return undefined;
  if (onHand === '0') return 'out';
  return onHand.startsWith('-') ? 'belowZero' : 'low';
}

export function StockBadge({ product }: { product: Product }) {
  const t = useT();
  const flag = stockFlag(product);
  return flag && <Badge tone={TONES[flag]} label={t(`stock.${flag}`)} />;
}
