import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Row } from '../../../components/layout/Row';
import { FigureText } from '../../../components/ui/FigureText';
import type { IconName } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { OptionalTouchable } from '../../../components/ui/OptionalTouchable';
import { Text } from '../../../components/ui/Text';
import type { Tone } from '../../../theme/colors';
import { radii, shadows, spacing } from '../../../theme/scales';

// The window width that one character of a half-width tile needs to stay readable.
const WIDTH_PER_CHARACTER = 21;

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

/** Two share a wrapping row, unless a long value needs the full width. */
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
  const isFullWidth =
    value.length * WIDTH_PER_CHARACTER > useWindowDimensions().width;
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
      $isFullWidth={isFullWidth}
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

const Container = styled(OptionalTouchable)<{ $isFullWidth: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ $isFullWidth }) => ($isFullWidth ? '100%' : '40%')};
  padding: ${spacing.md}px ${spacing.sm}px ${spacing.md}px ${spacing.md}px;
  border-radius: ${radii.card}px;
`;

const Heading = styled(Row)`
  flex-grow: 1;
  margin-bottom: ${spacing.sm}px;
`;
