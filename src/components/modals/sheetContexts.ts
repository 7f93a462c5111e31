import { createContext } from 'react';
import { useRequiredContext } from '../../state/useRequiredContext';

interface SheetStack {
  topSheetId: string | undefined;
  /** Returns the function that removes the sheet again. */
  registerSheet: (id: string) => () => void;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

export function useSheetStack(): SheetStack {
  return useRequiredContext(SheetStackContext, 'SheetStackContext');
}

/** The state of the sheet around a component. Null outside a sheet. */
export const SheetStateContext = createContext<'opening' | 'open' | null>(null);

/** Reports to the enclosing `Sheet` whether its form has unsaved input. */
export const SheetGuardContext = createContext<
  ((isDirty: boolean) => void) | null
>(null);
