import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/**
 * Refetches the queries that match `filters`. `invalidateQueries` alone would reuse an initial fetch
 * that is still in flight, whose response may predate the write.
 */
export function invalidateReads(client: QueryClient, filters?: QueryFilters) {
  void client.cancelQueries({ ...filters, predicate: ({ state }) => state.data === undefined });
  return client.invalidateQueries(filters);
}
