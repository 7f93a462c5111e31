import {
  diagnosticReports,
  isCollectionEnabled,
} from '../standIns/crashReporter';
import { useStoredValue } from '../standIns/support/useStoredValue';
import { formatInstant } from './formatInstant';

export function DiagnosticsSection() {
  const isEnabled = useStoredValue(isCollectionEnabled);
  const reports = useStoredValue(diagnosticReports);

  return (
    <section>
      <header>
        <h2>Diagnostics</h2>
        <span className="muted">
          Collection {isEnabled ? 'on' : 'off'} · {reports.length} received
        </span>
      </header>
      <ul aria-label="Diagnostics received">
        {reports.toReversed().map(({ kind, text, receivedAt }, index) => (
          <li key={index}>
            <p>{text}</p>
            <span className="muted">
              {formatInstant(receivedAt)} · {kind}
            </span>
          </li>
        ))}
      </ul>
    </section>
  );
}
