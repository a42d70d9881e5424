import { buffer } from 'node:stream/consumers';
import { utils, write } from '@e965/xlsx';
import PDFDocument from 'pdfkit';

export function buildWorkbook(rows, bookType = 'xlsx') {
  const workbook = utils.book_new(utils.aoa_to_sheet(rows), 'Sheet1');
  return write(workbook, { type: 'buffer', bookType, compression: true });
}

/** Each line is a list of cells, which are set in four columns. `options` go to PDFKit. */
export function buildPdf(lines, { pageCount = 1, ...options } = {}) {
  const document = new PDFDocument({ size: 'A4', ...options }).fontSize(10);
  lines.forEach((cells, lineIndex) => {
    cells.forEach((cell, columnIndex) => {
      const x = [40, 270, 360, 460][columnIndex];
      document.text(cell, x, 50 + lineIndex * 18, { lineBreak: false });
    });
  });
  for (let page = 1; page < pageCount; page++) document.addPage();
  document.end();
  return buffer(document);
}

export const PRICE_LIST = [
  ['Nama Barang', 'Kode', 'Satuan', 'Harga'],
  ['Besi beton 10 mm', 'BSI-10', 'batang', 78_000],
  ['Kawat bendrat', 'KWT', 'kg', 22_500],
];

export const buildSupplierInvoice = ({
  date = '07/01/2026',
  dueDate = '21 Januari 2026',
  total = 'Rp 7.548.000',
} = {}) => [
  ['PT Baja Perkasa', '', '', 'INVOICE'],
  ['Jl. Raya Bogor Km 30, Depok'],
  [],
  ['Kepada: PT Uji Coba', '', 'No. Faktur', 'BP/2026/0417'],
  ['', '', 'Tanggal', date],
  ['', '', 'Jatuh tempo', dueDate],
  [],
  ['Barang', 'Qty', 'Harga', 'Jumlah'],
  ['Semen 50 kg', '100', '68.000', '6.800.000'],
  ['', '', 'Subtotal', '6.800.000'],
  ['', '', 'PPN 11%', '748.000'],
  ['', '', 'Total', total],
];
