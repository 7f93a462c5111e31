import { createMemoryCrashReporter } from '../../../test/standIns/memoryCrashReporter';
import {
  createTestDevice,
  openTestServices,
} from '../../../test/support/testServices';
import { UserError } from '../../domain/errors';
import { createDiagnostics, EVENT_QUEUE_KEY } from './diagnostics';
import { parseQueue } from './events';

let services, reporter, diagnostics;
beforeEach(async () => {
  reporter = createMemoryCrashReporter();
  services = await openTestServices(
    createTestDevice({ crashReporter: reporter }),
  );
  diagnostics = createDiagnostics(services);
});

async function listQueuedNames() {
  const queue = parseQueue(await services.keyValues.getItem(EVENT_QUEUE_KEY));
  return queue.map(event => event.name);
}

describe('the event queue', () => {
  test('is sent once, as log lines', async () => {
    await diagnostics.trackEvent('appOpened');
    await diagnostics.applyConsent();
    await diagnostics.applyConsent();
    expect(reporter.messages).toEqual([
      `${services.clock.now().toISOString()} appOpened`,
    ]);
  });

  test.each([
    ['2026-06-22T10:00', 1],
    ['2026-06-22T10:01', 0],
  ])('of 15 June 10:00 sends at %s %i events', async (time, expectedCount) => {
    await diagnostics.trackEvent('appOpened');
    services.clock.setTime(time);
    await diagnostics.applyConsent();
    expect(reporter.messages).toHaveLength(expectedCount);
  });

  test('keeps the newest 200 events', async () => {
    const newestNames = Array(200).fill('changeSaved');
    await Promise.all(
      ['appOpened', ...newestNames].map(diagnostics.trackEvent),
    );
    expect(await listQueuedNames()).toEqual(newestNames);
  });

  test('sends nothing without a vendor configuration', async () => {
    reporter.hasConfiguration = false;
    await diagnostics.trackEvent('appOpened');
    await diagnostics.applyConsent();
    expect(reporter.messages).toEqual([]);
  });

  test('starts again when its stored value is unreadable', async () => {
    await services.keyValues.setItem(EVENT_QUEUE_KEY, '[{');
    await diagnostics.trackEvent('appOpened');
    expect(await listQueuedNames()).toEqual(['appOpened']);
  });
});

describe('opting out', () => {
  beforeEach(async () => {
    await diagnostics.applyConsent();
    await diagnostics.trackEvent('appOpened');
    await services.settings.updateSettings({ isAnalyticsEnabled: false });
    await diagnostics.applyConsent();
  });

  test('clears the queue and stops queueing', async () => {
    await diagnostics.trackEvent('changeSaved');
    expect(await listQueuedNames()).toEqual([]);
  });

  test('stops collection and sending', async () => {
    await diagnostics.reportError(new Error('Failure'), 'command');
    expect(reporter).toMatchObject({
      isCollectionEnabled: false,
      errors: [],
      messages: [],
    });
  });
});

describe('an error report', () => {
  test.each([
    ['a message', new SyntaxError('Unexpected token in "Acme owes 400"')],
    [
      'a line that looks like a frame',
      new Error('Note:\n    at Acme 10:30:00'),
    ],
    ['an error name', Object.assign(new Error(), { name: 'Acme' })],
    ['a thrown string', 'Acme'],
  ])('holds no user text from %s', async (_case, thrown) => {
    await diagnostics.reportError(thrown, 'query');
    const [{ name, message, stack }] = reporter.errors;
    expect(name + message + stack).not.toContain('Acme');
  });

  test('keeps the class, a known cause and the stack frames', async () => {
    await diagnostics.reportError(
      new TypeError('Acme: database is locked'),
      'command',
    );
    expect(reporter.errors[0].stack).toMatch(
      /^TypeError: command: database is locked\n.+diagnostics\.test\.ts/,
    );
  });

  test('is not made for an expected failure', async () => {
    await diagnostics.reportError(
      new UserError('common.errors.notFound'),
      'query',
    );
    expect(reporter.errors).toEqual([]);
  });
});
