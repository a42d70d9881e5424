import { GLUE, MODIFIERS } from './vocabulary/glue.ts';
import { CATEGORIES, MONEY } from './vocabulary/money.ts';
import { WORK } from './vocabulary/work.ts';

const VOCABULARY = { ...GLUE, ...MODIFIERS, ...WORK, ...MONEY, ...CATEGORIES };

export type Meaning = keyof typeof VOCABULARY;

function wordings(pattern: string) {
  return pattern.split(/\s+/).reduce(
    (starts, slot) => {
      const options = slot.replace(/(?<=.)\?$/, '/').split('/');
      return starts.flatMap((start) => options.map((option) => `${start} ${option}`.trim()));
    },
    [''],
  );
}

/** Every phrase, with all that it can mean. */
export const PHRASES = new Map<string, Meaning[]>();

for (const meaning of Object.keys(VOCABULARY) as Meaning[]) {
  for (const phrase of VOCABULARY[meaning].split(/,\s+/).flatMap(wordings)) {
    PHRASES.set(phrase, [...(PHRASES.get(phrase) ?? []), meaning]);
  }
}

export const isGlue = (meaning: string) => Object.hasOwn(GLUE, meaning);

/** What "not" turns a meaning into. */
export const OPPOSITES = new Map<string, Meaning>([
  ['attendance', 'absent'],
  ['present', 'absent'],
  ['working', 'absent'],
  ['work', 'absent'],
  ['wentHome', 'working'],
  ['late', 'onTime'],
  ['onTime', 'late'],
  ['done', 'open'],
  ['inProgress', 'todo'],
  ['paid', 'unpaid'],
  ['paying', 'unpaid'],
  ['receivable', 'receivable'],
  ['approval', 'pending'],
  ['approved', 'pending'],
]);
