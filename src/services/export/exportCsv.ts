import noop from 'lodash/noop';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';
import { toIsoDate } from '../../domain/dates/isoDate';
import { UserError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import { i18n } from '../../i18n/i18n';
import { assertFreeSpace } from '../backup/freeSpace';
import {
  type ProgressListener,
  createProgressCounter,
} from '../concurrency/progress';
import type { FilePath } from '../device/files';
import type { Services } from '../services';
import { countRows } from '../storage/bulk/sourceTables';
import { visitCsvPages } from '../storage/csv/csvTable';
import { listCsvTables } from '../storage/csv/csvTables';
import { withLinkTables } from '../storage/csv/linkTables';
import {
  getDatabaseSize,
  withReadTransaction,
} from '../storage/databases/connections';

/** Streams one consistent state of the books into `directory`, one file for each entity. */
export function writeCsvFiles(
  services: Pick<Services, 'db' | 'files' | 'clock'>,
  directory: FilePath,
  onProgress?: ProgressListener,
): Promise<FilePath[]> {
  const { files, clock } = services;
  const csvTables = listCsvTables(toIsoDate(clock.now()));
  return withReadTransaction(services.db, async db => {
    await assertFreeSpace(files, await getDatabaseSize(db));
    const rowCounts = await countRows(
      db,
      uniq(csvTables.map(({ table }) => table)),
    );
    const addProgress = createProgressCounter(
      sum(Object.values(rowCounts)),
      onProgress,
    );

    return withLinkTables(db, async () => {
      const paths: FilePath[] = [];
      for (const csvTable of csvTables) {
        const path: FilePath = `${directory}/${csvTable.fileName}`;
        await files.write(path, '', 'utf8');
        await visitCsvPages(db, csvTable, async ({ text, rowCount }) => {
          await files.append(path, text, 'utf8');
          addProgress(rowCount);
        });
        paths.push(path);
      }
      return paths;
    });
  });
}

/** Shared files stay until the next launch, because the receiving app may read them later. */
export async function exportCsv(
  services: Services,
  onProgress?: ProgressListener,
) {
  const { files, sharer, clock } = services;
  const directory: FilePath = `cache/export/${createId()}`;
  try {
    const paths = await writeCsvFiles(services, directory, onProgress);
    onProgress?.(1);
    const outcome = await sharer.shareFiles({
      files: paths.map(path => ({ path, mimeType: 'text/csv' })),
      subject: i18n.t('backup.export.subject', {
        date: toIsoDate(clock.now()),
      }),
    });
    if (outcome === 'noTarget') {
      throw new UserError('backup.errors.noShareTarget');
    }
  } catch (error) {
    await files.remove(directory).catch(noop);
    throw error;
  }
}
