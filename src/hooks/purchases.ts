import { useMember } from '@/context/MemberProvider';
import {
  cancelPurchase,
  deletePurchase,
  fetchPurchase,
  fetchPurchaseChoices,
  fetchPurchases,
  receivePurchase,
  savePurchase,
  unreceivePurchase,
} from '@/services/purchases';
import { fetchProduct } from '@/services/stock';
import type { PurchaseForm, PurchaseStatus, ReceiptForm } from '@domain/purchases';
import { useRead, useWrite } from './data';
import { usePagedList } from './pages';

export type { Purchase } from '@/services/purchases';

export const usePurchases = (search: string, status?: PurchaseStatus) =>
  usePagedList(['purchases', status], search, (page) => fetchPurchases(page, status));

export const usePurchase = (id: string) =>
  useRead(['purchase', id], (companyId) => fetchPurchase(companyId, id));

export const usePurchaseChoices = () => useRead(['purchase-choices'], fetchPurchaseChoices).data;

/** What a product costs in the stock. Null for those who may not see that, or with no answer. */
export function useUsualPrice() {
  const { company } = useMember();
  return (productId: string) =>
    fetchProduct(company.id, productId).then(
      ({ unitCost }) => unitCost,
      () => null,
    );
}

export const useSavePurchase = (purchaseId?: string) =>
  useWrite(async (form: PurchaseForm & { isDraft: boolean }, request) => {
    const id = purchaseId ?? request.id;
    return { id, status: await savePurchase(id, form, request) };
  });

export const useReceivePurchase = (id: string) =>
  useWrite((form: ReceiptForm, request) => receivePurchase(id, form, request));

export const useUnreceivePurchase = (id: string) =>
  useWrite((reason: string, request) => unreceivePurchase(id, reason, request));

export const useCancelPurchase = (id: string) =>
  useWrite((reason: string, request) => cancelPurchase(id, reason, request));

export const useDeletePurchase = () => useWrite(deletePurchase);
