import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { Column } from './Column';

/** Actions below scrolling content. Without any, it only fills the bottom inset. */
export function PinnedFooter({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <BottomEdge $hasActions={Boolean(children)} $inset={insets.bottom}>
      {children && <Actions gap="sm">{children}</Actions>}
    </BottomEdge>
  );
}

const BottomEdge = styled.View<{ $hasActions: boolean; $inset: number }>`
  padding-bottom: ${({ $inset }) => $inset}px;
  background-color: ${({ $hasActions }) => getColor($hasActions ? 'card' : 'page')};
`;

const Actions = styled(Column)`
  padding: ${spacing.md}px ${sizes.gutter}px;
  border-top-width: 1px;
  border-color: ${getColor('border')};
`;
