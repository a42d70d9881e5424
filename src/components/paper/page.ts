import { i18n } from '@/locales';
import type { Tone } from '@/theme';
import { type Html, html } from './html';
import { styles } from './styles';

/** Those with no value are left out. */
type Lines = { label: string; value: string | false | null | undefined }[];

interface Page {
  company: { name: string; npwp: string | null };
  title: string;
  /** Under the title, such as a number or a period. */
  reference: string;
  stamp?: { label: string; tone: Tone };
  /** Under the letterhead. The first says whom the page is for. */
  facts: Lines;
  body: Html;
}

/** The old 15 digits are written with punctuation, and the new 16 without. */
const npwpText = (npwp: string) =>
  npwp.replace(/^(\d\d)(\d{3})(\d{3})(\d)(\d{3})(\d{3})$/, '$1.$2.$3.$4-$5.$6');

/** The first column is words, and the others are figures. */
export function paperTable(headings: string[], rows: (Html | string)[][]) {
  const kind = (column: number) => (column > 0 ? 'figure' : 'words');
  return html`<table>
    <thead>
      <tr>
        ${headings.map((heading, column) => html`<th class="${kind(column)}">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${row.map((cell, column) => html`<td class="${kind(column)}">${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

/** Sums under a table. The last is the one that matters. */
export const paperTotals = (lines: Lines) =>
  html`<div class="totals">
    ${lines.map(({ label, value }) => value && html`<p><span>${label}</span><span>${value}</span></p>`)}
  </div>`;

const article = ({ company, title, reference, stamp, facts, body }: Page) =>
  html`<article>
    <header>
      <div>
        <strong>${company.name}</strong>
        ${company.npwp && html`<p>NPWP ${npwpText(company.npwp)}</p>`}
      </div>
      <div>
        <h1>${title}</h1>
        <p>${reference}</p>
        ${stamp && html`<p class="stamp ${stamp.tone}">${stamp.label}</p>`}
      </div>
    </header>
    <main>
      <dl>
        ${facts.map(
          ({ label, value }) =>
            value &&
            html`<div>
              <dt>${label}</dt>
              <dd>${value}</dd>
            </div>`,
        )}
      </dl>
      ${body}
    </main>
  </article>`;

/** An A4 document under the company's letterhead, for `sharePdf`. Each page starts a new sheet. */
export const paperPage = (...pages: Page[]) =>
  html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${pages[0]?.title} ${pages[0]?.reference}</title>
        ${styles}
      </head>
      <body>
        ${pages.map(article)}
      </body>
    </html>`.markup;
