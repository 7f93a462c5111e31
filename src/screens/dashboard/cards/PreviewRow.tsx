import type { PropsWithChildren } from 'react';
import { Column } from '../../../components/layout/Column';
import { IconRow } from '../../../components/lists/IconRow';
import type { IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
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
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </Column>
      {children}
    </IconRow>
  );
}
