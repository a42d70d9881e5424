import { htmlEscape } from 'escape-goat';

export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | Part[];

function markupOf(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return part === false ? '' : htmlEscape(String(part ?? ''));
}

/** Everything put into it stays text, except the result of another `html`. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Html(strings.map((string, index) => string + markupOf(parts[index])).join(''));
