import { z } from 'zod';
import {
  costOf,
  grouped,
  MOST_RUPIAH,
  quantityField,
  quantityOrZeroField,
  readQuantity,
  rupiahOrZeroField,
  tenThousandths,
} from './amounts.ts';
import { Constants } from './database.types.ts';
import { chosenId, day, name, optionalText, requiredText } from './fields.ts';
import { pickedProduct } from './stock.ts';
import { type Day, dayAfter } from './time.ts';

const MOST_PRODUCTS = 50;

export const purchaseStatus = z.enum(Constants.public.Enums.purchase_status);

export const isOpen = (status: PurchaseStatus) => status !== 'received' && status !== 'cancelled';

/** A price may be 0, for goods that come free, but it has to be typed. */
const lineFigures = z.object({
  qty: quantityField,
  unitCost: requiredText.pipe(rupiahOrZeroField),
});

export const purchaseTotal = (lines: z.output<typeof lineFigures>[]) =>
  lines.reduce((sum, { qty, unitCost }) => sum + costOf(qty, unitCost), 0);

/** Of the lines that can be read so far. */
export const typedTotal = (lines: z.input<typeof lineFigures>[]) =>
  purchaseTotal(lines.flatMap((line) => lineFigures.safeParse(line).data ?? []));

export const purchaseForm = (today: Day) =>
  z.object({
    supplier: name,
    date: day.refine(
      (date) => dayAfter(today, -366) <= date && date <= dayAfter(today, 366),
      'purchaseDate',
    ),
    note: optionalText,
    lines: z
      .array(lineFigures.extend({ product: pickedProduct }))
      .min(1, 'noProducts')
      .max(MOST_PRODUCTS, 'tooManyProducts')
      .refine((lines) => purchaseTotal(lines) <= MOST_RUPIAH, {
        error: 'tooMuch',
        when: ({ issues }) => issues.length === 0,
      }),
  });

export const arrivedLine = z
  .object({
    product: pickedProduct,
    unitCost: z.number(),
    ordered: z.string(),
    qty: quantityOrZeroField,
  })
  .refine(({ qty, ordered }) => tenThousandths(qty) <= tenThousandths(ordered), {
    path: ['qty'],
    error: 'moreThanOrdered',
    when: ({ issues }) => issues.length === 0,
  });

/** The bill cannot fall due before `earliest`. */
export const receiptForm = (earliest: Day) =>
  z.object({
    warehouseId: chosenId,
    billNumber: z.string().trim().max(40, 'billNumberTooLong'),
    dueDate: day.refine((date) => date >= earliest, 'dueBeforeOrder'),
    lines: z.array(arrivedLine),
  });

/** A typed quantity after its product has been scanned once more. */
export function oneMore(typed: string) {
  const [whole, ...fraction] = (readQuantity(typed) ?? '0').split('.');
  return grouped([Number(whole) + 1, ...fraction].join('.'));
}

export type PurchaseStatus = z.output<typeof purchaseStatus>;
export type PurchaseInput = z.input<ReturnType<typeof purchaseForm>>;
export type PurchaseForm = z.output<ReturnType<typeof purchaseForm>>;
export type ReceiptForm = z.output<ReturnType<typeof receiptForm>>;
