import path from 'node:path';

export const BACKUP_PATH = 'data/backup.json';

/** The directory is laid out as an app sandbox. */
export function getFixtureDirectory(schemaVersion: number): string {
  return path.join(__dirname, '../../fixtures/formats', `v${schemaVersion}`);
}
