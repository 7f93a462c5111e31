import ts from 'typescript';
import { listUnusedKeys } from './unusedKeys.mjs';

const TRANSLATIONS = {
  status: { paid: 'Paid', sent_one: 'Sent', sent_other: 'Sent' },
};

function createProgram(source: string) {
  return ts.createProgram(
    ['screen.ts'],
    { noLib: true, types: [] },
    {
      ...ts.createCompilerHost({}),
      getSourceFile: name =>
        ts.createSourceFile(name, source, ts.ScriptTarget.Latest),
    },
  );
}

test.each([
  ['a literal', "t('status.paid')", ['status.sent_one', 'status.sent_other']],
  ['a plural key', "t('status.sent')", ['status.paid']],
  [
    'a template of literal types',
    "(name: 'sent' | 'void') => t(`status.${name}`)",
    ['status.paid'],
  ],
  ['a template of any string', '(name: string) => t(`status.${name}`)', []],
  ['a subtree', "t('status', { returnObjects: true })", []],
  [
    'a template with no fixed start',
    '(table: string, column: string) => `${table}.${column}`',
    ['status.paid', 'status.sent_one', 'status.sent_other'],
  ],
])('lists the keys that %s does not use', (_name, source, expectedKeys) => {
  expect(listUnusedKeys(createProgram(source), TRANSLATIONS)).toEqual(
    expectedKeys,
  );
});
