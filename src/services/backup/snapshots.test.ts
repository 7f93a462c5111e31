import fs from 'node:fs';
import {
  createBackupText,
  createFilledBooks,
  createPickedFile,
  dumpBooks,
  restoreBackupText,
} from '../../../test/support/backupFixtures';
import { openTestServices } from '../../../test/support/testServices';
import { toIsoDate } from '../../domain/dates/isoDate';
import { deleteTransaction } from '../commands/transactions/deleteTransaction';
import { listSnapshots } from '../storage/databases/snapshots';
import { removeTemporaryData, removeUnreferencedFiles } from './cleanup';
import { commitRestore } from './restore/commitRestore';
import { stageSnapshot } from './restore/stageSnapshot';
import { runMaintenance } from './runMaintenance';

async function runMaintenanceOn(services, dates: string[]) {
  for (const date of dates) {
    services.clock.setTime(`${date}T12:00`);
    await runMaintenance(services);
  }
}

async function describeSnapshots({ databases }) {
  const snapshots = await listSnapshots(databases);
  return snapshots.map(
    ({ kind, createdAt }) => `${kind} ${toIsoDate(new Date(createdAt))}`,
  );
}

async function restoreLatestSnapshot(services) {
  const [snapshot] = await listSnapshots(services.databases);
  await commitRestore(services, await stageSnapshot(services, snapshot));
}

const listStoredFiles = ({ files }) => files.list('data/files');

describe('snapshots', () => {
  test('are listed when their name holds a UUID of database format 1', async () => {
    const services = await openTestServices();
    const timestamp = services.clock.now().getTime();
    const name = `daily_${timestamp}_01a2f800-5ff0-741e-bb3e-737a0f6eb3e5.db`;
    fs.writeFileSync(services.databases.getPath(name), '');

    expect(await describeSnapshots(services)).toEqual(['daily 2026-06-15']);
  });

  test('are kept for three days, apart from the one before the last restore', async () => {
    const { services } = await createFilledBooks();
    const text = await createBackupText(services);
    await restoreBackupText(services, text);
    await restoreBackupText(services, text);

    await runMaintenanceOn(services, [
      '2026-06-16',
      '2026-06-17',
      '2026-06-18',
      '2026-06-19',
      '2026-06-19',
    ]);

    expect(await describeSnapshots(services)).toEqual([
      'daily 2026-06-19',
      'daily 2026-06-18',
      'daily 2026-06-17',
      'beforeRestore 2026-06-15',
    ]);
  });

  test('are not taken of empty books', async () => {
    const services = await openTestServices();
    await runMaintenance(services);
    expect(await describeSnapshots(services)).toEqual([]);
  });

  test('bring back a deleted entry with its attachment', async () => {
    const { services, expense } = await createFilledBooks();
    const expectedDump = await dumpBooks(services);
    await runMaintenance(services);
    await deleteTransaction(services, expense);
    await runMaintenance(services);

    await restoreLatestSnapshot(services);

    expect(await dumpBooks(services)).toEqual(expectedDump);
  });

  test('undo a restore', async () => {
    const { services } = await createFilledBooks();
    const expectedDump = await dumpBooks(services);
    await restoreBackupText(
      services,
      await createBackupText((await createFilledBooks()).services),
    );
    await removeUnreferencedFiles(services);

    await restoreLatestSnapshot(services);

    expect(await dumpBooks(services)).toEqual(expectedDump);
  });

  test.each(['', 'x'.repeat(4096)])(
    'are refused when damaged (%#)',
    async content => {
      const { services } = await createFilledBooks();
      await runMaintenance(services);
      const [snapshot] = await listSnapshots(services.databases);
      fs.writeFileSync(services.databases.getPath(snapshot.name), content);

      await expect(stageSnapshot(services, snapshot)).rejects.toThrow(
        'backup.errors.damagedBackup',
      );
    },
  );
});

describe('the clean-up', () => {
  test('removes a file once no snapshot names it', async () => {
    const { services, expense } = await createFilledBooks();
    await runMaintenance(services);
    await deleteTransaction(services, expense);

    await runMaintenanceOn(services, ['2026-06-16', '2026-06-17']);
    expect(await listStoredFiles(services)).toHaveLength(1);
    await runMaintenanceOn(services, ['2026-06-18']);
    expect(await listStoredFiles(services)).toEqual([]);
  });

  test('keeps a file that an unreadable snapshot may name', async () => {
    const { services, expense } = await createFilledBooks();
    await runMaintenance(services);
    const [snapshot] = await listSnapshots(services.databases);
    fs.writeFileSync(
      services.databases.getPath(snapshot.name),
      'x'.repeat(4096),
    );
    await deleteTransaction(services, expense);

    await removeUnreferencedFiles(services);

    expect(await listStoredFiles(services)).toHaveLength(1);
  });

  test('keeps the file of a save that has not committed yet', async () => {
    const { services, addExpense } = await createFilledBooks();
    const copyFile = services.files.copy;
    let cleanup;
    jest
      .spyOn(services.files, 'copy')
      .mockImplementation(async (source, destination) => {
        await copyFile(source, destination);
        cleanup = removeUnreferencedFiles(services);
        await new Promise(resolve => setImmediate(resolve));
      });

    await addExpense('1', {
      attachments: [await createPickedFile(services, 'new.png')],
    });
    await cleanup;

    expect(await listStoredFiles(services)).toHaveLength(2);
  });

  test('at launch removes the cache and an abandoned restore', async () => {
    const { services } = await createFilledBooks();
    await runMaintenance(services);
    const expectedNames = await services.databases.list();
    await stageSnapshot(services, (await listSnapshots(services.databases))[0]);

    await removeTemporaryData(services);

    expect(await services.databases.list()).toEqual(expectedNames);
    expect(await services.files.list('cache/')).toEqual([]);
  });
});
