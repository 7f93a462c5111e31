import styled from 'styled-components/native';
import { radii, spacing } from '../../theme/scales';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { IconRow } from '../lists/IconRow';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const BAR_HEIGHT = 6;
// Below this width for the label, a long value moves to its own line.
const MIN_LABEL_WIDTH = 88;
const SHARE_WIDTH = 36;

interface RankedBarProps {
  label: string;
  detail?: string;
  value: string;
  isNegative: boolean;
  /** Shown after the bar. An empty string keeps the column for other rows. */
  share?: string;
  /** 1 fills the bar. */
  ratio: number;
  icon: IconName;
  /** A hex value. */
  color: string;
  onPress: () => void;
}

export function RankedBar({
  label,
  detail,
  value,
  isNegative,
  share,
  ratio,
  icon,
  color,
  onPress,
}: RankedBarProps) {
  return (
    <IconRow icon={icon} color={color} onPress={onPress}>
      <Column gap="xs" isFlexible>
        <Texts>
          <Labels>
            <Text variant="bodyStrong" numberOfLines={1}>
              {label}
            </Text>
            {detail !== undefined && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {detail}
              </Text>
            )}
          </Labels>
          <Text variant="bodyStrong" color={isNegative ? 'negative' : 'text'}>
            {value}
          </Text>
        </Texts>
        <Row gap="xs">
          <Track>
            <Fill
              style={{ width: `${ratio * 100}%`, backgroundColor: color }}
              $isNegative={isNegative}
            />
          </Track>
          {share !== undefined && (
            <Share variant="small" color="textSecondary" align="right">
              {share}
            </Share>
          )}
        </Row>
      </Column>
    </IconRow>
  );
}

const Texts = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${spacing.sm}px;
`;

const Labels = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${MIN_LABEL_WIDTH}px;
`;

const Track = styled.View`
  flex: 1;
  height: ${BAR_HEIGHT}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.tones.neutral.soft};
`;

// A negative amount grows from the opposite end.
const Fill = styled.View<{ $isNegative: boolean }>`
  min-width: ${BAR_HEIGHT}px;
  height: ${BAR_HEIGHT}px;
  align-self: ${({ $isNegative }) => ($isNegative ? 'flex-end' : 'flex-start')};
  border-radius: ${radii.round}px;
`;

const Share = styled(Text)`
  min-width: ${SHARE_WIDTH}px;
`;
