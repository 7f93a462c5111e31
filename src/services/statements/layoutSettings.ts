import { z } from 'zod';
import { currencySchema } from '../../domain/validation';
import { findLayoutSettings } from '../storage/repositories/imports/statementImports';
import type { Database } from '../storage/schema';
import { COLUMN_ROLES } from './reading/types';

const layoutSettingsSchema = z
  .object({
    answers: z.record(z.string(), z.string()).optional(),
    roles: z.array(z.enum(COLUMN_ROLES)).optional(),
    /** The currency of rows that name none. Defaults to the base currency. */
    currency: currencySchema.optional(),
  })
  .catch({});

/** The owner's answers and corrections, remembered for files with the same columns. */
export type LayoutSettings = z.output<typeof layoutSettingsSchema>;

export async function loadLayoutSettings(
  db: Database,
  layoutKey: string,
): Promise<LayoutSettings> {
  const json = await findLayoutSettings(db, layoutKey);
  return layoutSettingsSchema.parse(JSON.parse(json ?? '{}'));
}
