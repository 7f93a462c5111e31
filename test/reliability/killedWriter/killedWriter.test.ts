import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { build } from 'esbuild';
import { sql } from 'kysely';
import { difference, filter, map, reject } from 'lodash';
import { createRandom, type Random } from '../../../dev/sampleBooks/random';
import { listViolatedInvariants } from '../../../src/services/storage/invariants';
import { createTestBooks } from '../../support/testBooks';
import { readTables } from '../support/readBooks';
import { PICKED_CONTENT, withBooks, withSandbox } from '../support/sandbox';

const KILL_COUNT = 200;
const TIMEOUT_MS = 900_000;
// Inside the project, so that the bundle can resolve better-sqlite3.
const BUNDLE_PATH = path.join(__dirname, '../../../build/killedWriter.cjs');

function bundleWriter() {
  return build({
    entryPoints: [path.join(__dirname, 'writer.ts')],
    outfile: BUNDLE_PATH,
    bundle: true,
    minify: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
}

/** Returns the acknowledged ids. With a `saveCount` of 0 the kill can interrupt the launch. */
async function runWriterUntilKilled(parameters: string[], random: Random) {
  const saveCount = random.pickInteger(0, 6);
  const delayMs = random.pickInteger(0, 20);
  const writer = spawn(process.execPath, [BUNDLE_PATH, ...parameters], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  let killTimer;
  const listAcknowledgedIds = () => output.split('\n').slice(1, -1);
  writer.stdout.on('data', chunk => {
    output += chunk;
    if (listAcknowledgedIds().length >= saveCount) {
      killTimer ??= setTimeout(() => writer.kill('SIGKILL'), delayMs);
    }
  });

  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return listAcknowledgedIds();
}

/** Each count differs from its counterpart if a command was stored in part. */
function assertSavesAreWhole(tables) {
  const { businesses, invoices, items, storedFiles, transactions } = tables;
  const sales = filter(transactions, { type: 'income', source: 'manual' });
  const fees = filter(transactions, 'parentId');
  const sentInvoices = reject(invoices, { status: 'draft' });
  expect(filter(storedFiles, { content: PICKED_CONTENT })).toHaveLength(
    sales.length,
  );
  expect(filter(invoices, { status: 'paid' })).toHaveLength(fees.length);
  expect(items[0].quantity).toBe(-(sales.length + sentInvoices.length));
  expect(businesses[0].nextInvoiceNo).toBe(invoices.length + 1);
}

test(
  `a writer killed ${KILL_COUNT} times loses no acknowledged save`,
  () =>
    withSandbox(async device => {
      await bundleWriter();
      const parameters = await withBooks(device, async services => {
        const books = await createTestBooks({}, services);
        const item = await books.addItem({ unitCost: '4' });
        return [device.directory, books.businessId, books.client.id, item.id];
      });

      // Only the next writer opens the books, so each recovers from the last kill.
      const random = createRandom(1);
      const acknowledgedIds = [];
      for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
        acknowledgedIds.push(
          ...(await runWriterUntilKilled(parameters, random)),
        );
      }

      await withBooks(device, async services => {
        const tables = await readTables(services);
        const storedIds = map(
          [...tables.transactions, ...tables.invoices],
          'id',
        );
        expect(acknowledgedIds.length).toBeGreaterThan(KILL_COUNT);
        expect(difference(acknowledgedIds, storedIds)).toEqual([]);
        assertSavesAreWhole(tables);
        expect(await listViolatedInvariants(services.db)).toEqual([]);
        const { rows } = await sql`PRAGMA integrity_check`.execute(services.db);
        expect(rows).toEqual([{ integrity_check: 'ok' }]);
      });
    }),
  TIMEOUT_MS,
);
