import { addDays, toLocalInstant } from '../../src/domain/dates/isoDate';
import {
  type CommandContext,
  runInTransaction,
} from '../../src/services/commands/defineCommand';
import type { DeviceServices } from '../../src/services/device/deviceServices';
import { openServices } from '../../src/services/services';
import { createCeramicsShop } from './ceramicsShop';
import { createDesignStudio } from './designStudio';
import { createRandom } from './random';

const HISTORY_DAY_COUNT = 730;
const SEED = 20_240_615;

function moveContextBack(
  context: CommandContext,
  daysAgo: number,
): CommandContext {
  const today = addDays(context.today, -daysAgo);
  return {
    ...context,
    today,
    now: toLocalInstant(today, '09:00').toISOString(),
  };
}

/** Adds two businesses with two years of records, through the app's own commands. */
export async function addSampleBooks(context: CommandContext) {
  const random = createRandom(SEED);
  const studio = await createDesignStudio(context, random);
  const shop = await createCeramicsShop(
    moveContextBack(context, HISTORY_DAY_COUNT),
    random,
  );
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const dayContext = moveContextBack(context, daysAgo);
    await studio.recordDay(dayContext, daysAgo);
    await shop.recordDay(dayContext, daysAgo);
  }
  await context.settings.updateSettings({
    activeBusinessId: studio.businessId,
  });
}

export async function loadSampleBooks(device: DeviceServices) {
  const services = await openServices(device);
  try {
    await runInTransaction(services, addSampleBooks);
  } finally {
    await services.db.destroy();
  }
}
