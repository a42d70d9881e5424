import type { Asking } from './tool.ts';
import { nothingMatches } from './wording.ts';

const MOST_WORDS = 5;

/** Those of the asker's own words that some record has. It says which it leaves out. */
export async function usableSearch(
  typed = '',
  count: (search: string) => Promise<number>,
  asking: Asking,
) {
  if (!typed || (await count(typed)) > 0) return typed;

  const words = typed.split(/\s+/);
  const tried =
    words.length > 1 ? words.filter((word) => word.length > 3).slice(0, MOST_WORDS) : [];
  const counts = await Promise.all(tried.map(count));
  const found = tried.filter((_, index) => counts[index]);
  const lost = words.filter((word) => !found.includes(word));
  if (lost.length > 0) asking.note(nothingMatches(lost.join(' '), asking));
  return found.join(' ');
}
