import {
  createBackupText,
  createFilledBooks,
  dumpBooks,
  restoreBackupText,
} from '../../../test/support/backupFixtures';
import {
  createTestDevice,
  openTestServices,
} from '../../../test/support/testServices';
import { hasBackupIntervalElapsed } from '../../domain/backupInterval';
import { recordChange } from './recordChange';
import { saveBackup } from './saveBackup';

describe('restored settings', () => {
  test('include the rates and the reminders', async () => {
    const { services } = await createFilledBooks();
    await services.settings.updateSettings({ dailyReminderTime: '18:30' });
    const newPhone = await openTestServices();

    await restoreBackupText(newPhone, await createBackupText(services));

    expect(newPhone.settings.getSettings()).toMatchObject({
      dailyReminderTime: '18:30',
      exchangeRates: { 'EUR/USD': '1.1' },
    });
  });

  test.each([
    { inBackup: true, onPhone: false },
    { inBackup: false, onPhone: true },
  ])('leave analytics off for %j', async ({ inBackup, onPhone }) => {
    const { services } = await createFilledBooks();
    await services.settings.updateSettings({ isAnalyticsEnabled: inBackup });
    const text = await createBackupText(services);
    await services.settings.updateSettings({ isAnalyticsEnabled: onPhone });

    await restoreBackupText(services, text);

    expect(services.settings.getSettings().isAnalyticsEnabled).toBe(false);
  });

  test('that fail to store are applied at the next launch', async () => {
    const { services } = await createFilledBooks();
    const device = createTestDevice();
    jest
      .spyOn(device.keyValues, 'setItem')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    const outcome = await restoreBackupText(
      await openTestServices(device),
      await createBackupText(services),
    );
    const relaunched = await openTestServices(device);

    expect(outcome).toEqual({ isFinished: false });
    expect(await dumpBooks(relaunched)).toEqual(await dumpBooks(services));
    expect(relaunched.settings.getSettings().exchangeRates).toEqual({
      'EUR/USD': '1.1',
    });
  });
});

describe('the last-backup time', () => {
  async function saveWithOutcome(outcome: string) {
    const device = createTestDevice({
      sharer: { saveFile: async () => outcome },
    });
    const { services } = await createFilledBooks(
      await openTestServices(device),
    );
    await recordChange(services);
    await saveBackup(services);
    return {
      settings: services.settings.getSettings(),
      now: device.clock.now().toISOString(),
    };
  }

  test('is set once the file is saved', async () => {
    const { settings, now } = await saveWithOutcome('saved');
    expect(settings).toMatchObject({
      lastBackupAt: now,
      firstChangeSinceBackupAt: null,
    });
  });

  test('is not set when the save dialog is cancelled', async () => {
    const { settings, now } = await saveWithOutcome('cancelled');
    expect(settings).toMatchObject({
      lastBackupAt: null,
      firstChangeSinceBackupAt: now,
    });
  });
});

test('a backup is due 30 days after the first change, whatever changes follow', async () => {
  const services = await openTestServices();
  await recordChange(services);
  services.clock.setTime('2026-07-10T10:00');
  await recordChange(services);

  const { firstChangeSinceBackupAt } = services.settings.getSettings();
  expect(hasBackupIntervalElapsed(firstChangeSinceBackupAt, '2026-07-14')).toBe(
    false,
  );
  expect(hasBackupIntervalElapsed(firstChangeSinceBackupAt, '2026-07-15')).toBe(
    true,
  );
});
