import type { Fix } from '@domain/tracking/fix';

/**
 * When each fix reached the app. A trace does not say, and some of its fixes are wrongly dated, so
 * the phone's clock is taken to be the longest chain of timestamps that never runs backwards.
 */
export function deliveryTimes(fixes: Fix[]): number[] {
  const chainEnds: number[] = [];
  const previous: (number | undefined)[] = [];
  fixes.forEach(({ at }, index) => {
    if (at <= 0) return;
    const length = chainEnds.findLastIndex((end) => fixes[end]!.at <= at) + 1;
    previous[index] = chainEnds[length - 1];
    chainEnds[length] = index;
  });

  const times: number[] = [];
  let link = chainEnds.at(-1);
  let now = fixes[link ?? 0]?.at ?? 0;
  for (let index = fixes.length - 1; index >= 0; index--) {
    if (index === link) {
      now = fixes[index]!.at;
      link = previous[index];
    }
    times.push(now);
  }
  return times.reverse();
}
