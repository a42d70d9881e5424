import { SCALES, SPOKEN_NUMBERS, UNITS } from './figures.ts';
import { isGlue, PHRASES } from './phrases.ts';
import { nearest, stemsOf } from './spelling.ts';
import { spellings } from './tokens.ts';
import { CALENDAR } from './vocabulary/calendar.ts';
import { SLANG } from './vocabulary/slang.ts';

export const KNOWN_WORDS = new Set(
  [PHRASES, CALENDAR, SPOKEN_NUMBERS, SCALES, UNITS, new Set(['rp', 'idr', 'perak'])]
    .flatMap((table) => [...table.keys()])
    .flatMap((phrase) => phrase.split(' ')),
);

/** For those who ask in English about things that are named in Indonesian. */
const INDONESIAN = spellings({
  utama: 'main',
  klinik: 'clinic',
  perumahan: 'housing',
  rumah: 'house',
  ruko: 'shophouse',
  sekolah: 'school',
  pagar: 'fence',
  putih: 'white',
  hitam: 'black',
  semen: 'cement',
  pasir: 'sand',
  besi: 'rebar steel iron',
  bata: 'brick',
  batu: 'stone gravel',
  beton: 'concrete',
  kayu: 'wood timber lumber',
  tripleks: 'plywood',
  paku: 'nail',
  kawat: 'wire',
  kabel: 'cable',
  pipa: 'pipe',
  cat: 'paint',
  keramik: 'tile ceramic',
});

const COMMON_NOUNS = new Set([...INDONESIAN].flat());

export interface Spelling {
  /** The word as the vocabulary or a name has it. */
  text: string;
  /** It took a guess at a slip, which the answer has to own up to. */
  isGuess?: boolean;
  /** "Gajiku" is "gaji saya". */
  isMine?: boolean;
}

const saysSomething = (word: string) =>
  CALENDAR.has(word) || PHRASES.get(word)?.some((meaning) => !isGlue(meaning));

const everyday = (word: string) => SLANG.get(word) ?? (KNOWN_WORDS.has(word) ? word : undefined);

/** Two words with no space between them: aruskas, bulanlalu. */
function halvesOf(word: string) {
  for (let at = 3; at <= Math.min(word.length - 3, 12); at++) {
    const halves = [word.slice(0, at), word.slice(at)].flatMap((half) => everyday(half) ?? []);
    if (halves.length === 2 && (PHRASES.has(halves.join(' ')) || halves.every(saysSomething)))
      return halves.join(' ');
  }
}

/** With `isName`, the sentence marks the word as a name, so it is never bent into an everyday word. */
export function respell(plain: string, names: Set<string>, isName: boolean): Spelling {
  if (names.has(plain)) return { text: plain };
  if (/n't$/.test(plain)) return { text: 'not' };
  const named = (word: string) => [word, INDONESIAN.get(word) ?? ''].find((it) => names.has(it));
  const exact = everyday(plain);
  if (exact || /^\d/.test(plain)) return { text: exact ?? plain };

  const stems = stemsOf(plain);
  const isMine = plain.endsWith('ku');
  const stem = stems.map((it) => (isName ? named(it) : (everyday(it) ?? named(it)))).find(Boolean);
  if (stem) return { text: stem, isMine };

  // A correctly spelled noun is not a typo, even if the company has no record with that name.
  if (COMMON_NOUNS.has(plain)) return { text: plain };

  const halves = isName ? undefined : halvesOf(plain);
  if (halves) return { text: halves };

  const words = isName ? names : [...names, ...KNOWN_WORDS];
  const bare = plain.replace(/('s|nya|ku)$/, '');
  const near = [...nearest(plain, words), ...(bare === plain ? [] : nearest(bare, words))];
  // Most short words are one slip away from a small word: bank and bang, atap and atau.
  const isLikely = (word: string) =>
    names.has(word) || plain.length > 5 || (word.length > 4 && word.length !== plain.length);
  const guess = near.find(saysSomething) ?? near.find(isLikely);
  return guess ? { text: guess, isGuess: true, isMine } : { text: plain };
}
