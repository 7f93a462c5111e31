import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/forms/NumberField';
import { Notice } from '../../../components/ui/Notice';
import type { ItemDetails } from '../../../domain/stock/item';
import type { ItemValues } from './itemValues';

interface StockFieldsProps {
  control: Control<ItemValues>;
  saved: ItemDetails | null;
}

export function StockFields({ control, saved }: StockFieldsProps) {
  const { t } = useTranslation();
  const quantity = useWatch({ control, name: 'quantity' });
  const savedHint = saved?.isRestocked ? 'restocked' : 'neverRestocked';

  return (
    <>
      <NumberField
        control={control}
        name="quantity"
        label={t('inventory.quantity')}
        hint={t(`inventory.quantityHints.${saved ? savedHint : 'opening'}`)}
        placeholder={String(saved?.quantity ?? 0)}
        canBeNegative={saved !== null && saved.quantity < 0}
      />
      {typeof quantity === 'number' && quantity < 0 && (
        <Notice tone="warning" message={t('inventory.adjust.negative')} />
      )}
      <NumberField
        control={control}
        name="lowStockThreshold"
        label={t('inventory.threshold')}
        hint={t('inventory.thresholdHint')}
        placeholder="0"
      />
    </>
  );
}
