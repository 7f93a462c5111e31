import noop from 'lodash/noop';
import uniq from 'lodash/uniq';
import { toIsoDate } from '../../domain/dates/isoDate';
import { UserError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import { i18n } from '../../i18n/i18n';
import { assertFreeSpace } from '../backup/freeSpace';
import type { ProgressListener } from '../concurrency/progress';
import type { FilePath } from '../device/files';
import type { Services } from '../services';
import { createRowProgress } from '../storage/bulk/rowProgress';
import { visitCsvPages } from '../storage/csv/csvTable';
import { listCsvTables } from '../storage/csv/csvTables';
import {
  getDatabaseSize,
  withReadTransaction,
} from '../storage/databases/connections';
import { listBusinesses } from '../storage/repositories/businesses';

/** Streams one consistent state of the books into `directory`, one file for each entity. */
export function writeCsvFiles(
  services: Pick<Services, 'db' | 'files' | 'clock'>,
  directory: FilePath,
  onProgress?: ProgressListener,
): Promise<FilePath[]> {
  const { files, clock } = services;
  const toPath = (fileName: string): FilePath => `${directory}/${fileName}`;
  return withReadTransaction(services.db, async db => {
    await assertFreeSpace(files, await getDatabaseSize(db));
    const csvTables = listCsvTables(
      await listBusinesses(db),
      toIsoDate(clock.now()),
    );
    const { addProgress } = await createRowProgress(
      db,
      uniq(csvTables.map(({ table }) => table)),
      onProgress,
    );

    const paths = uniq(csvTables.map(({ fileName }) => toPath(fileName)));
    for (const path of paths) {
      await files.write(path, '', 'utf8');
    }
    await visitCsvPages(db, csvTables, async (fileName, page) => {
      await files.append(toPath(fileName), page.text, 'utf8');
      addProgress(page.rowCount);
    });
    return paths;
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
