import fc from 'fast-check';
import { findByCode, printableCode, withChanges } from './catalogue.ts';

const row = (id, name, barcode = null) => [id, name, `SKU-${id}`, barcode, 'sak'];

test('a UPC-A code and its EAN-13 find each other, and no other count of zeros does', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{12}$/), fc.constantFrom('', '0'), (upc, stored) => {
      const find = (code) => findByCode([row('a', 'Semen', stored + upc)], code)?.id;
      expect([upc, `0${upc}`, `00${upc}`, upc.slice(1)].map(find)).toEqual([
        'a',
        'a',
        undefined,
        undefined,
      ]);
    }),
  );
});

test('after any run of edits, the phone holds the latest of each product that is not archived', () => {
  const anyPage = fc.dictionary(fc.constantFrom('a', 'b', 'c', 'd'), fc.option(fc.string()));
  fc.assert(
    fc.property(fc.array(anyPage, { minLength: 1 }), (pages) => {
      const rowsOf = (names) =>
        Object.entries(names).flatMap(([id, name]) => (name === null ? [] : [row(id, name)]));
      const catalogue = pages.reduce(
        (known, page) =>
          withChanges(known, {
            products: rowsOf(page),
            archived: Object.keys(page).filter((id) => page[id] === null),
          }),
        undefined,
      );
      expect([...catalogue.products].sort()).toEqual(rowsOf(Object.assign({}, ...pages)).sort());
    }),
  );
});

test('separators and line breaks in a scanned code become spaces', () => {
  expect(printableCode('\u001d0108991\u001d10A\u0000B\r\n')).toBe('0108991 10A B');
});
