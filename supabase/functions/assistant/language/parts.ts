import type { NameKind } from './names.ts';
import { isGlue, type Meaning } from './phrases.ts';
import type { Spelling } from './respell.ts';
import type { Token } from './tokens.ts';

export type Sign =
  | Meaning
  | `${NameKind | 'product'}Name`
  /** Marked as a name, but not one that the company has. */
  | 'stranger'
  | 'period'
  | 'amount'
  | 'quantity'
  | 'number'
  /** A number or quantity that is not a size. */
  | 'count'
  | 'unit'
  | 'code';

/** A word or phrase of a message, with all that it can mean. One with no sign is not understood. */
export interface Part extends Token, Spelling {
  signs: Sign[];
}

export const is = (part: Part | undefined, ...signs: Sign[]) =>
  signs.some((sign) => part?.signs.includes(sign));

export const isUnknown = ({ signs }: Part) => signs.length === 0;

/** It may be left out of an answer without a word. */
export const isIdle = (part: Part) =>
  is(part, 'filler', 'link', 'want') || (!isUnknown(part) && part.signs.every(isGlue));

export const textOf = (parts: Part[]) => parts.map(({ text }) => text).join(' ');

export const typedOf = (parts: Part[]) =>
  parts.map(({ typed, gap }, index) => (index < parts.length - 1 ? typed + gap : typed)).join('');

export interface Run {
  parts: Part[];
  text: string;
  before?: Part;
  after?: Part;
}

/** From the left, joins the longest runs of parts that have no sign yet and that `read` knows. */
export function join(
  parts: Part[],
  longest: number,
  read: (run: Run) => Partial<Part> | false | undefined,
) {
  const joined: Part[] = [];
  for (let start = 0; start < parts.length;) {
    let end = start;
    while (end < Math.min(parts.length, start + longest) && isUnknown(parts[end]!)) end++;

    let part = parts[start]!;
    for (; end > start; end--) {
      const run = parts.slice(start, end);
      const text = textOf(run);
      const found = read({ parts: run, text, before: joined.at(-1), after: parts[end] });
      if (!found) continue;
      const isMine = run.some((each) => each.isMine);
      part = { ...run.at(-1)!, typed: typedOf(run), text, isMine, ...found };
      break;
    }
    joined.push(part);
    start = Math.max(end, start + 1);
  }
  return joined;
}
