import { createContext } from 'react';

interface SheetStack {
  topSheetId: string | undefined;
  /** Returns the function that removes the sheet again. */
  registerSheet: (id: string) => () => void;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

export const IsInSheetContext = createContext(false);
