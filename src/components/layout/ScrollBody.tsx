import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { sizes, spacing } from '../../theme/scales';

/** The scrolling column of cards below a header. */
export function ScrollBody(props: ComponentProps<typeof ScrollView>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...props}
    />
  );
}

const contentStyle = { gap: spacing.md, padding: sizes.gutter };
