import { UsageEditor } from '@/screens/stock/UsageEditor';
import { quantityText } from '@domain/stock';
import type { Looks } from './look';

export const stockLooks: Looks = {
  usage: {
    icon: 'cube-outline',
    title: 'stock.usage.title',
    detail: ({ payload: { product, qty } }) =>
      `${product.name} · ${quantityText(qty, product.unit)}`,
    Editor: UsageEditor,
  },
};
