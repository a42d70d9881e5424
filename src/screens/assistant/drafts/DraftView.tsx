import type { ComponentType } from 'react';
import type { Draft } from '@domain/assistant/draft';
import type { DraftProps } from './DraftCard';
import { AdvanceDraft, BillDraft, ExpenseDraft } from './money';
import { ProductsDraft, TaskDraft, UsageDraft } from './work';

/** Each passes its draft through the schema and the hook of the ordinary form. */
const VIEWS: { [Kind in Draft['kind']]: ComponentType<DraftProps<Kind>> } = {
  expense: ExpenseDraft,
  advance: AdvanceDraft,
  usage: UsageDraft,
  task: TaskDraft,
  products: ProductsDraft,
  bill: BillDraft,
};

export function DraftView(props: DraftProps) {
  const View = VIEWS[props.draft.kind] as ComponentType<DraftProps>;
  return <View {...props} />;
}
