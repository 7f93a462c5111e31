// Writes the fixtures of the current schema version. Earlier versions' are not touched.
import fs from 'node:fs';
import path from 'node:path';
import { BOOKS_DATABASE_NAME } from '../../../src/services/storage/databases/connections';
import { MIGRATIONS } from '../../../src/services/storage/migrations/migrations';
import { saveBackupTo } from '../support/backupFiles';
import { withBooks, withSandbox } from '../support/sandbox';
import { createFixtureBooks } from './fixtureBooks';
import { BACKUP_PATH, getFixtureDirectory } from './fixturePaths';

const COPIED_PATHS = [
  `databases/${BOOKS_DATABASE_NAME}`,
  'data/files',
  BACKUP_PATH,
];

withSandbox(async device => {
  await withBooks(device, async services => {
    await createFixtureBooks(services);
    await saveBackupTo(services, BACKUP_PATH);
  });

  const outputDirectory = getFixtureDirectory(MIGRATIONS.length);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  for (const copiedPath of COPIED_PATHS) {
    fs.cpSync(
      path.join(device.directory, copiedPath),
      path.join(outputDirectory, copiedPath),
      { recursive: true },
    );
  }
  console.log(`Wrote ${path.relative('.', outputDirectory)}`);
});
