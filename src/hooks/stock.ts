import { useMember } from '@/context/MemberProvider';
import { useT } from '@/locales';
import {
  addProducts,
  archiveProduct,
  archiveWarehouse,
  fetchProduct,
  fetchProductHistory,
  fetchStock,
  fetchWarehouses,
  moveStock,
  type NewProduct,
  reverseMovement,
  saveProduct,
  saveWarehouse,
  type StockFilter,
} from '@/services/stock';
import { recordUsage } from '@/sync/usage';
import type { MovementForm, ProductForm } from '@domain/stock';
import { useUserId } from './clock';
import { useRead, useWrite } from './data';
import { useUnsent } from './outbox';
import { useAllPages, usePagedList } from './pages';

export type { Movement, Product, StockFilter, StockPage, Warehouse } from '@/services/stock';

export const useStock = (search: string, filter: StockFilter) =>
  usePagedList(['stock', filter], search, (page) => fetchStock(page, filter));

export const useProduct = (productId = '') =>
  useRead(['product', productId], (companyId) => fetchProduct(companyId, productId), {
    enabled: productId !== '',
  });

export const useProductHistory = (productId: string) =>
  usePagedList(['product-history', productId], '', (page) => fetchProductHistory(page, productId));

export const useWarehouses = () => useRead(['warehouses'], fetchWarehouses);

/** Whole lists, for an export. */
export function useWholeStock() {
  const allPages = useAllPages();
  return {
    products: (search: string, filter: StockFilter) =>
      allPages(search, (page) => fetchStock(page, filter)),
    history: (productId: string) => allPages('', (page) => fetchProductHistory(page, productId)),
  };
}

/** Resolves to the product's id. */
export function useSaveProduct(productId?: string) {
  const t = useT();
  return useWrite(async (form: ProductForm, request) => {
    const id = productId ?? request.id;
    await saveProduct(form, { ...request, id }, t('stock.warehouses.first'));
    return id;
  });
}

export function useAddProducts() {
  const t = useT();
  return useWrite((products: NewProduct[], { companyId }) =>
    addProducts(products, companyId, t('stock.warehouses.first')),
  );
}

export const useArchiveProduct = (id: string) =>
  useWrite((archived: boolean, { companyId }) => archiveProduct(archived, { id, companyId }));

export const useSaveWarehouse = (warehouseId?: string) =>
  useWrite((name: string, { id, companyId }) =>
    saveWarehouse(name, { id: warehouseId ?? id, companyId }),
  );

export const useArchiveWarehouse = () =>
  useWrite((id: string, { companyId }) => archiveWarehouse({ id, companyId }));

export const useReverseMovement = () => useWrite(reverseMovement);

/** Usage goes through the outbox. The other movements need the server. */
export function useSaveMovement(taskId?: string, usageId?: string) {
  const { company } = useMember();
  const userId = useUserId();
  const move = useWrite(moveStock);
  return (form: MovementForm) =>
    form.type === 'usage'
      ? recordUsage(userId, { ...form, taskId, companyId: company.id }, usageId)
      : move(form).then(() => 'sent' as const);
}

/** Usage that is still on this phone, newest first. */
export const useQueuedUsage = () =>
  useUnsent()
    .filter((item) => item.kind === 'usage')
    .reverse();
