import { button } from './browser';

/** Presses a button that prints, and gives the PDF that the print dialog would save. */
export async function printed(page, label, path?) {
  await button(page, label).click();
  const html = await page.locator('iframe').last().getAttribute('srcdoc');
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const pdf = await sheet.pdf({ path, preferCSSPageSize: true });
  await sheet.close();
  return pdf;
}
