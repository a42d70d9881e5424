import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { invalidateReads } from '@/context/invalidate';
import { useRef } from 'react';
import { useMember } from '@/context/MemberProvider';
import { newId } from '@/device/ids';
import { syncWithin } from '@/sync/sync';
import { SECOND } from '@domain/time';

/** Reads for the open company: cached at once, and refreshed whenever its screen comes into view. */
export function useRead<T>(
  key: unknown[],
  load: (companyId: string) => Promise<T>,
  options?: Omit<UseQueryOptions<T>, 'queryKey' | 'queryFn'>,
) {
  const { company } = useMember();
  return useQuery({
    queryKey: key,
    queryFn: () => load(company.id),
    subscribed: useIsFocused(),
    ...options,
  });
}

export function useRefreshAll() {
  const client = useQueryClient();
  return () => Promise.all([syncWithin(10 * SECOND), invalidateReads(client)]);
}

/** An online write. Its `id` stays the same until it succeeds, so that a retry never counts twice. */
export function useWrite<Input, Result>(
  write: (input: Input, request: { id: string; companyId: string }) => Promise<Result>,
) {
  const { company } = useMember();
  const client = useQueryClient();
  const id = useRef<string>(undefined);

  return async (input: Input) => {
    const result = await write(input, { id: (id.current ??= newId()), companyId: company.id });
    id.current = undefined;
    void invalidateReads(client);
    return result;
  };
}
