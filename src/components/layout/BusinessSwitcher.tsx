import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useBusinesses, useScope } from '../../state/scope';
import { useUpdateSettings } from '../../state/settings';
import { sizes } from '../../theme/scales';
import {
  createAllBusinessesOption,
  ALL_BUSINESSES,
  toBusinessOption,
} from '../forms/recordOptions';
import { MenuRow } from '../lists/MenuRow';
import { PickerSheet } from '../modals/PickerSheet';
import { withErrorToast } from '../modals/toast';
import { useDisclosure } from '../modals/useDisclosure';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface BusinessSwitcherProps {
  onAddBusiness?: () => void;
}

export const BusinessSwitcher = memo(function BusinessSwitcher({
  onAddBusiness,
}: BusinessSwitcherProps) {
  const { t } = useTranslation();
  const businesses = useBusinesses();
  const { activeBusiness, isAllBusinesses } = useScope();
  const updateSettings = useUpdateSettings();
  const sheet = useDisclosure();

  const allOption = createAllBusinessesOption();
  const selected = isAllBusinesses
    ? allOption
    : toBusinessOption(activeBusiness);

  const handleSelect = withErrorToast((value: string) =>
    updateSettings(
      value === ALL_BUSINESSES
        ? { isShowingAllBusinesses: true }
        : { isShowingAllBusinesses: false, activeBusinessId: value },
    ),
  );

  return (
    <>
      <Trigger
        aria-label={`${t('common.switchBusiness')}: ${selected.label}`}
        onPress={sheet.open}
      >
        <Text variant="label" color="positive" numberOfLines={1}>
          {selected.label}
        </Text>
        <Icon name="chevron-down" color="positive" />
      </Trigger>
      <PickerSheet
        title={t('common.switchBusiness')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={[allOption, ...businesses.map(toBusinessOption)]}
        value={selected.value}
        onSelect={handleSelect}
        footer={
          onAddBusiness && (
            <MenuRow
              icon="plus"
              label={t('common.addBusiness')}
              onPress={() => {
                sheet.close();
                onAddBusiness();
              }}
            />
          )
        }
      />
    </>
  );
});

const Trigger = styled(Touchable)`
  flex-shrink: 1;
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
`;
