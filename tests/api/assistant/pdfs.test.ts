import { getCells, sendFile } from '../../support/assistant';
import { newCompany } from '../../support/company';
import { buildPdf, buildSupplierInvoice } from '../../support/documents';

const EXPECTED_BILL = {
  kind: 'bill',
  party: 'PT Baja Perkasa',
  number: 'BP/2026/0417',
  total: 7_548_000,
  date: '2026-01-07',
  dueDate: '2026-01-21',
};

let company;

beforeAll(async () => {
  company = await newCompany();
});

const sendPdf = async (pdf, member = company.admin) => sendFile(member, 'faktur.pdf', await pdf);

test.each([
  {},
  { date: '2026-01-07', dueDate: '21-01-2026' },
  { date: 'January 7, 2026', dueDate: '21 Jan 2026' },
  { total: 'IDR 7,548,000.00' },
  { total: 'Rp7.548.000,-' },
])("a supplier's invoice becomes the same draft bill with %j", async (overrides) => {
  const reply = await sendPdf(buildPdf(buildSupplierInvoice(overrides)));

  expect(reply.draft).toMatchObject(EXPECTED_BILL);
});

test('an invoice without a due date returns a form and no draft', async () => {
  const reply = await sendPdf(buildPdf(buildSupplierInvoice({ dueDate: '' })));

  expect(reply.draft).toBeUndefined();
  expect(reply.form.fields).toContainEqual(expect.objectContaining({ name: 'dueDate', value: '' }));
});

test('a total in another currency is left empty', async () => {
  const reply = await sendPdf(buildPdf(buildSupplierInvoice({ total: 'USD 480.00' })));

  expect(reply.form.fields).toContainEqual(expect.objectContaining({ name: 'total', value: '' }));
});

test('a member without the finance permission gets a table and no draft', async () => {
  const reply = await sendPdf(buildPdf(buildSupplierInvoice()), company.worker);

  expect(reply.draft).toBeUndefined();
  expect(getCells(reply.tables[0])).toContainEqual(['Supplier', 'PT Baja Perkasa']);
});

test.each(['Sisa pembayaran', 'Balance due', 'Left to pay'])(
  'a bill is for the amount labelled "%s"',
  async (label) => {
    const payment = [
      ['', '', 'Paid', '2.000.000'],
      ['', '', label, '5.548.000'],
    ];

    const reply = await sendPdf(buildPdf([...buildSupplierInvoice(), ...payment]));

    expect(reply.draft.total).toBe(5_548_000);
  },
);

describe('a PDF that is not an invoice', () => {
  const REPORT = [
    ['Keterangan', 'Lokasi', 'Biaya'],
    ['Solar pikap', 'Cibubur', 'Rp 150.000'],
    ['Sewa molen', 'Cikeas', 'Rp 1.250.000'],
    ['Makan lembur', 'Depok', 'Rp 100.000'],
  ];

  test('gives its table with a total', async () => {
    const [table] = (await sendPdf(buildPdf(REPORT))).tables;

    expect(table.totals).toEqual([null, null, 1_500_000]);
  });

  test('gives no total when a column mixes amounts with other text', async () => {
    const lines = [...REPORT, ['Dicetak oleh', 'Ratna', '27 Nov 2026'], REPORT[1]];

    expect((await sendPdf(buildPdf(lines))).tables).toBeUndefined();
  });
});

test.each([
  ['looks like a scan', () => buildPdf([['Scanned with CamScanner']])],
  ['is locked with a password', () => buildPdf(buildSupplierInvoice(), { userPassword: 'x' })],
  ['is damaged', async () => (await buildPdf(buildSupplierInvoice())).subarray(0, 400)],
  ['has too many pages', () => buildPdf(buildSupplierInvoice(), { pageCount: 21 })],
])('the reply says when a PDF %s', async (cause, buildFile) => {
  expect((await sendPdf(buildFile())).text).toContain(cause);
});
