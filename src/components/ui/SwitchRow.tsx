import styled from 'styled-components/native';
import { radii, sizes, spacing } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { Column } from '../layout/Column';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  return (
    <Container
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      <Track $isOn={value}>
        <Thumb />
      </Track>
    </Container>
  );
}

const Container = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;

const Track = styled.View<{ $isOn: boolean }>`
  width: ${2 * (THUMB_SIZE + spacing.xs)}px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  padding: ${spacing.xs}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $isOn }) =>
    $isOn ? theme.tones.positive.text : theme.tones.neutral.vivid};
`;

const Thumb = styled.View`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${radii.round}px;
  background-color: ${getColor('onHeader')};
`;
