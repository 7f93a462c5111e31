import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { radii, shadows, sizes, spacing } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { isFormRoute } from './screens';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const activeRoute = state.routes[state.index];
  if (activeRoute && isFormRoute(getFocusedRouteNameFromRoute(activeRoute))) {
    return null;
  }

  function selectTab(index: number) {
    const route = state.routes[index];
    if (route) {
      // The active tab's stack answers this event by returning to its first screen.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name);
    }
  }

  return (
    <Bar role="tablist" $bottomInset={insets.bottom} style={shadows.tabBar}>
      {TABS.map(({ name, icon }, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'positive' : 'textSecondary';
        return (
          <Tab
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => selectTab(index)}
          >
            <IconFrame $isActive={isActive}>
              <Icon name={icon} size={24} color={color} />
            </IconFrame>
            <Text variant="tab" color={color} numberOfLines={1}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Tab>
        );
      })}
    </Bar>
  );
}

const Bar = styled.View<{ $bottomInset: number }>`
  flex-direction: row;
  padding: 0 ${spacing.xs}px ${({ $bottomInset }) => $bottomInset}px;
  border-top-left-radius: ${radii.tabBar}px;
  border-top-right-radius: ${radii.tabBar}px;
  background-color: ${getColor('card')};
`;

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
