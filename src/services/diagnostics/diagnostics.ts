import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { UserError } from '../../domain/errors';
import type { Services } from '../services';
import { type EventName, parseQueue, trimQueue } from './events';
import { type ErrorSource, redactError } from './redactError';

export const EVENT_QUEUE_KEY = 'analyticsEvents';

/** No method rejects: a failure to report must not affect the app. */
export interface Diagnostics {
  trackEvent(name: EventName): Promise<void>;
  /** Ignores a `UserError`, which is an expected failure. */
  reportError(error: unknown, source: ErrorSource): Promise<void>;
  /** Passes the opt-out to the crash reporter, then sends or discards the queue. */
  applyConsent(): Promise<void>;
}

export function createDiagnostics({
  crashReporter,
  keyValues,
  settings,
  clock,
}: Pick<
  Services,
  'crashReporter' | 'keyValues' | 'settings' | 'clock'
>): Diagnostics {
  const mutex = new Mutex();
  const runSilently = (task: () => Promise<void>) =>
    mutex.runExclusive(task).catch(noop);
  const isEnabled = () => settings.getSettings().isAnalyticsEnabled;

  async function readQueue() {
    return parseQueue(await keyValues.getItem(EVENT_QUEUE_KEY));
  }

  async function sendQueue() {
    if (!crashReporter.isConfigured()) {
      return;
    }
    for (const { name, occurredAt } of trimQueue(
      await readQueue(),
      clock.now(),
    )) {
      crashReporter.logMessage(`${occurredAt} ${name}`);
    }
    await keyValues.removeItem(EVENT_QUEUE_KEY);
  }

  return {
    trackEvent: name =>
      runSilently(async () => {
        if (isEnabled()) {
          const now = clock.now();
          const event = { name, occurredAt: now.toISOString() };
          const queue = trimQueue([...(await readQueue()), event], now);
          await keyValues.setItem(EVENT_QUEUE_KEY, JSON.stringify(queue));
        }
      }),

    reportError: (error, source) =>
      runSilently(async () => {
        if (isEnabled() && !(error instanceof UserError)) {
          // A full disk can fail the queue, and must not also lose the report.
          await sendQueue().catch(noop);
          crashReporter.recordError(redactError(error, source));
        }
      }),

    applyConsent: () =>
      runSilently(async () => {
        await crashReporter.setCollectionEnabled(isEnabled());
        await (isEnabled()
          ? sendQueue()
          : keyValues.removeItem(EVENT_QUEUE_KEY));
      }),
  };
}
