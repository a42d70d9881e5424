import { dayAfter, type Period } from '../../_shared/domain/time.ts';
import { periodShape, type Viewpoint } from './period-shapes.ts';
import { CALENDAR } from './vocabulary/calendar.ts';

/** Either end may leave out what the other says: "1–5 January", "Jan 1 to 5". */
function range(start: string, end: string, view: Viewpoint) {
  const endWords = end.split(' ');
  const starts = endWords.map((_, index) => [start, ...endWords.slice(index + 1)].join(' '));
  const fullEnd = /^\d\d?$/.test(end)
    ? start.replace(/\d\d?$/, end)
    : end.replace(/^now$/, 'today');
  if (fullEnd === start && end !== start) return undefined;

  let result: null | undefined;
  for (const [startLooks, endLooks] of [
    [view.looks, view.looks],
    ['back', 'ahead'],
  ] as const) {
    const last = periodShape(fullEnd, { ...view, looks: endLooks });
    for (const text of starts) {
      const first = periodShape(text, { ...view, looks: startLooks });
      if (first && last && first.from <= last.to) return { from: first.from, to: last.to };
      if (first !== undefined && last !== undefined) result = null;
    }
  }
  return result;
}

function openEnded(edge: string, rest: string, { today, looks }: Viewpoint) {
  if (edge === 'since') {
    const first = periodShape(rest, { today, looks: 'back' });
    return first && (first.from <= today ? { from: first.from, to: today } : undefined);
  }
  const last = looks === 'ahead' ? periodShape(rest, { today, looks }) : undefined;
  if (!last) return last;
  const to = edge === 'before' ? dayAfter(last.from, -1) : last.to;
  return to >= today ? { from: today, to } : undefined;
}

/** Reads words that are a period and nothing else. Undefined if they are none, null if it cannot be. */
export function periodOf(words: string[], view: Viewpoint): Period | null | undefined {
  const terms = words.map((word) => CALENDAR.get(word) ?? (/^\d/.test(word) ? word : undefined));
  if (terms.includes(undefined) || !terms[0] || !terms.at(-1)) return undefined;
  // "Minggu" is a week, but "hari Minggu" is Sunday.
  const text = terms
    .filter(Boolean)
    .join(' ')
    .replaceAll(/\bday week\b/g, 'sun');

  const [, start, end] =
    /^between (.+) and (.+)$/.exec(text) ??
    /^(?:between |since )?(.+?) (?:to|until) (?!date$)(.+)$/.exec(text) ??
    [];
  if (start && end) return range(start, end, view);

  const [, edge, rest] = /^(since|until|before) (.+)$/.exec(text) ?? [];
  return edge && rest ? openEnded(edge, rest, view) : periodShape(text, view);
}
