import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import { useCallback, useEffect, useMemo } from 'react';
import { showToast } from '../../components/modals/toast';
import { i18n } from '../../i18n/i18n';
import { recordChange } from '../../services/backup/recordChange';
import { runMaintenance } from '../../services/backup/runMaintenance';
import { createDiagnostics } from '../../services/diagnostics/diagnostics';
import type { Services } from '../../services/services';
import { isCorruptionError } from '../../services/storage/sqlErrors';
import { useServices } from '../../state/services';
import { useAfterCommand } from '../../state/useAfterCommand';
import { useForegroundEffect } from '../../state/useForegroundEffect';

// Keeps maintenance from competing with the first render after a launch.
const MAINTENANCE_DELAY_MS = 5000;

/** Shows a toast only for corruption. The next run retries after any other error. */
async function runAndReportMaintenance(services: Services) {
  try {
    await runMaintenance(services);
  } catch (error) {
    if (isCorruptionError(error)) {
      showToast(i18n.t('backup.snapshots.damaged'), { tone: 'negative' });
    }
    await createDiagnostics(services).reportError(error, 'command');
  }
}

/** Schedules the daily snapshot, and records the time of the first change since the last backup. */
export function BooksMaintenance() {
  const services = useServices();
  const scheduleMaintenance = useMemo(
    () =>
      debounce(() => runAndReportMaintenance(services), MAINTENANCE_DELAY_MS),
    [services],
  );

  useEffect(() => {
    void scheduleMaintenance();
    return scheduleMaintenance.cancel;
  }, [scheduleMaintenance]);
  useForegroundEffect(scheduleMaintenance);
  useAfterCommand(
    useCallback(() => recordChange(services).catch(noop), [services]),
  );

  return null;
}
