import { z } from 'zod';
import {
  clearUnannouncedCounts,
  listUnannouncedAdditions,
} from '../../storage/repositories/recurrences';
import { defineCommand } from '../defineCommand';

/** Returns the additions that the app has not announced, and marks them announced. */
export const takeAdditions = defineCommand(z.void(), async ({ db }) => {
  const additions = await listUnannouncedAdditions(db);
  await clearUnannouncedCounts(db);
  return additions;
});
