import { type Figure, magnitude, nearlyEqual, ONE, sum } from '../figures.ts';
import { distinct } from '../lists.ts';
import { soleValue } from './labels.ts';
import type { Sum } from './sums.ts';

const MOST_ADJUSTMENTS = 7;

const amountsOf = (sums: Sum[], ...kinds: Sum['kind'][]) =>
  sums.filter(({ kind }) => kinds.includes(kind)).map(({ amount }) => amount);

/** Whether adding or taking off some of `steps` leads from one amount to another. */
function leadsTo(from: Figure, steps: Sum[], to: Figure) {
  let reached = [from];
  for (const { amount, kind } of steps.slice(-MOST_ADJUSTMENTS)) {
    const signs = kind === 'tax' ? [1n] : kind === 'less' || kind === 'paid' ? [-1n] : [1n, -1n];
    reached = reached.flatMap((value) => [value, ...signs.map((sign) => value + sign * amount)]);
  }
  return reached.some((value) => nearlyEqual(value, to));
}

const isTotal = ({ kind }: Sum) => kind === 'total' || kind === 'final';
const isStep = ({ kind }: Sum) => !['subtotal', 'total', 'final', 'due'].includes(kind ?? '');

/** PPN is 11% or 12% of the price, and was 10%. */
const isTaxWithin = (total: Figure, { kind, amount, isIncluded }: Sum) =>
  kind === 'tax' &&
  (isIncluded ||
    [10n, 11n, 12n].some((rate) => magnitude((total * rate) / (100n + rate) - amount) <= 2n * ONE));

/** The last total that the arithmetic bears out, or the one that the labels single out. */
function lastTotal(sums: Sum[]) {
  const totals = sums.filter(isTotal);
  const last = totals.at(-1);
  if (!last) return sums.findLast(({ kind }) => kind === 'subtotal');
  const others = totals.filter(({ amount }) => amount !== last.amount);
  const between = (from: Sum) =>
    sums.slice(sums.indexOf(from) + 1, sums.indexOf(last)).filter(isStep);
  const earlier = [
    others.at(-1),
    sums.slice(0, sums.indexOf(last)).findLast(({ kind }) => kind === 'subtotal'),
  ];
  const follows = earlier.some((from) => from && leadsTo(from.amount, between(from), last.amount));
  if (others.length === 0 || follows || sum(others.map(({ amount }) => amount)) === last.amount)
    return last;
  const final = soleValue(amountsOf(totals, 'final'));
  return totals.findLast(({ amount }) => amount === final);
}

/** A total that tax or charges still follow is not the end. The end may have any label. */
function endOf(sums: Sum[], total: Sum) {
  if (total.kind === 'final') return total;
  const after = sums.slice(sums.indexOf(total) + 1);
  const open = after.filter(
    (step) =>
      ['tax', 'more', 'less'].includes(step.kind ?? '') &&
      step.amount > 0n &&
      !isTaxWithin(total.amount, step),
  );
  if (open.length === 0)
    return total.kind === 'subtotal' && !after.some(({ kind }) => kind === 'due')
      ? undefined
      : total;
  const amount = total.amount + sum(amountsOf(open, 'tax', 'more')) - sum(amountsOf(open, 'less'));
  const printed = after.find((step) => !open.includes(step) && nearlyEqual(step.amount, amount));
  const rest = amount - sum(distinct(amountsOf(after, 'paid')));
  const isBorneOut = amountsOf(after, 'due').some((due) => nearlyEqual(due, rest));
  return printed ?? (isBorneOut ? { ...total, amount } : undefined);
}

/** What is left to pay, what was paid before, and whether that was taken off. */
export function totalIn(sums: Sum[]): {
  owed?: Figure;
  paid?: Figure;
  isDeducted?: boolean;
  isSettled?: boolean;
} {
  const found = lastTotal(sums);
  const total = found && endOf(sums, found);
  const dues = distinct(amountsOf(sums, 'due'));
  const [due] = dues;
  const paid = sum(amountsOf(sums, 'paid')) || undefined;
  if (dues.length > 1) return {};
  if (!total) return found && isTotal(found) ? {} : { owed: due, paid, isDeducted: true };

  if (
    due === 0n ||
    (due === undefined && paid && paid >= total.amount && !paidBefore(sums, total))
  ) {
    return { owed: total.amount, isSettled: true };
  }
  if (due === undefined || due === total.amount) {
    return { owed: total.amount, paid, isDeducted: paidBefore(sums, total) };
  }
  const deductions = sums.filter(({ kind }) => kind === 'paid' || kind === 'less');
  return leadsTo(total.amount, deductions, due) ? { owed: due, paid, isDeducted: true } : {};
}

const paidBefore = (sums: Sum[], total: Sum) =>
  sums.slice(0, Math.max(0, sums.indexOf(total))).some(({ kind }) => kind === 'paid');
