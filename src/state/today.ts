import { createContext } from 'react';
import type { IsoDate } from '../domain/dates/isoDate';
import { useRequiredContext } from './useRequiredContext';

export const TodayContext = createContext<IsoDate | null>(null);

/** Changes at midnight, and when the app returns to the foreground on a later day. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
