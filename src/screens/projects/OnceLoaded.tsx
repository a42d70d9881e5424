import type { ReactNode } from 'react';
import { Loaded, Screen } from '@/components/kit';
import type { Reading } from '@/components/kit/Loaded';

/** Holds a form back until what it starts from has been read. */
export function OnceLoaded<T>({
  title,
  query,
  children,
}: {
  title: string;
  query: Reading<T>;
  children: (data: T) => ReactNode;
}) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title} width="form">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
