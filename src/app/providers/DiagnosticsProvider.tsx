import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useCallback, useEffect, useMemo } from 'react';
import {
  createDiagnostics,
  type Diagnostics,
} from '../../services/diagnostics/diagnostics';
import { DiagnosticsContext } from '../../state/diagnostics';
import { subscribeToQueryErrors } from '../../state/queryClient';
import { useServices } from '../../state/services';
import { useSetting } from '../../state/settings';
import { useAfterCommand } from '../../state/useAfterCommand';
import { useForegroundEffect } from '../../state/useForegroundEffect';

function useErrorReporting({ reportError }: Diagnostics) {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      subscribeToQueryErrors(queryClient, error => reportError(error, 'query')),
    [queryClient, reportError],
  );
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'error') {
          void reportError(event.action.error, 'command');
        }
      }),
    [queryClient, reportError],
  );
}

function useUsageEvents({ trackEvent }: Diagnostics) {
  const trackOpening = useCallback(
    () => void trackEvent('appOpened'),
    [trackEvent],
  );
  useEffect(trackOpening, [trackOpening]);
  useForegroundEffect(trackOpening);
  useAfterCommand(useCallback(() => trackEvent('changeSaved'), [trackEvent]));
}

export function DiagnosticsProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const diagnostics = useMemo(() => createDiagnostics(services), [services]);
  const isAnalyticsEnabled = useSetting('isAnalyticsEnabled');

  useEffect(() => {
    void diagnostics.applyConsent();
  }, [diagnostics, isAnalyticsEnabled]);
  useForegroundEffect(diagnostics.applyConsent);
  useUsageEvents(diagnostics);
  useErrorReporting(diagnostics);

  return (
    <DiagnosticsContext value={diagnostics}>{children}</DiagnosticsContext>
  );
}
