import SystemPicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { radii, SCRIM_OPACITY, sizes, spacing } from '../../../../theme/scales';
import { getColor } from '../../../../theme/theme';
import { typography } from '../../../../theme/typography';
import type { DateTimePickerProps } from '../../views';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** iOS has no picker dialog, so this puts the system's inline picker in one. */
export function IosDateTimePicker({
  mode,
  value,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const theme = useTheme();
  const [selection, setSelection] = useState(() =>
    parsePickerValue(mode, value),
  );
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>(
    'open',
  );
  const handleCancel = () => setStatus('cancelled');

  // Reports after the modal has closed, so that the caller can present another.
  function handleDismiss() {
    if (status === 'confirmed') {
      onConfirm(formatPickerValue(mode, selection));
    } else {
      onCancel();
    }
  }

  return (
    <Modal
      transparent
      animationType="fade"
      visible={status === 'open'}
      onRequestClose={handleCancel}
      onDismiss={handleDismiss}
    >
      <Overlay onAccessibilityEscape={handleCancel}>
        <Scrim accessible={false} onPress={handleCancel} />
        <Surface>
          <Title role="heading" maxFontSizeMultiplier={maxScale}>
            {title}
          </Title>
          <SystemPicker
            style={pickerStyle}
            testID="systemPicker"
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selection}
            themeVariant={theme.isDark ? 'dark' : 'light'}
            accentColor={theme.tones.positive.text}
            onValueChange={(_event, instant) => setSelection(instant)}
          />
          <Actions>
            <Action accessibilityRole="button" onPress={handleCancel}>
              <ActionLabel maxFontSizeMultiplier={maxScale}>
                {cancelLabel}
              </ActionLabel>
            </Action>
            <Action
              accessibilityRole="button"
              onPress={() => setStatus('confirmed')}
            >
              <ActionLabel maxFontSizeMultiplier={maxScale}>
                {confirmLabel}
              </ActionLabel>
            </Action>
          </Actions>
        </Surface>
      </Overlay>
    </Modal>
  );
}

const { font, size, maxScale } = typography.heading;

const pickerStyle = { alignSelf: 'center' } as const;

const Overlay = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

const Scrim = styled.Pressable`
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: ${SCRIM_OPACITY};
  background-color: ${getColor('scrim')};
`;

// The system calendar needs 320 points, the whole width of the narrowest phone.
const Surface = styled.View`
  width: 100%;
  max-width: 350px;
  border-radius: ${radii.sheet}px;
  background-color: ${getColor('card')};
`;

const Title = styled.Text`
  padding: ${spacing.lg}px ${spacing.lg}px 0;
  color: ${getColor('text')};
  font-family: ${font};
  font-size: ${size}px;
`;

const Actions = styled.View`
  flex-direction: row;
  border-top-width: 1px;
  border-color: ${getColor('border')};
`;

const Action = styled.TouchableOpacity`
  flex: 1;
  min-height: ${sizes.control}px;
  align-items: center;
  justify-content: center;
`;

const ActionLabel = styled(Title)`
  padding: 0;
  color: ${getColor('positive')};
`;
