import fc from 'fast-check';
import { email, oneTimeCode, optionalNpwp, optionalPhone } from './fields.ts';

const scattered = (digits) =>
  fc
    .array(fc.constantFrom('', '', ' ', '-', '.', '\u00a0', '\u2011'), {
      minLength: digits.length,
      maxLength: digits.length,
    })
    .map((marks) => ({ digits, typed: [...digits].map((digit, n) => marks[n] + digit).join('') }));

test('a phone number reads the same however it is typed', () => {
  const number = fc.stringMatching(/^8\d{8,11}$/).chain(scattered);
  const prefix = fc.constantFrom('0', '62', '+62', '+62 0', '(+62)', '\u202a+62', '');
  fc.assert(
    fc.property(number, prefix, ({ digits, typed }, start) => {
      expect(optionalPhone.parse(start + typed)).toBe(`+62${digits}`);
    }),
  );
});

test('an NPWP reads the same with or without punctuation', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{15,16}$/).chain(scattered), ({ digits, typed }) => {
      expect(optionalNpwp.parse(typed)).toBe(digits);
    }),
  );
});

test('letter case and spaces do not matter, and optional fields may be blank', () => {
  expect(email.parse('  Budi@Contoh.CO.id ')).toBe('budi@contoh.co.id');
  expect(oneTimeCode.parse(' 012 345 ')).toBe('012345');
  expect([optionalPhone.parse(' '), optionalNpwp.parse('')]).toEqual([undefined, undefined]);
});

test.each([
  ['phone', optionalPhone, '0812'],
  ['phone', optionalPhone, '+1 415 555 0100'],
  ['npwp', optionalNpwp, '01.234.567.8-901.00'],
  ['email', email, 'budi@'],
  ['required', email, ' '],
])('bad input gets the message "%s"', (message, field, typed) => {
  expect(field.safeParse(typed).error.issues[0].message).toBe(message);
});
