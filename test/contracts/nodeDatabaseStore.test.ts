import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeDatabaseStore } from '../standIns/nodeDatabaseStore';
import { databaseStoreContract } from './databaseStoreContract';

let sandboxDirectory;

beforeEach(() => {
  sandboxDirectory = mkdtempSync(join(tmpdir(), 'sumleaf-contract-'));
});

afterEach(() => rmSync(sandboxDirectory, { recursive: true }));

test.each(databaseStoreContract)('$name', ({ run }) =>
  run(createNodeDatabaseStore(sandboxDirectory)),
);
