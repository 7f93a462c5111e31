import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openServices } from '../../../src/services/services';
import { createNodeDevice } from '../../standIns/nodeDevice';

const PICKED_BYTES = Buffer.from([0, 255, 13, 10, 128]);

/** Outside `cache/`, so that "Delete all data" does not remove it. */
export const PICKED_FILE = {
  path: 'data/picked/receipt.png',
  name: 'receipt.png',
  mimeType: 'image/png',
  sizeBytes: PICKED_BYTES.length,
} as const;

export const PICKED_CONTENT = PICKED_BYTES.toString('base64');

/** Runs `task` on a device that holds `PICKED_FILE`, then deletes its directory. */
export async function withSandbox(task) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sumleaf-test-'));
  try {
    const device = { ...createNodeDevice(directory), directory };
    await device.files.write(PICKED_FILE.path, PICKED_CONTENT, 'base64');
    return await task(device);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

export async function withBooks(device, task) {
  const services = await openServices(device);
  try {
    return await task(services);
  } finally {
    await services.db.destroy();
  }
}

export async function reopenBooks(services) {
  await services.db.destroy();
  Object.assign(services, await openServices(services));
}
