import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import styled from 'styled-components/native';
import { radii, shadows, spacing } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { isTabBarHidden } from './screens';
import { TabButton } from './TabButton';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const activeRoute = state.routes[state.index];
  if (
    activeRoute &&
    isTabBarHidden(getFocusedRouteNameFromRoute(activeRoute))
  ) {
    return null;
  }

  return (
    <Bar role="tablist" $bottomInset={insets.bottom} style={shadows.tabBar}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          routeKey={state.routes[index]?.key}
          isActive={index === state.index}
          navigation={navigation}
        />
      ))}
    </Bar>
  );
}

// The border separates the bar from cards of the same color. Its sides are off screen.
const Bar = styled.View<{ $bottomInset: number }>`
  flex-direction: row;
  padding: 0 ${spacing.xs}px ${({ $bottomInset }) => $bottomInset}px;
  margin: 0 -1px;
  border-width: 1px;
  border-bottom-width: 0;
  border-color: ${getColor('border')};
  border-top-left-radius: ${radii.tabBar}px;
  border-top-right-radius: ${radii.tabBar}px;
  background-color: ${getColor('card')};
`;
