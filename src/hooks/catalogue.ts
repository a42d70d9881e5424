import { queryOptions, replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useMay, useMember } from '@/context/MemberProvider';
import { dropCatalogue, readCatalogue, storeCatalogue } from '@/db/catalogue';
import { fetchCatalogueChanges, fetchProductByCode } from '@/services/stock';
import type { Membership } from '@domain/account';
import { type Catalogue, findByCode, sortedProducts, withChanges } from '@domain/catalogue';
import { type PickedProduct, STOCK_PERMISSIONS } from '@domain/stock';
import { MINUTE } from '@domain/time';

const CHECK_INTERVAL = 15 * MINUTE;

/** It has its own place in storage, as it would crowd everything else out of the read cache. */
const catalogueQuery = ({ id: memberId, company }: Membership) =>
  queryOptions({
    queryKey: ['catalogue'],
    meta: { fleeting: true },
    structuralSharing: false,
    async queryFn({ client, queryKey, signal }) {
      const shown = client.getQueryData<Catalogue>(queryKey);
      let known = shown ?? (await readCatalogue(memberId)) ?? undefined;
      do {
        // What the phone has serves at once, whether or not the rest arrives.
        if (known !== shown) client.setQueryData(queryKey, known, { updatedAt: 0 });
        const changes = await fetchCatalogueChanges(company.id, known?.revision ?? 0);
        const next = replaceEqualDeep(known, withChanges(known, changes));
        if (signal.aborted) return next;
        if (next !== known) await storeCatalogue(memberId, next);
        known = next;
      } while (!known.complete);
      return known;
    },
  });

/** The products, warehouses and projects on this phone. Past `staleTime`, it asks what has changed. */
export const useCatalogue = ({ staleTime = MINUTE } = {}) =>
  useQuery({ ...catalogueQuery(useMember()), staleTime });

/** Keeps the catalogue on the phone, so that it is there before the signal goes. */
export function useCatalogueUpkeep() {
  const member = useMember();
  const enabled = useMay(...STOCK_PERMISSIONS);
  useQuery({
    ...catalogueQuery(member),
    enabled,
    staleTime: CHECK_INTERVAL,
    refetchInterval: ({ state }) => (state.data?.complete ? CHECK_INTERVAL : MINUTE),
    notifyOnChangeProps: [],
  });
  useEffect(() => {
    if (!enabled) void dropCatalogue(member.id);
  }, [enabled, member.id]);
}

/** Every product by name. Sorting thousands takes a moment, so it waits until it is `enabled`. */
export function useProductsOnPhone({ enabled = true } = {}) {
  const rows = useCatalogue().data?.products;
  return useMemo(() => (enabled && rows ? sortedProducts(rows) : []), [enabled, rows]);
}

export type CodeResult =
  | { status: 'found' | 'archived'; product: PickedProduct }
  | { status: 'unknown' | 'unknownOffline'; code: string };

/** Looks on the phone first. The server is asked only about a code that is not there. */
export function useCodeLookUp() {
  const { company } = useMember();
  const products = useCatalogue().data?.products ?? [];

  return async (code: string): Promise<CodeResult> => {
    const known = findByCode(products, code);
    if (known) return { status: 'found', product: known };
    return fetchProductByCode(company.id, code).then(
      (product) =>
        product
          ? { status: product.archived ? 'archived' : 'found', product }
          : { status: 'unknown', code },
      () => ({ status: 'unknownOffline', code }),
    );
  };
}
