import { z } from 'zod';
import { decimal, rupiah } from '../amounts.ts';
import { Constants } from '../database.types.ts';
import { expenseCategory } from '../expenses.ts';
import { day } from '../fields.ts';

const named = z.object({ id: z.guid(), name: z.string() });

/** A draft's id becomes its record's id, so confirming twice saves once. */
const draftOf = <Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) =>
  z.object({ kind: z.literal(kind), id: z.guid(), ...shape });

const draftProduct = named.extend({
  sku: z.string(),
  /** Empty when there is none. */
  barcode: z.string(),
  unit: z.string(),
  unitCost: rupiah,
  minQty: decimal,
});

export const draft = z.discriminatedUnion('kind', [
  draftOf('expense', {
    amount: rupiah,
    category: expenseCategory,
    project: named.nullable(),
    date: day,
    note: z.string(),
  }),
  draftOf('advance', { amount: rupiah, note: z.string() }),
  draftOf('usage', {
    product: named.extend({ sku: z.string(), unit: z.string() }),
    qty: decimal,
    warehouse: named,
    project: named,
  }),
  draftOf('task', {
    title: z.string(),
    project: named,
    assignee: named.nullable(),
    dueDate: day.nullable(),
  }),
  draftOf('products', { products: z.array(draftProduct).min(1) }),
  draftOf('bill', {
    party: z.string(),
    number: z.string(),
    total: rupiah,
    date: day,
    dueDate: day,
    project: named.nullable(),
  }),
]);

export const draftOutcome = z.enum(Constants.public.Enums.draft_outcome);

export type Named = z.output<typeof named>;
export type Draft = z.output<typeof draft>;
export type DraftOutcome = z.output<typeof draftOutcome>;
