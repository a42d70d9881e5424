import { useIsFetching } from '@tanstack/react-query';
import { useState } from 'react';

const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

/** Queued items, and those just sent until the reads that will hold them are back, so none blinks. */
export function useUntilRead<Item extends { id: string; refusal?: string }>(queued: Item[]) {
  const isReading = useIsFetching({ predicate: ({ meta }) => !meta?.fleeting }) > 0;
  const [shown, setShown] = useState(queued);
  const sent = isReading
    ? shown.filter(({ id, refusal }) => !refusal && !idsOf(queued).includes(id))
    : [];
  const items = [...sent, ...queued];
  if (idsOf(items).join() !== idsOf(shown).join()) setShown(items);
  return items;
}
