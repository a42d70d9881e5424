import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { read, utils } from '@e965/xlsx';
import { button, expect } from './browser';

/** Clicks the button named `label`, and returns the PDF that the print dialog would save. */
export async function printPdf(page, label, outputPath?) {
  const frames = page.locator('iframe');
  const frameCount = await frames.count();
  await button(page, label).click();
  const html = await frames.nth(frameCount).getAttribute('srcdoc');
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ path: outputPath, preferCSSPageSize: true });
  await printPage.close();
  return pdf;
}

// It runs in Deno, because PDF.js needs a newer runtime than Node 20.
const EXTRACT_TEXT_SCRIPT = `
  import { extractText } from 'unpdf';
  const { text } = await extractText(await new Response(Deno.stdin.readable).bytes());
  console.log(JSON.stringify(text));`;

/** Returns the text of each printed page, with whitespace collapsed. */
export async function printPdfText(page, label) {
  const input = await printPdf(page, label);
  const output = execFileSync('deno', ['eval', '--no-lock', EXTRACT_TEXT_SCRIPT], { input });
  return JSON.parse(output).map((pageText) => pageText.replace(/\s+/g, ' '));
}

/** Returns the rows of each sheet that the button downloads. Fails if any cell is a formula. */
export async function downloadSheets(page, label) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, label).click(),
  ]);
  const sheets = Object.values(read(await readFile(await download.path())).Sheets);
  expect(sheets.flatMap(Object.values).filter((cell) => cell.f)).toEqual([]);
  return sheets.map((sheet) => utils.sheet_to_json(sheet, { header: 1, defval: null }));
}
