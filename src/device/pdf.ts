import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFile } from './share';

// In points.
const A4 = { width: 595, height: 842 };
// For iOS. Android and browsers take theirs from the page's own styles.
const margins = { top: 48, right: 48, bottom: 48, left: 48 };

/** Hands a page to the share sheet as a PDF. A browser opens its print dialog, which saves one. */
export async function sharePdf(name: string, html: string) {
  const { uri } = await printToFileAsync({ html, ...A4, margins, textZoom: 100 });
  const printed = new File(uri);
  const bytes = await printed.arrayBuffer();
  printed.delete();
  await shareFile(`${name}.pdf`, bytes, 'application/pdf');
}
