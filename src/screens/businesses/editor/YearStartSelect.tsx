import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { SelectBox } from '../../../components/forms/SelectBox';
import { Column } from '../../../components/layout/Column';
import { PickerSheet } from '../../../components/modals/PickerSheet';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import type { ChoiceProps } from '../../../components/ui/option';

/** The month or the day. Both are parts of one form value, so `SelectField` cannot bind them. */
export function YearStartSelect({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<number>) {
  const { t } = useTranslation();
  const picker = useDisclosure();

  return (
    <Column isFlexible>
      <FieldFrame label={label}>
        <SelectBox
          label={label}
          valueText={options.find(option => option.value === value)?.label}
          placeholder={t('common.choose')}
          onPress={picker.open}
        />
      </FieldFrame>
      <PickerSheet
        title={label}
        isOpen={picker.isOpen}
        onClose={picker.close}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </Column>
  );
}
