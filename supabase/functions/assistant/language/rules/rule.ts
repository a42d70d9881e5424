import type { Fact } from './facts.ts';

type Facts = ReadonlySet<Fact>;

interface Condition {
  holds: (facts: Facts) => boolean;
  and(...anyOf: Fact[]): Condition;
  unless(...anyOf: Fact[]): Condition;
}

const condition = (holds: Condition['holds']): Condition => ({
  holds,
  and: (...anyOf) => condition((facts) => holds(facts) && anyOf.some((it) => facts.has(it))),
  unless: (...anyOf) => condition((facts) => holds(facts) && !anyOf.some((it) => facts.has(it))),
});

/** `when(a, b).and(c).unless(d, e)` is (a or b) and c, and neither d nor e. */
export const when = condition(() => true).and;

/** The first line with a condition that holds decides. */
export const firstOf =
  <Result>(lines: [Result, ...Condition[]][]) =>
  (facts: Facts) =>
    lines.find(([, ...conditions]) => conditions.some(({ holds }) => holds(facts)))?.[0];
