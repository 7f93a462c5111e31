import { z } from 'zod';
import type { IsoDate } from '../dates/isoDate';
import { type DecimalText, MAX_DECIMALS } from '../money/decimal';
import { moneyMovementSchema } from '../transactions/transactionInput';
import {
  allowNull,
  createDecimalSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  idSchema,
  MAX_COUNT,
  nameSchema,
  requireValue,
} from '../validation';

export const ITEM_KINDS = ['physical', 'digital'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export interface Item {
  id: string;
  businessId: string;
  name: string;
  kind: ItemKind;
  sku: string | null;
  /** In the base currency, as is `salePrice`. */
  unitCost: DecimalText;
  salePrice: DecimalText;
  /** The sum of `stockChange` over the item's movements, kept by triggers. */
  quantity: number;
  lowStockThreshold: number;
  /** A physical item in use whose quantity is at or below its threshold. */
  isLowStock: boolean;
  isLowAlertSent: boolean;
  isArchived: boolean;
}

/** What the item picker shows and returns. */
export type ItemChoice = Pick<
  Item,
  'id' | 'name' | 'kind' | 'sku' | 'salePrice' | 'quantity'
>;

export interface ItemDetails extends Item {
  /** Net of returns. */
  unitsSold: number;
  /** Lowering the count of a restocked item books an expense. */
  isRestocked: boolean;
  /** The books refer to the item, so it can be archived but not deleted. */
  hasTradingHistory: boolean;
}

export type MovementKind =
  'opening' | 'restock' | 'adjustment' | 'sale' | 'return' | 'costChange';

export interface StockMovement {
  id: string;
  businessId: string;
  itemId: string;
  kind: MovementKind;
  date: IsoDate;
  /** Units in (positive) or out (negative). */
  quantity: number;
  /** Equal to `quantity`, or zero for a digital item. */
  stockChange: number;
  unitCost: DecimalText;
  transactionId: string | null;
  invoiceId: string | null;
}

const unitPriceSchema = allowNull(
  createDecimalSchema('nonNegative', MAX_DECIMALS.unitPrice),
).transform(price => price ?? '0');

export const itemInputSchema = z.object({
  id: idSchema.optional(),
  businessId: idSchema,
  name: nameSchema,
  kind: z.enum(ITEM_KINDS).default('physical'),
  sku: createOptionalTextSchema(),
  unitCost: unitPriceSchema,
  salePrice: unitPriceSchema,
  /** Null keeps the stored count, which is zero for a new item. */
  quantity: allowNull(createIntegerSchema(-MAX_COUNT)),
  lowStockThreshold: allowNull(createIntegerSchema(0)).transform(
    threshold => threshold ?? 0,
  ),
  isArchived: z.boolean().default(false),
  /** The values that the editor opened with. */
  original: allowNull(
    z.object({ quantity: z.int(), unitCost: unitPriceSchema }),
  ),
});

export type ItemInput = z.input<typeof itemInputSchema>;

export const adjustmentInputSchema = z.object({
  itemId: idSchema,
  change: createIntegerSchema(-2 * MAX_COUNT, 2 * MAX_COUNT),
});

/** `id` is the restock's transaction, and `amount` its total cost with tax. */
export const restockInputSchema = moneyMovementSchema.extend({
  itemId: requireValue(idSchema, 'inventory.errors.itemRequired'),
  quantity: createIntegerSchema(1),
});

export type RestockInput = z.input<typeof restockInputSchema>;
