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

// Leaves the first seconds after a launch to the screen.
const MAINTENANCE_DELAY_MS = 5000;

/** Only corruption needs the owner. After any other failure, the next run repeats the work. */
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

/** Schedules the daily snapshot, and dates the first change that no backup holds. */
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
