import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { onSoft } = useTheme().tones[tone];
  return (
    <Pill $tone={tone}>
      <Text variant="small" color={onSoft}>
        {label}
      </Text>
    </Pill>
  );
}

const Pill = styled.View<{ $tone: Tone }>`
  max-width: 100%;
  padding: ${spacing.xs / 2}px ${spacing.sm}px;
  border-radius: ${radii.control}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].soft};
`;
