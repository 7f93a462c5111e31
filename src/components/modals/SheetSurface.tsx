import BottomSheet from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { spacing } from '../../theme/scales';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetStateContext } from './sheetContexts';
import { SheetHandle } from './SheetHandle';
import { SheetOverlay } from './SheetOverlay';

// The default easing starts slowly, which delays the sheet's first rows.
export const SHEET_ANIMATION = {
  duration: 220,
  easing: Easing.out(Easing.cubic),
};
const TALL_SNAP_POINTS = ['100%'];

export interface DisclosureProps {
  isOpen: boolean;
  onClose: () => void;
}

export interface SheetSurfaceProps extends DisclosureProps, PropsWithChildren {
  title: string;
  /** Full height, for a long list. Otherwise the sheet fits its content. */
  isTall?: boolean;
  /** A swipe calls `onClose` only after the sheet has closed, too late for a confirmation. */
  canSwipeToClose?: boolean;
}

export function SheetSurface({
  title,
  isOpen,
  onClose,
  isTall = false,
  canSwipeToClose = true,
  children,
}: SheetSurfaceProps) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [hasOpened, setHasOpened] = useState(false);
  const animatedIndex = useSharedValue(-1);
  const handleChange = useCallback(() => setHasOpened(true), []);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <SheetOverlay isOpen={isOpen} onBackPress={onClose}>
      <SheetBackdrop animatedIndex={animatedIndex} onPress={onClose} />
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one accessible element that hides its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SHEET_ANIMATION}
        topInset={insets.top + spacing.xxxl}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose={canSwipeToClose}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={handleChange}
        onClose={isOpen ? onClose : undefined}
      >
        <Content role="dialog" aria-label={title}>
          <SheetStateContext value={hasOpened ? 'open' : 'opening'}>
            {children}
          </SheetStateContext>
        </Content>
      </BottomSheet>
    </SheetOverlay>
  );
}

const Content = styled.View`
  flex: 1;
`;
