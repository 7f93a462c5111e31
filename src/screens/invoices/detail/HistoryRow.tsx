import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import type { IconName } from '../../../components/ui/Icon';
import { type IconAction, IconButton } from '../../../components/ui/IconButton';
import { IconCircle } from '../../../components/ui/IconCircle';
import { OptionalTouchable } from '../../../components/ui/OptionalTouchable';
import { Text } from '../../../components/ui/Text';
import type { Tone } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/scales';

interface HistoryRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress?: () => void;
  action?: IconAction;
}

export function HistoryRow({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  action,
}: HistoryRowProps) {
  return (
    <Row>
      <Body groupLabel={`${title} ${subtitle}`} onPress={onPress}>
        <IconCircle icon={icon} color={tone} size={sizes.rowIcon} />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
      </Body>
      {action && <IconButton {...action} />}
    </Row>
  );
}

const Body = styled(OptionalTouchable)`
  flex: 1;
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
