import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { radii, sizes, spacing } from '../../theme/scales';
import type { TABS } from './tabs';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  routeKey: string | undefined;
  isActive: boolean;
}

export const TabButton = memo(function TabButton({
  tab: { name, icon },
  routeKey,
  isActive,
  navigation,
}: TabButtonProps) {
  const { t } = useTranslation();
  const color = isActive ? 'positive' : 'textSecondary';

  function selectTab() {
    // The active tab's stack handles this event by returning to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(`${name}Tab`);
  }

  return (
    <Tab role="tab" aria-selected={isActive} onPress={selectTab}>
      <IconFrame $isActive={isActive}>
        <Icon name={icon} size={24} color={color} />
      </IconFrame>
      <Text variant="tab" color={color} numberOfLines={1}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Tab>
  );
});

// Tabs grow from their label's width, so that the longest label fits a small phone.
const Tab = styled(Touchable)`
  flex-grow: 1;
  min-width: ${sizes.floatingButton}px;
  height: ${sizes.tabBar}px;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs / 2}px;
`;

const IconFrame = styled.View<{ $isActive: boolean }>`
  overflow: hidden;
  padding: ${spacing.xs}px ${spacing.sm}px;
  border-radius: ${radii.control}px;
  background-color: ${({ theme, $isActive }) =>
    $isActive ? theme.tones.positive.soft : 'transparent'};
`;
