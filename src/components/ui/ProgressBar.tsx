import clamp from 'lodash/clamp';
import styled from 'styled-components/native';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/scales';

const BAR_HEIGHT = 10;

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** 1 fills the bar. */
  ratio: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  ratio,
  tone = 'positive',
}: ProgressBarProps) {
  const percent = Math.round(clamp(ratio, 0, 1) * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Fill $tone={tone} style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: ${BAR_HEIGHT}px;
  overflow: hidden;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.tones.neutral.soft};
`;

const Fill = styled.View<{ $tone: Tone }>`
  height: 100%;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].vivid};
`;
