export interface Token {
  /** As it stands in the message. */
  typed: string;
  /** The spaces and punctuation that follow it. */
  gap: string;
  /** In lower case, without accents. */
  plain: string;
}

const TOKEN = new RegExp(
  [
    String.raw`\d{4}-\d\d-\d\d|\d\d?-\d\d?-\d{4}|\d\d?/\d\d?(?:/\d{2,4})?(?![\d/])`,
    // A code, such as SMN-50 or 041/INV/2027.
    String.raw`\p{L}+(?:[-/]\p{L}+)*[-/]\d\w*(?:[-/]\w+)*|\d+(?:/\w+){2,}`,
    String.raw`\d\d?(?:st|nd|rd|th)\b|\d+(?:[.,]\d+)*(?:[.,]-)?`,
    String.raw`s[/.]d\b|rp(?=\d)`,
    // One digit may end a word: barang2, m3, Q1.
    String.raw`[\p{L}\p{M}]+(?:['’]\p{L}+|[1-4²³](?![\d\p{L}]|[.,]\d))?`,
    String.raw`\.\.|(?<!\p{L})[-–]|[-–](?!\p{L})|[?@&<>:]`,
  ]
    .join('|')
    .replace(/.+/, '($&)'),
  'iu',
);

const plainOf = (text: string) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').replace('’', "'").replace('–', '-').toLowerCase();

export function tokensOf(text: string): Token[] {
  const pieces = text.split(TOKEN);
  return pieces.flatMap((typed, index) =>
    index % 2 === 1 ? [{ typed, gap: pieces[index + 1] ?? '', plain: plainOf(typed) }] : [],
  );
}

export const wordsOf = (text: string) => tokensOf(text).map(({ plain }) => plain);

/** From `{ word: 'its other spellings' }`, a map that takes each of them to that word. */
export const spellings = (table: Record<string, string>) =>
  new Map(
    Object.entries(table).flatMap(([word, others]) =>
      others
        .trim()
        .split(/\s+/)
        .map((other) => [other, word] as const),
    ),
  );
