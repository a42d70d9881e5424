import { z } from 'zod';

// Every message is a key under `invalid` in the locales.

export const name = z.string().trim().min(1, 'required').max(100, 'nameTooLong');

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .pipe(z.email('email').max(254, 'email'));

/** Separators, and the invisible direction marks that come with text copied from a chat. */
const withoutPunctuation = (text: string) =>
  text.replace(/[\s.()\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]/g, '');

function optionalCode(tidy: (text: string) => string, shape: RegExp, message: string) {
  return z
    .string()
    .transform((text) => tidy(text) || undefined)
    .pipe(z.string().regex(shape, message).optional())
    .optional();
}

export const optionalPhone = optionalCode(
  (text) => withoutPunctuation(text).replace(/^(?:(?:\+|00)?620?|0|(?=8))/, '+62'),
  /^\+62[1-9]\d{7,12}$/,
  'phone',
);

export const optionalNpwp = optionalCode(withoutPunctuation, /^\d{15,16}$/, 'npwp');

export const oneTimeCode = z
  .string()
  .transform(withoutPunctuation)
  .pipe(z.string().regex(/^\d{6,10}$/, 'code'));

export const optionalText = z.string().trim().max(2000, 'textTooLong');

export const requiredText = optionalText.min(1, 'required');

export const day = z.iso.date('date').regex(/^20/, 'date');

export const clockTime = z.iso.time({ precision: -1, error: 'time' });

/** The id of something picked from a list. */
export const chosenId = z.guid('required');
