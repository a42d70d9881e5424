import { z } from 'zod';

/** Rupiah are whole numbers up to this, which JavaScript holds exactly. */
export const MOST_RUPIAH = 999_999_999_999;

/** An exact quantity as text, such as "-1728.5". The database does all arithmetic on it. */
export const decimal = z.string().regex(/^-?\d{1,12}(\.\d{1,4})?$/);

const POWERS: Record<string, number> = {
  '': 0,
  k: 3,
  rb: 3,
  ribu: 3,
  jt: 6,
  juta: 6,
  miliar: 9,
  milyar: 9,
};

const DOT_GROUPS = /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d+))?$/;
const COMMA_GROUPS = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/;
const UNGROUPED = /^(\d+)(?:[.,](\d+))?$/;

function digitsOf(text: string, shapes: RegExp[]) {
  const [, whole, fraction = ''] = shapes.map((shape) => shape.exec(text)).find(Boolean) ?? [];
  return whole ? { whole: whole.replace(/\D/g, ''), fraction: fraction.replace(/0+$/, '') } : null;
}

/** Reads "Rp1.250.000,-", "1,250,000" or "1,5jt". Null if it is no whole number of rupiah. */
export function readRupiah(typed: string) {
  const text = typed
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(rp\.?|idr) ?|[,.]-+$/g, '');
  const [, number = '', unit = ''] = /^(.*?) ?([a-z]*)$/.exec(text) ?? [];
  const power = POWERS[unit];
  // Before a unit a comma is the decimal mark: "1,250jt" is a million and a quarter.
  const digits = digitsOf(
    number,
    unit ? [DOT_GROUPS, UNGROUPED] : [DOT_GROUPS, COMMA_GROUPS, UNGROUPED],
  );
  if (typeof power !== 'number' || !digits || digits.fraction.length > power) return null;
  // "1250.000" is more likely a slip in the grouping than 1250 rupiah.
  if (!unit && /^\d{4,}[.,]\d{3,}$|^\d+[.,]\d{4,}$/.test(number)) return null;
  return Number(digits.whole + digits.fraction.padEnd(power, '0'));
}

/** Reads "2,5", "2.5" or "1.250,5" as a decimal. A dot before exactly three digits means thousands. */
export function readQuantity(typed: string) {
  const digits = digitsOf(typed.trim(), [DOT_GROUPS, UNGROUPED, COMMA_GROUPS]);
  if (!digits) return null;
  const text = digits.whole.replace(/^0+(?=\d)/, '') + (digits.fraction && `.${digits.fraction}`);
  return decimal.safeParse(text).data ?? null;
}

/** Writes a whole number or a decimal the Indonesian way, which the readers above read back. */
export function grouped(amount: number | string) {
  const [whole = '', fraction] = String(amount).split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, '.') + (fraction ? `,${fraction}` : '');
}

export const rupiahText = (amount: number) =>
  `${amount < 0 ? '−' : ''}Rp\u00a0${grouped(Math.abs(amount))}`;

export function tenThousandths(qty: string) {
  const [whole = '', fraction = ''] = qty.split('.');
  return BigInt(whole + fraction.padEnd(4, '0'));
}

/** What a quantity costs, rounded half up to the rupiah as the database does it. */
export const costOf = (qty: string, unitPrice: number) =>
  Number((tenThousandths(qty) * BigInt(unitPrice) + 5000n) / 10_000n);

const typedRupiah = z
  .string()
  .transform(readRupiah)
  .pipe(z.number('rupiah').max(MOST_RUPIAH, 'tooMuch'));

const filled = z.string().trim().min(1, 'required');

/** Rupiah as they cross the API. */
export const rupiah = z.int().min(-MOST_RUPIAH).max(MOST_RUPIAH);

// Form fields, from text as people type it.
export const rupiahOrZeroField = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(typedRupiah);
export const rupiahField = filled.pipe(typedRupiah).refine((amount) => amount > 0, 'aboveZero');
export const quantityOrZeroField = filled.transform(readQuantity).pipe(z.string('quantity'));
export const quantityField = quantityOrZeroField.refine(
  (quantity) => quantity !== '0',
  'aboveZero',
);
