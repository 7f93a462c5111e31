import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import { Column } from '../layout/Column';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import type { Option } from '../ui/option';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface MenuRowProps extends Omit<Option, 'value'> {
  onPress: () => void;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
}

/** A row in a menu card, a picker or an action sheet. */
export function MenuRow({
  label,
  description,
  icon,
  color,
  isSelected,
  hasChevron = false,
  onPress,
}: MenuRowProps) {
  return (
    <Container
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
    >
      {icon && <IconCircle icon={icon} color={color} size={sizes.rowIcon} />}
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {description}
          </Text>
        )}
      </Column>
      {isSelected && <Icon name="check" color="positive" />}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </Container>
  );
}

const Container = styled(Touchable)`
  min-height: ${sizes.control}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px 0;
`;
