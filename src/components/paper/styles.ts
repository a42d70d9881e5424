import { theme } from '@/theme';
import { Html } from './html';

const { colors, tones } = theme;

const stamps = Object.entries(tones)
  .map(([tone, { text, fill }]) => `.stamp.${tone} { color: ${text}; background: ${fill}; }`)
  .join('\n');

export const styles = new Html(`<style>
  @page { size: A4; margin: 48pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    font: 10pt/1.45 -apple-system, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${colors.body};
    overflow-wrap: anywhere;
  }
  h1, h2, strong, dd { color: ${colors.heading}; }
  h2 { font-size: 11pt; margin-bottom: 4pt; break-after: avoid; }
  article + article { break-before: page; }
  main > * { margin-top: 22pt; }
  small, dt, thead th { font-size: 8.5pt; font-weight: normal; color: ${colors.hint}; }

  header { display: flex; gap: 24pt; padding-bottom: 14pt; border-bottom: 2pt solid ${colors.accent}; }
  header > :first-child { flex: 3; }
  header > :last-child { flex: 2; text-align: right; }
  header strong, h1 { font-size: 18pt; line-height: 1.25; }

  dl { display: flex; flex-wrap: wrap; gap: 12pt 32pt; }
  dl > :first-child { flex: 1 1 35%; }
  dd { font-size: 11pt; font-weight: bold; }

  table { width: 100%; border-collapse: collapse; }
  tr, .totals, .box { break-inside: avoid; }
  th, td { padding: 7pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${colors.divider}; }
  thead th { border-bottom: 1pt solid ${colors.heading}; }
  .figure { width: 1%; padding-left: 20pt; text-align: right; white-space: nowrap; }

  .totals { width: 60%; margin: 8pt 0 0 auto; }
  .totals p { display: flex; justify-content: space-between; gap: 16pt; padding: 4pt 0; }
  .totals p:last-child {
    margin-top: 4pt;
    padding-top: 8pt;
    border-top: 1pt solid;
    font-size: 13pt;
    font-weight: bold;
    color: ${colors.heading};
  }
  .totals p:only-child { margin: 0; border: 0; }

  .prose { white-space: pre-line; }
  .box { padding: 12pt 14pt; border-radius: 10pt; background: ${colors.card}; }
  .stamp { display: inline-block; margin-top: 6pt; padding: 3pt 10pt; border-radius: 12pt; font-weight: bold; }
  ${stamps}
</style>`);
