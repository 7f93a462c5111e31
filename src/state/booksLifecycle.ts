import { createContext } from 'react';
import type { Tone } from '../theme/colors';
import { useRequiredContext } from './useRequiredContext';

export interface ReloadNotice {
  message: string;
  tone: Tone;
}

export interface BooksLifecycle {
  /** Discards every screen and cached query, then shows `notice` as a toast. */
  reloadBooks(notice: ReloadNotice): void;
  /** Closes the books and shows the recovery screen if `error` means a corrupt database. */
  handleDatabaseError(error: unknown): void;
}

export const BooksLifecycleContext = createContext<BooksLifecycle | null>(null);

export function useBooksLifecycle(): BooksLifecycle {
  return useRequiredContext(BooksLifecycleContext, 'BooksLifecycleContext');
}
