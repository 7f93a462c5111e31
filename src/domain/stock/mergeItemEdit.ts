import { ValidationError } from '../errors';
import { Decimal } from '../money/decimal';
import type { Item } from './item';

type StockValues = Pick<Item, 'quantity' | 'unitCost'>;

interface ItemVersions {
  /** What the editor opened with. */
  original: StockValues;
  edited: StockValues;
  stored: StockValues;
}

function mergeField<Field extends keyof StockValues>(
  field: Field,
  { original, edited, stored }: ItemVersions,
): StockValues[Field] {
  if (Decimal(edited[field]).eq(original[field])) {
    return stored[field];
  }
  const storedValue = Decimal(stored[field]);
  if (storedValue.eq(original[field]) || storedValue.eq(edited[field])) {
    return edited[field];
  }
  throw new ValidationError({
    field,
    key: 'inventory.errors.changedWhileEditing',
    params: { value: stored[field] },
  });
}

/**
 * A sale or a restock can change an item while its editor is open. An unedited
 * field keeps the stored value, and a field that both sides changed is refused.
 */
export function mergeItemEdit(versions: ItemVersions): StockValues {
  return {
    quantity: mergeField('quantity', versions),
    unitCost: mergeField('unitCost', versions),
  };
}
