import { htmlUnescape } from 'escape-goat';
import fc from 'fast-check';
import { html } from './html';

test('whatever is put in stays text, and reads the same', () => {
  const text = fc.string({ unit: fc.constantFrom(...'<>&"\'/=; ab#', '&lt;', '</title>') });
  fc.assert(
    fc.property(text, (typed) => {
      const { markup } = html`${typed}`;
      expect(markup).not.toMatch(/[<>"']/);
      expect(htmlUnescape(markup)).toBe(typed);
    }),
  );
});

test('nested pieces and lists are escaped once, and what is missing leaves no word', () => {
  const items = ['A & B', 0].map((item) => html`<b>${item}</b>`);
  expect(html`${items}${null}${undefined}${false}`.markup).toBe('<b>A &amp; B</b><b>0</b>');
});
