import { sql } from 'kysely';
import { map } from 'lodash';
import {
  BOOKS_DATABASE_NAME,
  withDatabase,
} from '../../src/services/storage/databases/connections';
import { openDatabase } from '../../src/services/storage/databases/openDatabase';
import { listSnapshots } from '../../src/services/storage/databases/snapshots';
import { readSchemaVersion } from '../../src/services/storage/migrations/applyMigrations';
import { MIGRATIONS } from '../../src/services/storage/migrations/migrations';
import { createTestBusiness } from '../support/testBusiness';
import {
  checkEveryCall,
  createFaultyDevice,
  type Fault,
} from './support/faultyDevice';
import { withBooks } from './support/sandbox';

// Running any statement twice either fails or changes `paymentTermsDays` again.
const FUTURE_MIGRATIONS = [
  ...MIGRATIONS,
  [
    'UPDATE businesses SET paymentTermsDays = paymentTermsDays + 1',
    'CREATE TABLE future1 (id TEXT PRIMARY KEY) STRICT',
  ],
  [
    'CREATE TABLE future2 (id TEXT PRIMARY KEY) STRICT',
    'UPDATE businesses SET paymentTermsDays = paymentTermsDays * 2',
  ],
];

const VALID_STATES = [
  { version: MIGRATIONS.length, paymentTermsDays: 14, tableNames: [] },
  {
    version: MIGRATIONS.length + 1,
    paymentTermsDays: 15,
    tableNames: ['future1'],
  },
  {
    version: MIGRATIONS.length + 2,
    paymentTermsDays: 30,
    tableNames: ['future1', 'future2'],
  },
];

function readState({ databases }, name = BOOKS_DATABASE_NAME) {
  return withDatabase(databases, name, async db => {
    const { rows } =
      await sql`SELECT name FROM sqlite_schema WHERE name GLOB 'future*'`.execute(
        db,
      );
    const business = await db
      .selectFrom('businesses')
      .select('paymentTermsDays')
      .executeTakeFirst();
    return {
      ...business,
      version: await readSchemaVersion(db),
      tableNames: map(rows, 'name'),
    };
  });
}

async function launchApp(device, migrations) {
  const db = await openDatabase(device, migrations);
  await db.destroy();
}

async function launchWithFault(device, migrations, fault: Fault | null) {
  const faultyDevice = createFaultyDevice(device);
  const { calls } = await faultyDevice.runWithFault(fault, () =>
    launchApp(faultyDevice, migrations),
  );
  return calls;
}

test('each migration commits together with its version, and a retry completes the upgrade', () =>
  checkEveryCall('migrations', async (device, fault) => {
    await withBooks(device, createTestBusiness);

    const calls = await launchWithFault(device, FUTURE_MIGRATIONS, fault);
    expect(VALID_STATES).toContainEqual(await readState(device));

    await launchApp(device, FUTURE_MIGRATIONS);
    expect(await readState(device)).toEqual(VALID_STATES.at(-1));
    const [snapshot] = await listSnapshots(device.databases);
    expect(VALID_STATES.slice(0, -1)).toContainEqual(
      await readState(device, snapshot.name),
    );
    return calls;
  }));

test('a first launch that fails at any call succeeds on retry', () =>
  checkEveryCall('the first launch', async (device, fault) => {
    const calls = await launchWithFault(device, MIGRATIONS, fault);

    const version = await withBooks(device, ({ db }) => readSchemaVersion(db));
    expect(version).toBe(MIGRATIONS.length);
    return calls;
  }));
