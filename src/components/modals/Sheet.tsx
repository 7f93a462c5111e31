import { useState } from 'react';
import { SheetBody } from './SheetBody';
import { SheetGuardContext } from './sheetContexts';
import { SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';
import type { SheetSurfaceProps } from './SheetSurface';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * A bottom sheet with a title and scrolling content. Put a form in a child
 * component, so that each opening resets its state.
 */
export function Sheet({ children, onClose, ...frameProps }: SheetSurfaceProps) {
  const confirmDiscard = useConfirmDiscard();
  const [isDirty, setIsDirty] = useState(false);

  async function handleDismiss() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <SheetFrame
      {...frameProps}
      canSwipeToClose={!isDirty}
      onClose={handleDismiss}
    >
      <SheetBody>
        <SheetHeader title={frameProps.title} onClose={handleDismiss} />
        <SheetGuardContext value={setIsDirty}>{children}</SheetGuardContext>
      </SheetBody>
    </SheetFrame>
  );
}
