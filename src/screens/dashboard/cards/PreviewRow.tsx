import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import type { IconName } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Tone } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/scales';

interface PreviewRowProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** One record inside a card. The children end the row. */
export function PreviewRow({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  children,
}: PreviewRowProps) {
  return (
    <Container onPress={onPress}>
      <IconCircle icon={icon} color={tone} size={36} />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </Column>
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
