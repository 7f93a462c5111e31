import fs from 'node:fs';
import path from 'node:path';
import {
  createBackupText,
  createFilledBooks,
  listSandboxFiles,
  restoreBackupText,
} from '../../../test/support/backupFixtures';
import { openTestServices } from '../../../test/support/testServices';
import { settingsSchema } from '../../domain/settings';
import { deleteAllData } from './deleteAllData';
import { runMaintenance } from './runMaintenance';

const EMPTY_BOOKS_FILES = [
  'databases/sumleaf.db',
  'databases/sumleaf.db-shm',
  'databases/sumleaf.db-wal',
];

async function createBooksWithSnapshots() {
  const { services } = await createFilledBooks();
  await runMaintenance(services);
  await restoreBackupText(services, await createBackupText(services));
  return services;
}

test('no attachment, snapshot or cached file remains', async () => {
  const services = await createBooksWithSnapshots();

  expect(await deleteAllData(services)).toEqual({ isFinished: true });

  expect(listSandboxFiles(services)).toEqual(EMPTY_BOOKS_FILES);
});

test('no text of a record can be read from the remaining bytes', async () => {
  const services = await createBooksWithSnapshots();
  const readAllBytes = () =>
    listSandboxFiles(services)
      .map(name =>
        fs.readFileSync(path.join(services.sandboxDirectory, name), 'utf8'),
      )
      .join('');
  // The last alternative is a trigram of the search index.
  const recordText = /Acme|Studio|second line|αφε/;
  expect(recordText.test(readAllBytes())).toBe(true);

  await deleteAllData(services);

  expect(recordText.test(readAllBytes())).toBe(false);
});

test('settings return to their defaults, except an analytics opt-out', async () => {
  const { services } = await createFilledBooks();
  await services.settings.updateSettings({
    isAnalyticsEnabled: false,
    appearance: 'dark',
  });

  await deleteAllData(services);

  expect(services.settings.getSettings()).toEqual(
    settingsSchema.parse({ isAnalyticsEnabled: false }),
  );
});

test('an interrupted deletion finishes at the next launch', async () => {
  const services = await createBooksWithSnapshots();
  jest.spyOn(services.files, 'remove').mockRejectedValueOnce(new Error('EIO'));

  expect(await deleteAllData(services)).toEqual({ isFinished: false });
  await openTestServices(services);

  expect(listSandboxFiles(services)).toEqual(EMPTY_BOOKS_FILES);
});
