import { createId } from '../../../domain/ids';
import type { ItemInput } from '../../../domain/stock/item';

export type ItemValues = Required<Omit<ItemInput, 'original'>>;

export function createBlankItem(businessId: string): ItemValues {
  return {
    id: createId(),
    businessId,
    name: '',
    kind: 'physical',
    sku: null,
    unitCost: null,
    salePrice: null,
    quantity: null,
    lowStockThreshold: null,
    isArchived: false,
  };
}
