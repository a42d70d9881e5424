import { tidy } from '../text.ts';

/** Text as a PDF draws it: a letter, a word or a line. `y` is its baseline, and grows downwards. */
export interface Piece {
  text: string;
  left: number;
  width: number;
  y: number;
  size: number;
}

/** Words that stand together, such as a label, a value or a table's cell. */
export interface Phrase {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
}

/** Its lines from the top, each with its phrases from the left. */
export type Page = Phrase[][];

// In font sizes.
const WORD_GAP = 0.12;
const PHRASE_GAP = 0.75;
const BASELINE_SLACK = 0.3;

function linesOf(pieces: Piece[]) {
  const lines: Piece[][] = [];
  for (const piece of pieces.toSorted((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    const first = line?.[0];
    if (first && piece.y - first.y <= BASELINE_SLACK * Math.min(piece.size, first.size)) {
      line.push(piece);
    } else lines.push([piece]);
  }
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}

/** A colon belongs to the label before it and "Rp" to the figure after it, however far apart. */
const belongsTo = (phrase: Phrase, { text, left, size }: Piece) =>
  left - phrase.right < PHRASE_GAP * Math.min(size, phrase.size) ||
  text.startsWith(':') ||
  (/^\(?-?(rp\.?|idr|usd|\$)$/i.test(phrase.text) && /^[-(\d]/.test(text));

function joined(line: Piece[]) {
  const phrases: Phrase[] = [];
  for (const [index, piece] of line.entries()) {
    const { text, left, width, y, size } = piece;
    const before = line[index - 1];
    // Some printers make bold by drawing twice.
    if (before?.text === text && left - before.left < WORD_GAP * size) continue;
    const phrase = phrases.at(-1);
    if (phrase && belongsTo(phrase, piece)) {
      phrase.text += (left - phrase.right > WORD_GAP * size ? ' ' : '') + text;
      phrase.right = left + width;
    } else phrases.push({ text, left, right: left + width, y, size });
  }
  return phrases;
}

/** Splits at bars and bullets, and closes up "I N V O I C E". */
function separated(phrase: Phrase): Phrase[] {
  const letterWidth = (phrase.right - phrase.left) / phrase.text.length;
  return [...phrase.text.matchAll(/[^|│•·]+/g)].flatMap(({ 0: part, index }) => {
    const text = tidy(part).replace(/^(\p{L} ){3,}\p{L}\b/u, (word) => word.replaceAll(' ', ''));
    const left = phrase.left + index * letterWidth;
    return text && !/^[-=_+*.─ ]{4,}$/.test(text)
      ? { ...phrase, text: text.slice(0, 300), left, right: left + part.length * letterWidth }
      : [];
  });
}

export const pageOf = (pieces: Piece[]): Page =>
  linesOf(pieces)
    .map((line) => joined(line).flatMap(separated))
    .filter((line) => line.length > 0);

const middleOf = ({ y, size }: Phrase) => y - size / 3;

export const overlap = (a: Pick<Phrase, 'left' | 'right'>, b: Pick<Phrase, 'left' | 'right'>) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** A phrase with a way to its neighbours. */
export class Spot {
  readonly text: string;

  constructor(
    readonly phrase: Phrase,
    readonly page: Page,
    readonly lineIndex: number,
  ) {
    this.text = phrase.text;
  }

  private near(from: number, to: number) {
    const first = Math.max(0, this.lineIndex + from);
    return this.page
      .slice(first, this.lineIndex + to + 1)
      .flatMap((line, at) => line.map((phrase) => new Spot(phrase, this.page, first + at)));
  }

  /** A value in larger type than its label has another baseline, but about the same middle. */
  private beside() {
    const own = this.phrase;
    return this.near(-3, 3)
      .filter(
        ({ phrase, lineIndex }) =>
          lineIndex === this.lineIndex ||
          Math.abs(middleOf(phrase) - middleOf(own)) < 0.5 * Math.max(phrase.size, own.size),
      )
      .sort((a, b) => a.phrase.left - b.phrase.left);
  }

  after() {
    return this.beside().filter(
      ({ phrase }) => phrase.left >= this.phrase.right - 1 && phrase !== this.phrase,
    );
  }

  before() {
    return this.beside().findLast(
      ({ phrase }) => phrase.right <= this.phrase.left + 1 && phrase !== this.phrase,
    );
  }

  private isStackedWith = ({ phrase }: Spot) =>
    overlap(phrase, this.phrase) > 0 &&
    Math.abs(phrase.y - this.phrase.y) < 3.2 * Math.max(phrase.size, this.phrase.size);

  below() {
    return this.near(1, 6).find(this.isStackedWith);
  }

  above() {
    return this.near(-6, -1).findLast(this.isStackedWith);
  }
}

export const spotsOf = (page: Page) =>
  page.flatMap((line, index) => line.map((phrase) => new Spot(phrase, page, index)));
