import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  SHEET_ANIMATION,
  SheetSurface,
  type SheetSurfaceProps,
} from './SheetSurface';
import { hideToast } from './toast';

/**
 * Children mount only while the sheet shows. They render at the app's root,
 * so they cannot use the contexts of the screen that opened the sheet.
 */
export function SheetFrame(props: SheetSurfaceProps) {
  const { isOpen } = props;
  const id = useId();
  const [isMounted, setIsMounted] = useState(isOpen);
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (opening.isOpen !== isOpen) {
    setOpening({ isOpen, count: opening.count + Number(isOpen) });
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    Keyboard.dismiss();
    if (isOpen) {
      // An earlier toast would cover the sheet's content.
      hideToast();
      return;
    }
    const timer = setTimeout(
      () => setIsMounted(false),
      SHEET_ANIMATION.duration,
    );
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  // The key gives fresh state to a sheet that reopens while it is still closing.
  return (
    isMounted && (
      <Portal>
        <SheetSurface key={`${id}-${opening.count}`} {...props} />
      </Portal>
    )
  );
}
