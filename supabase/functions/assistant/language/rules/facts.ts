import type { Day } from '../../../_shared/domain/time.ts';
import { is, isUnknown, type Part, type Sign } from '../parts.ts';
import { periodOf } from '../periods.ts';
import { CATEGORIES } from '../vocabulary/money.ts';

export const CATEGORY = Object.keys(CATEGORIES) as (keyof typeof CATEGORIES)[];

const SUBJECTS: Sign[] = [
  ...(['task', 'job', 'product', 'stock', 'use', 'usage', 'move', 'price', 'budget'] as const),
  ...([
    'bill',
    'invoice',
    'debt',
    'advance',
    'borrow',
    'pay',
    'cash',
    'inflow',
    'outflow',
  ] as const),
  ...(['expense', 'claim', 'cost', 'spend', 'buy', 'paying', 'purchase'] as const),
  ...CATEGORY,
];

export const isPreamble = (part: Part) =>
  !is(part, 'record') &&
  is(part, 'filler', 'link', 'greeting', 'title', 'me', 'we', 'want', 'period');

/** "I need the overtime" is not about the speaker's own. */
export const isAboutMe = (parts: Part[]) =>
  parts.some((part, index) => part.isMine || (is(part, 'me') && !is(parts[index + 1], 'want')));

export interface Speaker {
  today: Day;
  permissions: readonly string[];
}

function traitsOf(parts: Part[], { today, permissions }: Speaker) {
  const placeOf = (...signs: Sign[]) => {
    const place = parts.findIndex((part) => is(part, ...signs));
    return place < 0 ? Infinity : place;
  };
  const [first, second] = parts.filter((part) => !isPreamble(part));
  const isQuestion = placeOf('question', 'who') < Infinity;
  const isCommand = is(first, 'record') && (!isQuestion || is(second, 'task', 'assign'));
  const person = placeOf('personName');
  const startOf = ({ text }: Part) =>
    periodOf(text.split(' '), { today, looks: 'back' })?.from ?? '';

  return {
    isCommand,
    // After a figure, "daftar" or "cek" belongs to the note.
    isQuestion:
      !isCommand &&
      (isQuestion || placeOf('show', 'most', 'beyond', 'left') < placeOf('amount', 'count')),
    isMine: isAboutMe(parts),
    isAhead: parts.some((part) => is(part, 'period') && startOf(part) > today),
    hasOwnWords: parts.some(
      (part) => isUnknown(part) || is(part, 'productName', 'stranger', 'colon'),
    ),
    // "Ask Budi to …", or "Budi, tolong …".
    tellsSomeone:
      person < Infinity &&
      (is(
        parts.slice(0, person).findLast((part) => !is(part, 'title')),
        'tell',
      ) ||
        (first === parts[person] && /^(tolong|please|suruh)$/.test(parts[person + 1]?.text ?? ''))),
    seesFinance: permissions.includes('finance'),
  };
}

/**
 * What a rule can ask of a sentence: that it has a sign anywhere, as its `first` or `second` telling part,
 * as the subject that it is `about`, or as what it `wants`.
 */
export type Fact =
  Sign | `${'first' | 'second' | 'about' | 'wants'}:${Sign}` | keyof ReturnType<typeof traitsOf>;

export function factsOf(parts: Part[], speaker: Speaker) {
  const [first, second] = parts.filter((part) => !isPreamble(part));
  const wish = parts.findIndex((part) => is(part, 'want'));
  const roles = {
    '': parts,
    'first:': [first],
    'second:': [second],
    // Only the first subject counts, as a note after it may say anything.
    'about:': [parts.find((part) => is(part, ...SUBJECTS))],
    'wants:': wish < 0 ? [] : parts.slice(wish + 1),
  };
  return new Set([
    ...Object.entries(roles).flatMap(([role, each]) =>
      each.flatMap((part) => part?.signs ?? []).map((sign) => role + sign),
    ),
    ...Object.entries(traitsOf(parts, speaker)).flatMap(([trait, holds]) => (holds ? trait : [])),
  ]) as Set<Fact>;
}
