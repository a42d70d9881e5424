import { type Column, shareWorkbook, table } from '@/device/workbook';
import { type Product, type StockFilter, useWholeStock, type Warehouse } from '@/hooks/stock';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { dayOf } from '@domain/time';
import { movementTitle } from './MovementRow';
import { stockFlag } from './StockBadge';

const money = (rupiah: number | null) => (rupiah === null ? null : { rupiah });

/** Every product that the filter shows, with a column for each warehouse. */
export function useStockExport() {
  const t = useT();
  const today = useToday();
  const whole = useWholeStock();

  return async (search: string, filter: StockFilter, warehouses: Warehouse[]) => {
    const rows = table(await whole.products(search, filter), [
      [t('stock.product'), ({ name }) => name],
      [t('stock.sku'), ({ sku }) => sku],
      [t('stock.barcode'), ({ barcode }) => barcode],
      [t('stock.unit'), ({ unit }) => unit],
      ...warehouses.map(({ id, name }): Column<Product> => [
        name,
        ({ levels }) => Number(levels.find(({ warehouseId }) => warehouseId === id)?.qty ?? 0),
      ]),
      [t('stock.onHand'), ({ onHand }) => Number(onHand)],
      [t('stock.minimum'), ({ minQty }) => Number(minQty)],
      [t('stock.unitCost'), ({ unitCost }) => money(unitCost)],
      [t('stock.value'), ({ value }) => money(value)],
      [
        t('stock.status'),
        (product) => {
          const flag = stockFlag(product);
          return flag ? t(`stock.${flag}`) : null;
        },
      ],
    ]);
    await shareWorkbook(`${t('stock.title')} ${today}`, [{ name: t('stock.title'), rows }]);
  };
}

/** A product's stock card: every movement, oldest first, with the running balance. */
export function useHistoryExport() {
  const t = useT();
  const format = useFormat();
  const whole = useWholeStock();

  return async (product: Product) => {
    const rows = table((await whole.history(product.id)).reverse(), [
      [t('stock.history.date'), ({ at }) => ({ day: dayOf(at, format.zone) })],
      [t('stock.history.time'), ({ at }) => format.zonedTime(at)],
      [t('stock.history.type'), (movement) => movementTitle(t, movement)],
      [t('stock.warehouse'), ({ warehouse }) => warehouse],
      [t('stock.move.to'), ({ toWarehouse }) => toWarehouse],
      [t('stock.project'), ({ project }) => project],
      [t('stock.quantity'), ({ qty }) => Number(qty)],
      [t('stock.history.change'), ({ change }) => Number(change)],
      [t('stock.history.balance'), ({ balance }) => Number(balance)],
      [t('stock.unitCost'), ({ unitCost }) => money(unitCost)],
      [t('stock.history.worth'), ({ cost }) => money(cost)],
      [t('stock.history.by'), ({ by }) => by],
      [t('stock.history.note'), ({ note }) => note],
    ]);
    const name = t('stock.history.card');
    await shareWorkbook(`${name} ${product.sku}`, [
      { name, rows: [[`${product.name} · ${product.sku} · ${product.unit}`], ...rows] },
    ]);
  };
}
