import { createStore } from 'zustand/vanilla';

export const syncStatus = createStore(() => ({
  triedAt: 0,
  /** Syncs in a row that got no answer. */
  failures: 0,
  actionsSent: 0,
}));
