import ts from 'typescript';
import { english } from '../../src/i18n/english.ts';
import { listUnusedKeys } from './unusedKeys.mjs';

const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(
  'tsconfig.json',
  {},
  ts.sys,
);

for (const key of listUnusedKeys(
  ts.createProgram(fileNames, options),
  english,
)) {
  console.error(`Unused translation key: ${key}`);
  process.exitCode = 1;
}
