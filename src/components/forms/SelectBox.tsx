import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import type { ThemeColor } from '../../theme/theme';
import { Column } from '../layout/Column';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { inputFrameStyles } from '../ui/InputBox';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SelectBoxProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  iconColor?: ThemeColor;
  isInvalid?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function SelectBox({
  label,
  valueText,
  placeholder,
  icon,
  iconColor,
  isInvalid = false,
  isDisabled = false,
  onPress,
  onClear,
}: SelectBoxProps) {
  const { t } = useTranslation();
  const hasValue = valueText !== undefined;
  const canClear = hasValue && onClear !== undefined;
  return (
    <Frame $border={isInvalid ? 'negative' : 'inputBorder'}>
      <Trigger
        aria-label={`${label}: ${valueText ?? placeholder}`}
        disabled={isDisabled}
        onPress={onPress}
      >
        {icon && <Icon name={icon} size={20} color={iconColor} />}
        <Column isFlexible>
          <Text color={hasValue ? 'text' : 'textMuted'} numberOfLines={1}>
            {valueText ?? placeholder}
          </Text>
        </Column>
        {!canClear && (
          <Icon name={isDisabled ? 'lock-outline' : 'chevron-down'} />
        )}
      </Trigger>
      {canClear && (
        <IconButton
          icon="close"
          label={t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
    </Frame>
  );
}

const Frame = styled.View<{ $border: ThemeColor }>`
  ${inputFrameStyles}
`;

const Trigger = styled(Touchable)`
  flex: 1;
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.sm}px 0 ${spacing.md}px;
`;
