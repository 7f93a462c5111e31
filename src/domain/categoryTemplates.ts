import type { Category, SystemCategoryKey } from './category';
import { SWATCHES } from './swatches';

type CategoryTemplate = Pick<Category, 'type' | 'icon' | 'color'> &
  Partial<Pick<Category, 'treatment' | 'isDeductibleByDefault'>>;

const INCOME = { type: 'income' } as const;
const EXPENSE = { type: 'expense' } as const;
const DEDUCTIBLE = { ...EXPENSE, isDeductibleByDefault: true } as const;
const OUTSIDE_PROFIT = {
  treatment: 'outsideProfit',
  color: SWATCHES.slate,
} as const;

/** Created when a command first needs one. */
export const SYSTEM_CATEGORIES: Record<SystemCategoryKey, CategoryTemplate> = {
  sales: { ...INCOME, icon: 'cart-outline', color: SWATCHES.green },
  bankFees: { ...DEDUCTIBLE, icon: 'bank-outline', color: SWATCHES.indigo },
  transferIn: { ...INCOME, ...OUTSIDE_PROFIT, icon: 'swap-horizontal' },
  transferOut: { ...EXPENSE, ...OUTSIDE_PROFIT, icon: 'swap-horizontal' },
  restock: {
    ...EXPENSE,
    treatment: 'restock',
    icon: 'package-variant-closed',
    color: SWATCHES.amber,
  },
  stockLoss: {
    ...DEDUCTIBLE,
    icon: 'package-variant-remove',
    color: SWATCHES.red,
  },
  taxPayment: {
    ...EXPENSE,
    treatment: 'taxPayment',
    icon: 'percent-outline',
    color: SWATCHES.lime,
  },
};

export const CATEGORY_TEMPLATES = {
  ...SYSTEM_CATEGORIES,
  services: { ...INCOME, icon: 'briefcase-outline', color: SWATCHES.blue },
  otherIncome: { ...INCOME, icon: 'cash-multiple', color: SWATCHES.teal },
  ownerIn: { ...INCOME, ...OUTSIDE_PROFIT, icon: 'wallet-outline' },
  general: { ...EXPENSE, icon: 'tag-outline', color: SWATCHES.teal },
  supplies: { ...DEDUCTIBLE, icon: 'paperclip', color: SWATCHES.amber },
  travel: { ...DEDUCTIBLE, icon: 'airplane', color: SWATCHES.blue },
  software: { ...DEDUCTIBLE, icon: 'laptop', color: SWATCHES.violet },
  meals: { ...EXPENSE, icon: 'silverware-fork-knife', color: SWATCHES.orange },
  rent: { ...DEDUCTIBLE, icon: 'home-outline', color: SWATCHES.lime },
  phone: { ...DEDUCTIBLE, icon: 'cellphone', color: SWATCHES.cyan },
  marketing: { ...DEDUCTIBLE, icon: 'bullhorn-outline', color: SWATCHES.pink },
  ownerOut: { ...EXPENSE, ...OUTSIDE_PROFIT, icon: 'wallet-outline' },
} satisfies Record<string, CategoryTemplate>;

export type CategoryTemplateKey = keyof typeof CATEGORY_TEMPLATES;

/** In display order. The first of each type is a new business's default. */
export const INITIAL_CATEGORY_KEYS: CategoryTemplateKey[] = [
  'sales',
  'services',
  'otherIncome',
  'ownerIn',
  'transferIn',
  'general',
  'travel',
  'software',
  'supplies',
  'meals',
  'rent',
  'phone',
  'marketing',
  'bankFees',
  'ownerOut',
  'transferOut',
];

export function isSystemCategoryKey(key: string): key is SystemCategoryKey {
  return key in SYSTEM_CATEGORIES;
}
