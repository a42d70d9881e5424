import fc from 'fast-check';
import { readRupiah } from '@domain/amounts';
import { KNOWN_WORDS } from './respell.ts';
import { understand } from './understand.ts';

const DIRECTORY = {
  person: [{ id: 'member-1', name: 'Budi Santoso' }],
  project: [{ id: 'project-1', name: 'Ruko Cibubur' }],
  warehouse: [],
  productWords: ['Semen'],
};
const SPEAKER = { today: '2027-01-07', permissions: ['finance'] };

const parseCalls = (message) => understand(message, DIRECTORY, SPEAKER).calls;

test.each([
  ['rb', (thousands) => `${thousands}rb`],
  ['ribu', (thousands) => `${thousands} ribu`],
  ['dots', (thousands) => `Rp${(thousands * 1000).toLocaleString('id')},-`],
  ['commas', (thousands) => (thousands * 1000).toLocaleString('en')],
])('an expense keeps any amount that is written with %s', (_, formatAmount) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999 }), (thousands) => {
      const [{ args }] = parseCalls(`catat bensin ${formatAmount(thousands)} proyek cibubur`);

      expect(readRupiah(args.amount)).toBe(thousands * 1000);
    }),
  );
});

test('no sequence of words makes the parser throw', () => {
  const wordArbitrary = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...KNOWN_WORDS, 'budi', 'cibubur', 'semen') },
    fc.nat(3000).map(String),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(wordArbitrary, { minLength: 1 }), (words) => {
      expect(() => parseCalls(words.join(' '))).not.toThrow();
    }),
    { numRuns: 1000 },
  );
});
