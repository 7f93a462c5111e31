import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { UserError } from '../../src/domain/errors';
import { assertFileSize } from '../../src/domain/fileSize';
import { describeError } from '../../src/i18n/describeError';
import { MAX_STATEMENT_BYTES } from '../../src/services/statements/reading/limits';
import { openStatement } from '../../src/services/statements/reading/openStatement';
import { readStatement } from '../../src/services/statements/reading/readStatement';
import { buildStatementReport } from './statementReport';

const USAGE =
  'Usage: npm run -s statement -- FILE [--answer QUESTION_ID=OPTION]...';

async function printStatement() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { answer: { type: 'string', multiple: true, default: [] } },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    console.error(USAGE);
    process.exit(2);
  }
  assertFileSize((await stat(filePath)).size, MAX_STATEMENT_BYTES);
  const source = await openStatement(await readFile(filePath));
  const answers = Object.fromEntries(
    values.answer.map(answer => answer.split('=')),
  );
  const statement = await readStatement(source, { answers });
  console.log(JSON.stringify(buildStatementReport(statement)));
}

printStatement().catch((error: Error) => {
  console.error(
    error instanceof UserError ? describeError(error) : error.stack,
  );
  process.exitCode = 1;
});
