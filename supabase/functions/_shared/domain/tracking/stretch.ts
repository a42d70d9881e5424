import { metresBetween } from '../geo.ts';
import type { Fix } from './fix.ts';

/** Fixes in time order, at least one. */
export type Stretch = [Fix, ...Fix[]];

export const first = (stretch: Stretch) => stretch[0];
export const last = (stretch: Stretch) => stretch[stretch.length - 1]!;

export const steps = <T>(items: T[]) =>
  items.slice(1).map((item, index) => [items[index]!, item] as const);

export const lengthOf = (fixes: Fix[]) =>
  steps(fixes).reduce((sum, [a, b]) => sum + metresBetween(a, b), 0);

export function splitWhere(fixes: Fix[], breaks: (a: Fix, b: Fix) => boolean): Stretch[] {
  const stretches: Stretch[] = [];
  for (const fix of fixes) {
    const open = stretches.at(-1);
    if (open && !breaks(last(open), fix)) open.push(fix);
    else stretches.push([fix]);
  }
  return stretches;
}
