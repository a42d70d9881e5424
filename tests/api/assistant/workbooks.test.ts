import { getCells, sendFile } from '../../support/assistant';
import { newCompany } from '../../support/company';
import { buildWorkbook, PRICE_LIST } from '../../support/documents';
import { openStock } from '../../support/stock';

let company;

beforeAll(async () => {
  company = await newCompany();
  await (await openStock(company)).saveProduct();
});

const sendRows = (rows, member = company.manager) =>
  sendFile(member, 'data.xlsx', buildWorkbook(rows));

describe('a sheet of expenses', () => {
  const HEADER = ['Tanggal', 'Keterangan', 'Biaya'];
  const createDateCell = (serial) => ({ t: 'n', v: serial, z: 'dd/mm/yyyy' });
  const BODY = [
    [createDateCell(46_029), 'Solar', 150_000],
    [createDateCell(46_035), 'Sewa molen', 1_250_000],
  ];
  const withText = (dates, amounts) =>
    BODY.map(([, label], index) => [dates[index], label, amounts[index]]);

  test.each([
    ['typed cells', [HEADER, ...BODY]],
    ['a title above the header', [['Laporan kas kecil'], ['Januari 2026'], [], HEADER, ...BODY]],
    ['empty rows', [[], HEADER, [], BODY[0], [], BODY[1], []]],
    ['English headings', [['DATE', 'Description', 'Cost'], ...BODY]],
    ['its own total row', [HEADER, ...BODY, [null, 'Total', 1_400_000]]],
    [
      'day-first dates and rupiah as text',
      [HEADER, ...withText(['07/01/2026', '13/01/2026'], ['Rp150.000,-', 'Rp 1.250.000,00'])],
    ],
    [
      'month names and abbreviated amounts',
      [HEADER, ...withText(['7 Januari 2026', 'Jan 13, 2026'], ['150rb', '1,25jt'])],
    ],
    [
      'ISO dates and comma separators',
      [HEADER, ...withText(['2026-01-07', '2026-01-13'], ['150,000', '1,250,000'])],
    ],
  ])('gives the same rows and total with %s', async (_, rows) => {
    const [table] = (await sendRows(rows)).tables;

    expect(getCells(table)).toEqual([
      ['2026-01-07', 'Solar', 150_000],
      ['2026-01-13', 'Sewa molen', 1_250_000],
    ]);
    expect(table.totals).toEqual([null, null, 1_400_000]);
  });

  test('reports a stated total that differs from the sum of the rows', async () => {
    const reply = await sendRows([HEADER, ...BODY, [null, 'Total', 1_500_000]]);

    expect(reply.text).toMatch(/own total for Biaya is Rp\s1.500.000/);
  });

  test('totals the rows that it does not show', async () => {
    const [table] = (await sendRows([HEADER, ...Array(5000).fill(BODY[0])])).tables;

    expect(table).toMatchObject({ rowsLeftOut: 4950, totals: [null, null, 750_000_000] });
  });
});

describe('a price list', () => {
  test('becomes draft products', async () => {
    expect((await sendRows(PRICE_LIST)).draft.products).toMatchObject([
      { name: 'Besi beton 10 mm', sku: 'BSI-10', unit: 'batang', unitCost: 78_000 },
      { name: 'Kawat bendrat', sku: 'KWT', unit: 'kg', unitCost: 22_500 },
    ]);
  });

  test.each([
    [['Paku 5 cm', 'PKU', 'kg', 'nego'], 'Harga “nego” is not an amount in whole rupiah'],
    [['Kawat lagi', 'kwt', 'kg', 1000], 'Same SKU as row 3'],
    [['Semen', 'SMN-50', 'sak', 68_000], 'A product with this SKU is already registered'],
  ])('names the invalid row %j', async (row, expectedReason) => {
    const reply = await sendRows([...PRICE_LIST, row]);

    expect(getCells(reply.tables[0])).toEqual([['Row 4', row[0], expectedReason]]);
    expect(reply.draft.products).toHaveLength(2);
  });

  test('is only a table for a member who cannot add products', async () => {
    const reply = await sendRows(PRICE_LIST, company.worker);

    expect(reply.draft).toBeUndefined();
    expect(getCells(reply.tables[0])).toEqual(PRICE_LIST.slice(1));
  });
});

test.each([
  ['has too many rows', () => buildWorkbook(Array(5100).fill(['a', 1]))],
  ['has too many columns', () => buildWorkbook([Array(101).fill('a'), Array(101).fill(1)])],
  ['is too large', () => buildWorkbook(Array(200).fill(['a'.repeat(30_000)]))],
  ['is damaged', () => buildWorkbook(PRICE_LIST).subarray(0, 900)],
  ['is empty', () => buildWorkbook([])],
  ['is in an older Office format', () => buildWorkbook(PRICE_LIST, 'xls')],
  ['is not a PDF or an Excel workbook', () => Buffer.from('Nama;Harga\nSemen;68000')],
])('the reply says when a file %s', async (cause, buildFile) => {
  expect((await sendFile(company.manager, 'data.xlsx', buildFile())).text).toContain(cause);
});
