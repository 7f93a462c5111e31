import { createContext } from 'react';
import type { Diagnostics } from '../services/diagnostics/diagnostics';
import { useRequiredContext } from './useRequiredContext';

export const DiagnosticsContext = createContext<Diagnostics | null>(null);

export function useDiagnostics(): Diagnostics {
  return useRequiredContext(DiagnosticsContext, 'DiagnosticsContext');
}
