import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { groupBy } from '../lists.ts';
import { parsing, LIMITS, Unreadable } from '../unreadable.ts';
import type { Piece } from './layout.ts';

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;
type Page = Awaited<ReturnType<Pdf['getPage']>>;
type TextContent = Awaited<ReturnType<Page['getTextContent']>>;

/** In quarter turns. Text that slants, such as a stamp, comes to no whole number. */
const turnOf = ([a = 1, b = 0]: number[]) =>
  (Math.round((Math.atan2(b, a) / Math.PI) * 20 + 40) % 40) / 10;

/** What is typed into a form's fields is not part of the page's text. */
async function filledFields(page: Page): Promise<Piece[]> {
  return (await page.getAnnotations()).flatMap(({ fieldType, fieldValue, rect }) => {
    if (fieldType !== 'Tx' || typeof fieldValue !== 'string') return [];
    const [left, bottom, right, top] = rect;
    const size = Math.min(10, top - bottom);
    const width = Math.min(right - left, (fieldValue.length * size) / 2);
    return { text: fieldValue.slice(0, 200), left, width, y: size / 3 - (top + bottom) / 2, size };
  });
}

async function piecesOf(page: Page, count: (letters: number) => void): Promise<Piece[]> {
  const items = [];
  for await (const chunk of page.streamTextContent() as AsyncIterable<TextContent>) {
    for (const item of chunk.items) {
      if (!('str' in item) || !item.str.trim()) continue;
      count(item.str.length);
      items.push(item);
    }
  }

  // The page is read the way that most of its text runs.
  const byTurn = [...groupBy(items, ({ transform }) => turnOf(transform))];
  const [turn = 0, upright = []] = byTurn.sort(([, a], [, b]) => b.length - a.length)[0] ?? [];
  const [cos, sin] = [Math.cos((turn * Math.PI) / 2), Math.sin((turn * Math.PI) / 2)];
  const printed = upright.map(({ str, width, transform: [, , c, d, x, y] }) => ({
    text: str,
    left: x * cos + y * sin,
    width,
    y: x * sin - y * cos,
    size: Math.hypot(c, d),
  }));
  return [...printed, ...(await filledFields(page))];
}

/** The text on each page. It runs no script and fetches nothing that the file names. */
export async function pagesOf(bytes: Uint8Array) {
  await getResolvedPDFJS();
  return parsing(async () => {
    const pdf = await getDocumentProxy(bytes.slice(), { verbosity: 0, stopAtErrors: true }).catch(
      (error) => {
        throw error.name === 'PasswordException' ? new Unreadable('locked') : error;
      },
    );
    let letters = 0;
    function count(more: number) {
      if ((letters += more) > LIMITS.letters) throw new Unreadable('pdfTooLarge');
    }
    try {
      if (pdf.numPages > LIMITS.pages) throw new Unreadable('tooManyPages');
      const pages = [];
      for (let number = 1; number <= pdf.numPages; number++) {
        pages.push(await piecesOf(await pdf.getPage(number), count));
      }
      return pages;
    } finally {
      await pdf.loadingTask.destroy();
    }
  });
}
