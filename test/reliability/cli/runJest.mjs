import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const JEST_PATH = createRequire(import.meta.url).resolve('jest/bin/jest');

/** Replaces `NAME=value jest` in an npm script, which does not work on Windows. */
export function runJest(testPaths, variables) {
  const { status } = spawnSync(
    process.execPath,
    [JEST_PATH, ...testPaths, ...process.argv.slice(2)],
    { env: { ...process.env, ...variables }, stdio: 'inherit' },
  );
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
