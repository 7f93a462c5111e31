import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openServices } from '../../src/services/services';
import { createNodeDevice } from '../standIns/nodeDevice';

const cleanupTasks = [];

afterEach(async () => {
  for (const runTask of cleanupTasks.splice(0).reverse()) {
    await runTask();
  }
});

/** A device in a temporary directory that is deleted after the test. */
export function createTestDevice(overrides = {}) {
  const sandboxDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'sumleaf-test-'),
  );
  cleanupTasks.push(() => fs.rmSync(sandboxDirectory, { recursive: true }));
  return {
    ...createNodeDevice(sandboxDirectory),
    sandboxDirectory,
    ...overrides,
  };
}

/** Opens the books on real SQLite, and closes them after the test. */
export async function openTestServices(device = createTestDevice()) {
  const services = await openServices(device);
  cleanupTasks.push(() => services.db.destroy());
  return services;
}
