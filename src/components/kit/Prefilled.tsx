import { type ReactNode, useState } from 'react';
import { Refusal } from '@domain/refusal';
import { Loaded, type Reading, Spinner } from './Loaded';
import { Screen } from './Screen';

interface Props<T> {
  title: string;
  query: Reading<T> & { isFetchedAfterMount: boolean };
  children: (data: T) => ReactNode;
}

/** Holds a form back until its values are fresh. Saving cached ones would undo somebody's change. */
export function Prefilled<T>({ title, query, children }: Props<T>) {
  const [isFresh, setFresh] = useState(false);
  if (query.isFetchedAfterMount && !isFresh) setFresh(true);

  if (isFresh && query.data !== undefined && !(query.error instanceof Refusal))
    return children(query.data);
  return (
    <Screen title={title} width="form">
      <Loaded query={query}>{() => <Spinner />}</Loaded>
    </Screen>
  );
}
