import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { difference, sum } from 'lodash';
import { OPERATIONS } from './operations';
import { runSequence, sequenceArbitrary } from './support/sequences';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 16);
const SEQUENCE_SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 60_000;

/** Commands that only another command calls. */
const INTERNAL_COMMANDS = ['addOccurrence'];

function listDefinedCommands(): string[] {
  const directory = path.join(__dirname, '../../src/services');
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .map(name => fs.readFileSync(path.join(directory, name), 'utf8'))
    .flatMap(source => source.match(/\w+(?= = defineCommand\()/g) ?? []);
}

test('every command has an operation', () => {
  const coveredNames = [...Object.keys(OPERATIONS), ...INTERNAL_COMMANDS];

  expect(difference(listDefinedCommands(), coveredNames)).toEqual([]);
});

test(
  'random sequences of every command give the figures of the model',
  async () => {
    const successCounts = {};
    let rejectionCount = 0;

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async steps => {
        for (const { name, isAllowed } of await runSequence(steps)) {
          if (isAllowed) {
            successCounts[name] = (successCounts[name] ?? 0) + 1;
          } else {
            rejectionCount += 1;
          }
        }
      }),
      {
        numRuns: SEQUENCE_COUNT,
        seed: SEQUENCE_SEED,
        // Shrinking replays hundreds of sequences.
        endOnFailure: !process.env.SEQUENCE_SHRINK,
      },
    );

    const successCount = sum(Object.values(successCounts));
    process.stdout.write(
      `Seed ${SEQUENCE_SEED}: ${SEQUENCE_COUNT} sequences, ${successCount} commands succeeded, ${rejectionCount} were rejected\n`,
    );
    expect(
      difference(Object.keys(OPERATIONS), Object.keys(successCounts)),
    ).toEqual([]);
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
