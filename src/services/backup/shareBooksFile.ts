import { UserError } from '../../domain/errors';
import type { DeviceServices } from '../device/deviceServices';
import type { FilePath } from '../device/files';
import { BOOKS_DATABASE_NAME } from '../storage/databases/connections';
import { listCopies } from '../storage/databases/databaseCopies';

const OUTPUT_DIRECTORY = 'cache/recovery';

/**
 * Shares the closed books file byte for byte, with any that were set aside.
 * The share sheet is used because a save dialog takes one file, without its log.
 */
export async function shareBooksFile({
  databases,
  sharer,
}: Pick<DeviceServices, 'databases' | 'sharer'>) {
  const copies = await listCopies(databases, ['unreadable']);
  const paths: FilePath[] = [];
  for (const name of [BOOKS_DATABASE_NAME, ...copies.map(copy => copy.name)]) {
    paths.push(...(await databases.copyToDirectory(name, OUTPUT_DIRECTORY)));
  }
  const outcome = await sharer.shareFiles({
    files: paths.map(path => ({ path, mimeType: 'application/octet-stream' })),
  });
  if (outcome === 'noTarget') {
    throw new UserError('backup.errors.noShareTarget');
  }
}
