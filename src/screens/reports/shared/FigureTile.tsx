import styled, { useTheme } from 'styled-components/native';
import { Row } from '../../../components/layout/Row';
import { FigureText } from '../../../components/ui/FigureText';
import type { IconName } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { OptionalTouchable } from '../../../components/ui/OptionalTouchable';
import { Text } from '../../../components/ui/Text';
import type { Tone } from '../../../theme/colors';
import { radii, shadows, spacing } from '../../../theme/scales';

interface FigureTileProps {
  label: string;
  value: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
  /** A raised tile sits on the page, and a tinted one inside a card. */
  variant?: 'raised' | 'tinted';
  onPress?: () => void;
}

export function FigureTile({
  label,
  value,
  detail,
  icon,
  tone,
  variant = 'raised',
  onPress,
}: FigureTileProps) {
  const { colors, tones } = useTheme();
  const { text, vivid, soft, onSoft } = tones[tone];
  const isRaised = variant === 'raised';
  const surfaceStyle = isRaised
    ? {
        ...shadows.card,
        backgroundColor: colors.card,
        borderLeftWidth: spacing.xs,
        borderLeftColor: vivid,
      }
    : { backgroundColor: soft };
  return (
    <Container
      style={surfaceStyle}
      groupLabel={[label, value, detail].join(' ').trim()}
      onPress={onPress}
    >
      <Heading>
        <IconCircle icon={icon} color={tone} size={24} />
        <Text variant={isRaised ? 'label' : 'small'} color="textSecondary">
          {label}
        </Text>
      </Heading>
      <FigureText color={isRaised ? text : onSoft}>{value}</FigureText>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </Container>
  );
}

const Container = styled(OptionalTouchable)`
  flex: 1;
  padding: ${spacing.md}px ${spacing.sm}px ${spacing.md}px ${spacing.md}px;
  border-radius: ${radii.card}px;
`;

const Heading = styled(Row)`
  flex-grow: 1;
  margin-bottom: ${spacing.sm}px;
`;
