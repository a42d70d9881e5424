import type { WordKey } from '@/locales';
import type { PurchaseStatus } from '@domain/purchases';

const WORDS: Partial<Record<PurchaseStatus, WordKey>> = {
  draft: 'expenses.saved.draft',
  submitted: 'purchases.submitted',
  ordered: 'purchases.ordered',
};

/** A retry may find that the purchase has moved on. */
export const savedWords = (status: PurchaseStatus) => WORDS[status] ?? 'common.saved';
