import type { CrashReporter } from '../../src/services/device/crashReporter';
import { clock } from './clock';
import { createStoredValue } from './support/storedValue';

const MAX_REPORT_COUNT = 100;

interface DiagnosticReport {
  kind: 'error' | 'message';
  text: string;
  receivedAt: string;
}

export const isCollectionEnabled = createStoredValue(
  'isCollectionEnabled',
  false,
);

/** Oldest first. */
export const diagnosticReports = createStoredValue<DiagnosticReport[]>(
  'diagnosticReports',
  [],
);

// Records even while collection is off, so that a call after opt-out is visible.
function addReport(kind: DiagnosticReport['kind'], text: string) {
  const report = { kind, text, receivedAt: clock.now().toISOString() };
  diagnosticReports.set(
    [...diagnosticReports.get(), report].slice(-MAX_REPORT_COUNT),
  );
}

export const crashReporter: CrashReporter = {
  isConfigured: () => true,
  setCollectionEnabled: async isEnabled => isCollectionEnabled.set(isEnabled),
  recordError: error => addReport('error', String(error)),
  logMessage: message => addReport('message', message),
};
