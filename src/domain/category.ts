import { z } from 'zod';
import {
  TRANSACTION_TYPES,
  type TransactionType,
  type Treatment,
} from './transactions/transaction';
import { colorSchema, idSchema, nameSchema } from './validation';

/** Material Design icon names. */
export const CATEGORY_ICON_NAMES = [
  'tag-outline',
  'cart-outline',
  'briefcase-outline',
  'cash-multiple',
  'wallet-outline',
  'bank-outline',
  'swap-horizontal',
  'airplane',
  'car-outline',
  'truck-outline',
  'silverware-fork-knife',
  'coffee-outline',
  'laptop',
  'cellphone',
  'paperclip',
  'home-outline',
  'lightning-bolt-outline',
  'bullhorn-outline',
  'account-group-outline',
  'shield-outline',
  'school-outline',
  'wrench-outline',
  'palette-outline',
  'camera-outline',
  'gift-outline',
  'package-variant-closed',
  'package-variant-remove',
  'percent-outline',
  'scale-balance',
  'dots-horizontal',
] as const;

export type CategoryIcon = (typeof CATEGORY_ICON_NAMES)[number];

/** Identifies a category that commands file transactions under. */
export type SystemCategoryKey =
  | 'sales'
  | 'bankFees'
  | 'transferIn'
  | 'transferOut'
  | 'restock'
  | 'stockLoss'
  | 'taxPayment';

export interface Category {
  id: string;
  businessId: string;
  type: TransactionType;
  name: string;
  color: string;
  icon: CategoryIcon;
  treatment: Treatment;
  isDeductibleByDefault: boolean;
  systemKey: SystemCategoryKey | null;
}

/** True when the owner may choose `category` for `target`. Only stock commands use theirs. */
export function isAssignableCategory(
  category: Category,
  target: Pick<Category, 'businessId' | 'type'>,
): boolean {
  return (
    category.businessId === target.businessId &&
    category.type === target.type &&
    category.systemKey !== 'restock' &&
    category.systemKey !== 'stockLoss'
  );
}

/** The figures depend on these, so they can be renamed but not deleted or reclassified. */
export function hasFixedTreatment({ systemKey }: Pick<Category, 'systemKey'>) {
  return (
    systemKey !== null && systemKey !== 'sales' && systemKey !== 'bankFees'
  );
}

export const categoryInputSchema = z.object({
  id: idSchema.optional(),
  businessId: idSchema,
  type: z.enum(TRANSACTION_TYPES),
  name: nameSchema,
  color: colorSchema.optional(),
  icon: z.enum(CATEGORY_ICON_NAMES).default('tag-outline'),
  isOutsideProfit: z.boolean().default(false),
  isDeductibleByDefault: z.boolean().default(false),
});

export type CategoryInput = z.input<typeof categoryInputSchema>;
