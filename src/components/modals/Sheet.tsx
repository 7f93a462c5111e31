import { SheetBody } from './SheetBody';
import { SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';
import type { SheetSurfaceProps } from './SheetSurface';

/**
 * A bottom sheet with a title and scrolling content. Put a form in a child
 * component, so that each opening starts it afresh.
 */
export function Sheet({ children, ...frameProps }: SheetSurfaceProps) {
  return (
    <SheetFrame {...frameProps}>
      <SheetBody>
        <SheetHeader title={frameProps.title} onClose={frameProps.onClose} />
        {children}
      </SheetBody>
    </SheetFrame>
  );
}
