import { useFormContext, useWatch } from 'react-hook-form';
import { TaxChipsField } from '../tax/TaxChipsField';
import type { TransactionValues } from './transactionValues';

export function TransactionTaxField() {
  const { control } = useFormContext<TransactionValues>();
  const [businessId, type, categoryId, soldItems] = useWatch({
    control,
    name: ['businessId', 'type', 'categoryId', 'soldItems'],
  });
  return (
    <TaxChipsField
      subject={{ businessId, type, categoryId }}
      itemLines={type === 'income' ? soldItems : []}
    />
  );
}
