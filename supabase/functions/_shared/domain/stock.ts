import { z } from 'zod';
import {
  decimal,
  grouped,
  quantityField,
  quantityOrZeroField,
  rupiahOrZeroField,
} from './amounts.ts';
import { Constants, type Enums } from './database.types.ts';
import { chosenId, name, optionalText, requiredText } from './fields.ts';
import type { Permission } from './permissions.ts';

export type MovementType = Enums<'movement_type'>;

export const MOVEMENT_TYPES = Constants.public.Enums.movement_type;

/** Any of these shows the stock. */
export const STOCK_PERMISSIONS: Permission[] = [
  'stockUse',
  'stockManage',
  'stockAdjust',
  'purchases',
];

export const MOVEMENT_NEEDS: Record<MovementType, Permission[]> = {
  in: ['stockManage'],
  out: ['stockManage'],
  transfer: ['stockManage'],
  adjust: ['stockAdjust'],
  usage: ['stockUse', 'stockManage'],
};

export const quantityText = (qty: string, unit?: string) =>
  grouped(qty).replace('-', '−') + (unit ? `\u00a0${unit}` : '');

export const pickedProduct = z.object(
  { id: z.guid(), name: z.string(), sku: z.string(), unit: z.string() },
  'chooseProduct',
);

export type PickedProduct = z.output<typeof pickedProduct>;

/** A form field that starts as null. */
export const productField = pickedProduct.nullable().pipe(pickedProduct);

export const codeField = z.string().trim().max(200, 'barcodeTooLong');

export const productForm = z.object({
  name,
  sku: z.string().trim().min(1, 'required').max(40, 'skuTooLong'),
  barcode: codeField,
  unit: z.string().trim().min(1, 'required').max(20, 'unitTooLong'),
  unitCost: rupiahOrZeroField,
  minQty: z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(quantityOrZeroField),
});

export type ProductForm = z.output<typeof productForm>;

export const warehouseForm = z.object({ name });

export const reversalForm = z.object({ reason: requiredText });

const anyMovement = z.object({
  product: productField,
  warehouseId: chosenId,
  toWarehouseId: z.string(),
  projectId: z.string(),
  qty: quantityField,
  note: optionalText,
});

export const movementForm = z.discriminatedUnion('type', [
  anyMovement.extend({ type: z.enum(['in', 'out']) }),
  anyMovement.extend({ type: z.literal('adjust'), qty: quantityOrZeroField }),
  anyMovement.extend({ type: z.literal('usage'), projectId: chosenId }),
  anyMovement
    .extend({ type: z.literal('transfer'), toWarehouseId: chosenId })
    .refine(({ warehouseId, toWarehouseId }) => warehouseId !== toWarehouseId, {
      path: ['toWarehouseId'],
      error: 'sameWarehouse',
    }),
]);

export type MovementInput = z.input<typeof movementForm>;
export type MovementForm = z.output<typeof movementForm>;

/** The rows of `private.material_usage`. The cost is null for those who may not see it. */
export const materialUsage = z.array(
  z.object({
    id: z.string(),
    productId: z.string(),
    product: z.string(),
    unit: z.string(),
    qty: decimal,
    at: z.number(),
    by: z.string(),
    cost: z.number().nullable(),
  }),
);

export type MaterialUsage = z.output<typeof materialUsage>;
