import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import type { ThemeColor } from '../../theme/theme';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';

interface IconRowProps extends PropsWithChildren {
  icon: IconName;
  color: ThemeColor;
  onPress: () => void;
}

/** A pressable row inside a card, led by a round icon. */
export function IconRow({ icon, color, onPress, children }: IconRowProps) {
  return (
    <Container onPress={onPress}>
      <IconCircle icon={icon} color={color} size={sizes.rowIcon} />
      {children}
    </Container>
  );
}

const Container = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
