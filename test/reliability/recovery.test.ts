import fs from 'node:fs';
import { recoverBooks } from '../../src/services/backup/restore/recoverBooks';
import { stageBackup } from '../../src/services/backup/restore/stageBackup';
import { BOOKS_DATABASE_NAME } from '../../src/services/storage/databases/connections';
import { createTestBusiness } from '../support/testBusiness';
import { saveBackupTo } from './support/backupFiles';
import { checkEveryCall, createFaultyDevice } from './support/faultyDevice';
import { readTables } from './support/readBooks';
import { PICKED_FILE, withBooks } from './support/sandbox';

const BACKUP_PATH = 'data/backup.json';
const DAMAGED_CONTENT = 'These bytes are not a database.'.repeat(100);

async function listDatabaseContents({ databases }) {
  const names = await databases.list();
  return names.map(name => fs.readFileSync(databases.getPath(name), 'utf8'));
}

test('a fault while recovering unreadable books never loses their file or creates empty books', () =>
  checkEveryCall('recovery', async (device, fault) => {
    const tables = await withBooks(device, async services => {
      await createTestBusiness(services, { logo: PICKED_FILE });
      await saveBackupTo(services, BACKUP_PATH);
      return readTables(services);
    });
    fs.writeFileSync(
      device.databases.getPath(BOOKS_DATABASE_NAME),
      DAMAGED_CONTENT,
    );
    const staged = await stageBackup(device, BACKUP_PATH);
    const faultyDevice = createFaultyDevice(device);

    const { calls, isAcknowledged } = await faultyDevice.runWithFault(
      fault,
      () => recoverBooks(faultyDevice, staged),
    );

    if (!isAcknowledged) {
      await expect(withBooks(device, readTables)).rejects.toBeDefined();
      await recoverBooks(device, await stageBackup(device, BACKUP_PATH));
    }
    expect(await withBooks(device, readTables)).toEqual(tables);
    expect(await listDatabaseContents(device)).toContain(DAMAGED_CONTENT);
    return calls;
  }));
