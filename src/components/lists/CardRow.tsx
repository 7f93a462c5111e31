import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { radii, shadows, spacing } from '../../theme/scales';
import { getColor, type ThemeColor } from '../../theme/theme';
import { Row } from '../layout/Row';
import { Icon, type IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { OptionalTouchable } from '../ui/OptionalTouchable';
import { Text } from '../ui/Text';
import { RowTexts } from './RowTexts';

interface CardRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ThemeColor;
  /** Shown under the subtitle. */
  badges?: ReactNode;
  value?: string;
  valueColor?: ThemeColor;
  /** Shown under the value. */
  valueDetail?: ReactNode;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  /** Controls beside the row, outside its touch area. */
  actions?: ReactNode;
  onPress?: () => void;
}

export function CardRow({
  title,
  subtitle,
  icon,
  iconColor,
  badges,
  value,
  valueColor,
  valueDetail,
  hasChevron = false,
  actions,
  onPress,
}: CardRowProps) {
  return (
    <Surface style={shadows.card}>
      <Body onPress={onPress}>
        {icon && <IconCircle icon={icon} color={iconColor} />}
        <RowTexts title={title} subtitle={subtitle} badges={badges}>
          {value !== undefined && (
            <Text variant="bodyStrong" color={valueColor} align="right">
              {value}
            </Text>
          )}
          {valueDetail}
          {hasChevron && <Icon name="chevron-right" color="textMuted" />}
        </RowTexts>
      </Body>
      {actions && <Actions gap="xs">{actions}</Actions>}
    </Surface>
  );
}

const Surface = styled.View`
  flex-direction: row;
  margin-bottom: ${spacing.sm}px;
  border-radius: ${radii.control}px;
  background-color: ${getColor('card')};
`;

const Body = styled(OptionalTouchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.md}px;
`;

const Actions = styled(Row)`
  padding-right: ${spacing.sm}px;
`;
