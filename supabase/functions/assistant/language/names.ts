import Fuse from 'fuse.js';
import type { Named } from '../../_shared/domain/assistant/draft.ts';
import { nearest } from './spelling.ts';
import { wordsOf } from './tokens.ts';

export const NAME_KINDS = ['person', 'project', 'warehouse'] as const;

export type NameKind = (typeof NAME_KINDS)[number];

export interface Entry extends Named {
  /** A deactivated member, or a finished project. */
  isPast?: boolean;
}

/** The names that the caller may see. Products can be thousands, so only their words are here. */
export type Directory = Record<NameKind, Entry[]> & { productWords: string[] };

/** The entries whose names have all the typed words, or the words that those are slips for. */
export function matchNames<Item extends Entry>(typed: string, entries: Item[]) {
  const byId = entries.filter(({ id }) => id === typed);
  if (byId.length > 0) return { found: byId, isExact: true };

  const names = entries.map((entry) => ({ entry, words: wordsOf(entry.name) }));
  const known = new Set(names.flatMap(({ words }) => words));
  const asked = wordsOf(typed);
  const readings = asked.map((word) => (known.has(word) ? [word] : nearest(word, known)));
  const found = names
    .filter(({ words }) => readings.every((any) => any.some((word) => words.includes(word))))
    .map(({ entry }) => entry);
  const current = found.filter(({ isPast }) => !isPast);
  return {
    found: asked.length === 0 ? [] : current.length > 0 ? current : found,
    isExact: asked.every((word) => known.has(word)),
  };
}

/** Names that are somewhat like the typed one, to offer and never to assume. */
export const similarNames = <Item extends Named>(typed: string, entries: Item[]) =>
  new Fuse(entries, { keys: ['name'], threshold: 0.4, ignoreLocation: true })
    .search(typed.slice(0, 32), { limit: 4 })
    .map(({ item }) => item);
