import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { NumberField } from '../../../components/forms/NumberField';
import { SelectBox } from '../../../components/forms/SelectBox';
import { ItemPickerSheet } from '../../../components/modals/ItemPickerSheet';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { useItemsById } from '../../../state/lookups';
import { useFormatters } from '../../../state/services';
import type { RestockValues } from './restockValues';

interface RestockItemFieldsProps {
  businessId: string;
  /** A saved restock cannot move to another item. */
  isNew: boolean;
}

export function RestockItemFields({
  businessId,
  isNew,
}: RestockItemFieldsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { control } = useFormContext<RestockValues>();
  const { field, fieldState } = useController({ control, name: 'itemId' });
  const item = useItemsById(field.value ? [field.value] : []).data?.[0];
  const picker = useDisclosure();

  return (
    <>
      <FieldFrame
        label={t('inventory.restock.item')}
        hint={
          item &&
          t('common.items.inStock', { quantity: formatNumber(item.quantity) })
        }
        error={fieldState.error?.message}
      >
        <SelectBox
          label={t('inventory.restock.item')}
          valueText={item?.name}
          placeholder={t('common.choose')}
          isInvalid={fieldState.invalid}
          isDisabled={!isNew}
          onPress={picker.open}
        />
      </FieldFrame>
      <NumberField
        control={control}
        name="quantity"
        label={t('inventory.quantity')}
        autoFocus={isNew && field.value !== null}
      />
      <ItemPickerSheet
        businessId={businessId}
        isPhysicalOnly
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={({ id }) => field.onChange(id)}
      />
    </>
  );
}
