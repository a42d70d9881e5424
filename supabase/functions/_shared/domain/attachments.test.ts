import fc from 'fast-check';
import { acceptDocument, contentTypeOf } from './attachments.ts';

const TEN_MB = 10 * 1024 * 1024;

test.each([
  ['RAB.xlsx', TEN_MB + 1, 'file_too_large'],
  ['RAB.xlsx', 0, 'file_empty'],
  ['Denah.pdf.html', 9, 'file_type'],
  ['pdf', 9, 'file_type'],
])('%s of %i bytes is refused', (name, size, code) =>
  expect(() => acceptDocument({ name, size })).toThrow(code),
);

test('a document of 10 MB keeps its type, whatever its name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }), (stem) => {
      const name = acceptDocument({ name: `${stem}.PDF`, size: TEN_MB });
      expect([...name].length).toBeLessThanOrEqual(200);
      expect(contentTypeOf(name)).toBe('application/pdf');
    }),
  );
});
