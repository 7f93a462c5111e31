import styled from 'styled-components/native';
import type { Aging } from '../../../domain/receivables/aging';
import type { AgeBucket } from '../../../domain/receivables/receivable';
import type { Tone } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/scales';

const BUCKET_STYLES: Record<AgeBucket, { tone: Tone; opacity: number }> = {
  notDue: { tone: 'info', opacity: 1 },
  upTo30: { tone: 'warning', opacity: 0.55 },
  upTo60: { tone: 'warning', opacity: 1 },
  upTo90: { tone: 'negative', opacity: 0.65 },
  over90: { tone: 'negative', opacity: 1 },
};

interface AgingBarProps {
  buckets: Aging['buckets'];
}

/** Decorative: the rows below it state the same amounts. */
export function AgingBar({ buckets }: AgingBarProps) {
  return (
    <Track aria-hidden>
      {buckets.map(({ bucket, ratio }) => (
        <Segment key={bucket} $bucket={bucket} style={{ flexGrow: ratio }} />
      ))}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  gap: ${spacing.xs / 2}px;
  overflow: hidden;
  border-radius: ${radii.round}px;
`;

const Segment = styled.View<{ $bucket: AgeBucket }>`
  width: ${spacing.xs}px;
  height: ${spacing.md}px;
  opacity: ${({ $bucket }) => BUCKET_STYLES[$bucket].opacity};
  background-color: ${({ theme, $bucket }) => theme.tones[BUCKET_STYLES[$bucket].tone].vivid};
`;

export const BucketMarker = styled(Segment)`
  width: ${spacing.md}px;
  border-radius: ${radii.round}px;
`;
