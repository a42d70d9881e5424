import type { Day } from '../../_shared/domain/time.ts';
import { amount, bareFigure, quantity, spokenNumber } from './figure-parts.ts';
import { isNumber, UNITS } from './figures.ts';
import { type Directory, NAME_KINDS } from './names.ts';
import { is, isIdle, join, type Part, type Run, type Sign, typedOf } from './parts.ts';
import { periodOf } from './periods.ts';
import { isGlue, OPPOSITES, PHRASES } from './phrases.ts';
import { KNOWN_WORDS, respell } from './respell.ts';
import { stemsOf } from './spelling.ts';
import { type Token, tokensOf, wordsOf } from './tokens.ts';

const means = (word: string | undefined, sign: Sign) =>
  PHRASES.get(word ?? '')?.some((meaning) => meaning === sign) ?? false;

/** After "Pak", or with a capital that neither starts a sentence nor is on every word. */
function looksLikeName({ typed }: Token, before: Token | undefined, message: string) {
  if (!before || /[.!?\n]/.test(before.typed + before.gap)) return false;
  return (
    means(before.plain, 'title') || (/^\p{Lu}\p{Ll}{2}/u.test(typed) && / \p{Ll}/u.test(message))
  );
}

/** "Belum lunas" means unpaid. A "not" that turns nothing is a question tag, as in "masuk gak?". */
function negate(parts: Part[]) {
  const result = [...parts];
  parts.forEach((part, index) => {
    if (!is(part, 'not')) return;
    let next = index + 1;
    while (
      /^(pernah|bisa|sempat|ikut|di|saya|kami|yet|been|be|get|fully)$/.test(parts[next]?.text ?? '')
    )
      next++;
    const target = parts[next];
    const signs = target?.signs.flatMap((sign) => OPPOSITES.get(sign) ?? []) ?? [];
    if (target && signs.length > 0)
      result[next] = { ...target, signs, typed: typedOf(parts.slice(index, next + 1)) };
    const isTag =
      !target ||
      isIdle(target) ||
      is(target, 'period', 'personName') ||
      parts[next - 1]?.text === 'di';
    if (signs.length > 0 || isTag) result[index] = { ...part, signs: ['filler'] };
  });
  return result;
}

/** Splits a message into the names, figures, periods and phrases that it is made of. */
export function readSentence(message: string, directory: Directory, today: Day) {
  const names = NAME_KINDS.map((kind) => ({
    sign: `${kind}Name` as const,
    each: directory[kind].map(({ name }) => wordsOf(name)),
  }));
  const productWords = new Set(directory.productWords.flatMap(wordsOf));
  const nameWords = new Set([...names.flatMap(({ each }) => each.flat()), ...productWords]);

  const nameSigns = (words: string[]): Sign[] =>
    words.every((word) => nameWords.has(word))
      ? names
          .filter(({ each }) => each.some((name) => words.every((word) => name.includes(word))))
          .map(({ sign }) => sign)
      : [];
  const signed = (signs: Sign[] = []) => signs.length > 0 && { signs };
  const isPeriod = (text: string) =>
    periodOf(text.split(' '), { today, looks: 'ahead' }) !== undefined;

  function longName({ parts, after }: Run) {
    const words = parts.map(({ text }) => text);
    if (words.length < 2 || words.every((word) => KNOWN_WORDS.has(word) || isNumber(word)))
      return false;
    // Budi Hari Santoso does not take the "hari" of "Budi hari ini".
    return !isPeriod(`${words.at(-1)} ${after?.text}`) && signed(nameSigns(words));
  }

  function period({ text, before, after }: Run) {
    const context = `${before?.text} ${text}`;
    const isSomethingElse =
      /^(lebih dari|kurang dari|than|over|atas|bawah|dari) \d+ \w+$|^(berapa|jumlah|total) hari minggu/.test(
        context,
      ) ||
      (text === 'may' && !/^(in|for|of|during) /.test(context)) ||
      /^(first|second|pertama|kedua)$/.test(text) ||
      (/^\d+(\/\d+)?$/.test(text) &&
        (productWords.has(before?.text ?? '') || UNITS.has(after?.text ?? '')));
    return !isSomethingElse && isPeriod(text) && signed(['period']);
  }

  /** An everyday word that the sentence marks as a name: "Pak Untung", "proyek gudang". */
  function markedName({ parts: [part], text, before }: Run) {
    const isProject = means(before?.text, 'project') && !PHRASES.get(text)?.some(isGlue);
    const isPerson = looksLikeName(part!, before, message);
    const signs = KNOWN_WORDS.has(text) ? nameSigns([text]) : [];
    return signed(
      signs.filter((sign) =>
        sign === 'personName' ? isPerson : sign === 'projectName' && isProject,
      ),
    );
  }

  const shortName = ({ text }: Run) =>
    signed([...nameSigns([text]), ...(productWords.has(text) ? ['productName' as const] : [])]);

  const stranger = ({ parts: [part], before }: Run) =>
    (looksLikeName(part!, before, message) ||
      before?.text === 'proyek' ||
      part!.plain.endsWith("'s")) &&
    signed(['stranger']);

  const words = tokensOf(message).map((token, index, all): Part => {
    const isName = looksLikeName(token, all[index - 1], message);
    return { ...token, ...respell(token.plain, nameWords, isName), signs: [] };
  });

  const steps: [longest: number, read: Parameters<typeof join>[2]][] = [
    [
      2,
      ({ text }) =>
        /^di \w+$/.test(text) &&
        KNOWN_WORDS.has(text.replace(' ', '')) && { text: text.replace(' ', '') },
    ],
    [6, longName],
    [6, spokenNumber],
    [8, amount],
    [12, period],
    [3, quantity],
    [1, markedName],
    [5, ({ text }) => signed(PHRASES.get(text))],
    [1, bareFigure],
    [1, shortName],
    // A word that is known from a longer phrase has kept its affixes so far.
    [
      1,
      ({ text }) =>
        KNOWN_WORDS.has(text) &&
        signed(
          stemsOf(text)
            .map((stem) => PHRASES.get(stem))
            .find(Boolean),
        ),
    ],
    [1, stranger],
  ];
  const parts = steps.reduce((sofar, [longest, read]) => join(sofar, longest, read), words);
  return { parts: negate(parts), guesses: words.filter(({ isGuess }) => isGuess) };
}
