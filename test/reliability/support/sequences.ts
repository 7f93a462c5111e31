import fc from 'fast-check';
import { createRandom } from '../../../dev/sampleBooks/random';
import { UserError } from '../../../src/domain/errors';
import { listViolatedInvariants } from '../../../src/services/storage/invariants';
import { TODAY } from '../../standIns/nodeDevice';
import { createModel, type Model } from '../model/books';
import { summarizeModel } from '../model/summary';
import { OPERATIONS } from '../operations';
import { registerSystemCategories } from '../operations/categories';
import { NoTargetError } from '../operations/operation';
import { readStoredFiles, readSummary, readTables } from './readBooks';
import { PICKED_CONTENT, withBooks, withSandbox } from './sandbox';

const OPENING_NAMES = [
  'saveBusiness',
  'saveContact',
  'saveProject',
  'saveItem',
  'saveBusiness',
];
const CLOSING_NAMES = [
  'backUpAndRestore',
  'saveBackup',
  'deleteAllData',
  'restoreBackup',
];
const MAX_RANDOM_STEP_COUNT = 250;

/** A step holds a seed rather than an input, so that shrinking can drop any other step. */
function createStepArbitrary(name: string) {
  const seed = fc.noShrink(fc.noBias(fc.integer({ min: 1, max: 2 ** 31 - 2 })));
  return fc.record({ name: fc.constant(name), seed });
}

const randomStep = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
    weight,
    arbitrary: createStepArbitrary(name),
  })),
);

export const sequenceArbitrary = fc
  .tuple(
    fc.tuple(...OPENING_NAMES.map(createStepArbitrary)),
    fc.noBias(
      fc.array(randomStep, { maxLength: MAX_RANDOM_STEP_COUNT, size: 'max' }),
    ),
    fc.tuple(...CLOSING_NAMES.map(createStepArbitrary)),
  )
  .map(parts => parts.flat());

/** Null when the model has no record for the step to act on. */
function createAction(model: Model, { name, seed }) {
  const operation = OPERATIONS[name];
  try {
    const input = operation.createInput?.(model, createRandom(seed));
    const isAllowed = operation.isAllowed
      ? operation.isAllowed(model, input)
      : true;
    return { name, operation, input, isAllowed };
  } catch (error) {
    if (error instanceof NoTargetError) {
      return null;
    }
    throw error;
  }
}

async function runAction(
  services,
  model: Model,
  { operation, input, isAllowed },
) {
  const isChangeExpected = isAllowed && !operation.isBooksPreserving;
  const tablesBefore = isChangeExpected ? null : await readTables(services);
  if (isAllowed) {
    const result = await operation.runCommand(services, input);
    if (!operation.isRestore) {
      await registerSystemCategories(model, services);
    }
    const generatedIds = await operation.readGeneratedIds?.(services, result);
    operation.updateModel?.(
      model,
      structuredClone(input),
      generatedIds ?? result,
    );
  } else {
    await expect(operation.runCommand(services, input)).rejects.toThrow(
      UserError,
    );
  }
  if (!isChangeExpected) {
    expect(await readTables(services)).toEqual(tablesBefore);
  }
}

async function assertMatchesModel(services, model: Model) {
  expect(await readSummary(services)).toEqual(summarizeModel(model));
  expect(services.settings.getSettings().exchangeRates).toEqual(
    model.lastRates,
  );
  expect(await listViolatedInvariants(services.db)).toEqual([]);
  for (const { content } of await readStoredFiles(services)) {
    expect(content).toBe(PICKED_CONTENT);
  }
}

function formatAction({ name, input, isAllowed }): string {
  return `${isAllowed ? 'allowed' : 'rejected'} ${name} ${JSON.stringify(input)}`;
}

/** Runs `steps` on new books and on the model, and compares the two after each. */
export function runSequence(steps, beforeAction?) {
  const model = createModel(TODAY);
  const actions = [];
  async function runSteps(services) {
    for (const step of steps) {
      const action = createAction(model, step);
      if (action) {
        actions.push(action);
        await beforeAction?.(services, action);
        await runAction(services, model, action);
        await assertMatchesModel(services, model);
      }
    }
    return actions;
  }
  return withSandbox(device => withBooks(device, runSteps)).catch(error => {
    const log = actions.map(formatAction).join('\n');
    throw new Error(`The last of these actions failed:\n${log}`, {
      cause: error,
    });
  });
}
