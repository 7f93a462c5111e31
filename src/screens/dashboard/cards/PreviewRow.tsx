import type { PropsWithChildren } from 'react';
import { IconRow } from '../../../components/lists/IconRow';
import { RowTexts } from '../../../components/lists/RowTexts';
import type { IconName } from '../../../components/ui/Icon';
import type { Tone } from '../../../theme/colors';

interface PreviewRowProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** One record inside a card. The children end the row. */
export function PreviewRow({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  children,
}: PreviewRowProps) {
  return (
    <IconRow icon={icon} color={tone} onPress={onPress}>
      <RowTexts title={title} subtitle={subtitle}>
        {children}
      </RowTexts>
    </IconRow>
  );
}
