import fc from 'fast-check';
import { COLUMN_GAP, fitTable, type WrittenColumn } from './fit';

const PHONE = 278;

const invoices: WrittenColumn[] = [
  { label: 'Pelanggan', type: 'text', texts: ['PT Sinar Mas Land Bumi Serpong Damai'] },
  { label: 'Jatuh tempo', type: 'day', texts: ['17 Jan 2027'] },
  { label: 'Total', type: 'rupiah', texts: ['Rp 48.000.000'] },
  { label: 'Sisa', type: 'rupiah', texts: ['Rp 18.000.000'] },
];

test('a phone keeps the name and the last amount, and a desk shows every column', () => {
  expect(fitTable(invoices, PHONE).folded).toEqual([1, 2]);
  expect(fitTable(invoices, 680).folded).toEqual([]);
});

test('large text folds an amount rather than cut it', () => {
  expect(fitTable(invoices, PHONE, 1.6).folded).toEqual([1, 2, 3]);
});

test('a wide sheet keeps its columns, and scrolls', () => {
  expect(fitTable([...invoices, ...invoices], PHONE)).toMatchObject({ scrolls: true, folded: [] });
});

test('every column appears once, and those in view fill the room exactly', () => {
  const column = fc.record({
    label: fc.string({ maxLength: 20 }),
    type: fc.constantFrom('text', 'status', 'rupiah', 'day', 'count'),
    texts: fc.array(fc.string({ maxLength: 60, size: 'max' })),
  });
  fc.assert(
    fc.property(
      fc.array(column, { minLength: 1, maxLength: 5 }),
      fc.integer({ min: 240, max: 700 }),
      (columns, room) => {
        const { shown, folded } = fitTable(columns, room);
        expect([...shown.map(({ index }) => index), ...folded].sort()).toEqual([...columns.keys()]);
        expect(
          shown.reduce((used, { width }) => used + width + COLUMN_GAP, -COLUMN_GAP),
        ).toBeCloseTo(room);
      },
    ),
  );
});
