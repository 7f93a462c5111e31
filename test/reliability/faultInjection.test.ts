import fs from 'node:fs';
import fc from 'fast-check';
import { isEqual, omit, without } from 'lodash';
import { truncateWriteAheadLog } from '../../src/services/storage/bulk/replaceRows';
import { OPERATIONS } from './operations';
import {
  checkEachFault,
  createFaultyDevice,
  type Fault,
} from './support/faultyDevice';
import { readTables } from './support/readBooks';
import { reopenBooks, withBooks, withSandbox } from './support/sandbox';
import { runSequence, sequenceArbitrary } from './support/sequences';

const MAX_SEQUENCE_COUNT = 30;
const TIMEOUT_MS = 1_800_000;
// Its calls are those of `saveBackup` and `restoreBackup`.
const TESTED_NAMES = without(Object.keys(OPERATIONS), 'backUpAndRestore');
// The last typed rates are only form defaults, and may persist after a failed save.
const FORM_DEFAULT_PATHS = [
  'settings.exchangeRates',
  'settings.lastTaxRates',
  'settings.recentTaxRates',
];
// The lookahead excludes numbers of the same length.
const GENERATED_ID = /\b(?=\d+[a-z])[\da-z]{16}\b/g;

/** Numbers the generated ids, which differ between two runs of one command. */
async function readState(services) {
  const indexesById = new Map();
  const json = JSON.stringify(await readTables(services)).replace(
    GENERATED_ID,
    id => {
      indexesById.set(id, indexesById.get(id) ?? indexesById.size);
      return `id-${indexesById.get(id)}`;
    },
  );
  return { tables: json, settings: services.settings.getSettings() };
}

/** Runs `action` on a copy of the books of `source`, and passes the copy to `inspectCopy`. */
function runOnCopy(
  source,
  { operation, input },
  fault: Fault | null,
  inspectCopy,
) {
  return withSandbox(async device => {
    fs.cpSync(source.directory, device.directory, { recursive: true });
    device.clock.setTime(source.clock.now().toISOString());
    return withBooks(createFaultyDevice(device), async services => {
      await services.settings.updateSettings(source.settings.getSettings());
      const outcome = await services.runWithFault(fault, () =>
        operation.runCommand(services, input),
      );
      return inspectCopy(services, outcome);
    });
  });
}

/** The tables match the command's outcome, and the database still accepts a write. */
async function assertErrorHandled(
  services,
  isAcknowledged,
  { action, before, after },
) {
  if (isAcknowledged || !action.operation.isResumable) {
    const { tables } = await readState(services);
    expect(tables).toBe(isAcknowledged ? after.tables : before.tables);
    await services.db.transaction().execute(async () => {});
  }
}

/** The next launch finds the books and their settings as before or as after. */
async function assertRecovered(
  services,
  isAcknowledged,
  { action, before, after },
) {
  await reopenBooks(services);
  if (!isAcknowledged && action.operation.isResumable) {
    await action.operation.runCommand(services, action.input);
  }
  const state = await readState(services);
  if (isAcknowledged || action.operation.isResumable) {
    expect(state).toEqual(after);
  } else if (!isEqual(state, after)) {
    expect(omit(state, FORM_DEFAULT_PATHS)).toEqual(
      omit(before, FORM_DEFAULT_PATHS),
    );
  }
}

/** Equal for the same call of one command, whatever its row count. */
function getCallKey(name: string, calls: string[], index: number): string {
  const getShape = (call = '') => call.replace(/[\d?(), ]+/g, ' ');
  return [name, getShape(calls[index - 1]), getShape(calls[index])].join('\n');
}

/** Injects faults at the calls of `action` that are not in `coveredKeys`. Returns their count. */
async function injectFaults(source, action, coveredKeys: Set<string>) {
  await truncateWriteAheadLog(source.db);
  const before = await readState(source);
  const { calls, after } = await runOnCopy(
    source,
    action,
    null,
    async (services, outcome) => ({
      calls: outcome.calls,
      after: await readState(services),
    }),
  );

  const callIndexes = [];
  for (const index of calls.keys()) {
    const key = getCallKey(action.name, calls, index);
    if (!coveredKeys.has(key)) {
      coveredKeys.add(key);
      callIndexes.push(index);
    }
  }

  function checkFault(fault: Fault) {
    return runOnCopy(source, action, fault, async (services, outcome) => {
      const expected = { action, before, after };
      expect(outcome.calls.length).toBeGreaterThan(fault.callIndex);
      if (fault.mode === 'error') {
        await assertErrorHandled(services, outcome.isAcknowledged, expected);
      }
      await assertRecovered(services, outcome.isAcknowledged, expected);
    });
  }
  return checkEachFault(calls, checkFault, callIndexes);
}

test(
  'a fault at any call of any command leaves the books as before or as after',
  async () => {
    const sequences = fc.sample(sequenceArbitrary, {
      seed: 1,
      numRuns: MAX_SEQUENCE_COUNT,
    });
    const uncoveredNames = new Set(TESTED_NAMES);
    const coveredKeys = new Set<string>();
    let faultCount = 0;

    while (uncoveredNames.size > 0 && sequences.length > 0) {
      await runSequence(sequences.shift(), async (services, action) => {
        if (action.isAllowed && TESTED_NAMES.includes(action.name)) {
          faultCount += await injectFaults(services, action, coveredKeys);
          uncoveredNames.delete(action.name);
        }
      });
    }

    process.stdout.write(`${faultCount} faults injected into commands\n`);
    expect([...uncoveredNames]).toEqual([]);
  },
  TIMEOUT_MS,
);
