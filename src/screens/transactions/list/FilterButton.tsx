import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { PinnedSheetHeader } from '../../../components/modals/PinnedSheetHeader';
import { SheetFrame } from '../../../components/modals/SheetFrame';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { radii, spacing } from '../../../theme/scales';
import { getColor } from '../../../theme/theme';
import { FilterForm } from './FilterForm';
import { countActiveFilters, type FilterValues } from './filterValues';

interface FilterButtonProps {
  values: FilterValues;
  onChange: (values: FilterValues) => void;
}

/** Opens the filter sheet, and shows how many filters are active. */
export function FilterButton({ values, onChange }: FilterButtonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const count = countActiveFilters(values);
  const title = t('transactions.filters.title');

  function handleApply(nextValues: FilterValues) {
    sheet.close();
    onChange(nextValues);
  }

  return (
    <View>
      <IconButton
        icon="tune-variant"
        label={count > 0 ? t('transactions.filters.active', { count }) : title}
        isFilled
        onPress={sheet.open}
      />
      {count > 0 && (
        <CountBadge aria-hidden>
          <Text variant="tab" color="onFill">
            {count}
          </Text>
        </CountBadge>
      )}
      <SheetFrame
        isTall
        title={title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <PinnedSheetHeader title={title} onClose={sheet.close} />
        <FilterForm values={values} onApply={handleApply} />
      </SheetFrame>
    </View>
  );
}

const CountBadge = styled.View`
  position: absolute;
  top: -${spacing.xs}px;
  right: -${spacing.xs}px;
  width: ${spacing.xl}px;
  height: ${spacing.xl}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${getColor('positive')};
  pointer-events: none;
`;
