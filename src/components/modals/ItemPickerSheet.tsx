import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemChoice } from '../../domain/stock/item';
import { useItemChoices } from '../../state/lookups';
import { useBusiness } from '../../state/scope';
import { useFormatters } from '../../state/services';
import { joinDetails } from '../lists/joinDetails';
import { PickerSheet } from './PickerSheet';
import type { DisclosureProps } from './SheetSurface';

interface ItemPickerSheetProps extends DisclosureProps {
  businessId: string;
  isPhysicalOnly?: boolean;
  onSelect: (item: ItemChoice) => void;
}

export function ItemPickerSheet({
  businessId,
  isPhysicalOnly = false,
  onSelect,
  ...sheetProps
}: ItemPickerSheetProps) {
  const { t } = useTranslation();
  const { formatNumber, formatUnitPrice } = useFormatters();
  const { baseCurrency } = useBusiness(businessId);
  const { data: items, isLoading } = useItemChoices(
    businessId,
    sheetProps.isOpen,
  );
  const findItem = (id: string) => items?.find(item => item.id === id);

  const options = useMemo(
    () =>
      (items ?? [])
        .filter(item => !isPhysicalOnly || item.kind === 'physical')
        .map(item => ({
          value: item.id,
          label: item.name,
          description: item.sku ?? undefined,
        })),
    [items, isPhysicalOnly],
  );

  function describeItem(id: string) {
    const item = findItem(id);
    return (
      item &&
      joinDetails([
        item.sku,
        formatUnitPrice(item.salePrice, baseCurrency),
        item.kind === 'digital'
          ? t('inventory.kinds.digital')
          : t('common.items.inStock', {
              quantity: formatNumber(item.quantity),
            }),
      ])
    );
  }

  function handleSelect(id: string) {
    const item = findItem(id);
    if (item) {
      onSelect(item);
    }
  }

  return (
    <PickerSheet
      title={t('common.items.choose')}
      options={options}
      isLoading={isLoading}
      onSelect={handleSelect}
      describeOption={describeItem}
      {...sheetProps}
    />
  );
}
