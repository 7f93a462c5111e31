import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/scales';

/** Must render inside the sheet, where the bottom inset is the window's own. */
export function SheetBody({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: spacing.md,
        paddingHorizontal: sizes.gutter,
        paddingBottom: sizes.gutter + insets.bottom,
      }}
    >
      {children}
    </BottomSheetScrollView>
  );
}
