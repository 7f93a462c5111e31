import omit from 'lodash/omit';
import { createId } from '../../domain/ids';
import { settingsSchema } from '../../domain/settings';
import type { Services } from '../services';
import { deleteAllRows } from '../storage/bulk/replaceRows';
import { finishReplacements } from './finishReplacements';

/**
 * Deletes every record, file, snapshot and setting except an analytics opt-out.
 * When `isFinished` is false the records are gone, and the rest goes at the next launch.
 */
export function deleteAllData(services: Services) {
  return services.maintenanceMutex.runExclusive(async () => {
    await deleteAllRows(services.db, {
      id: createId(),
      kind: 'deletion',
      settings: omit(settingsSchema.parse({}), 'isAnalyticsEnabled'),
    });
    return { isFinished: await finishReplacements(services) };
  });
}
