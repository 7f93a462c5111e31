import fs from 'node:fs';
import path from 'node:path';
import { i18n } from '../src/i18n/i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const ERROR_KEY_LITERAL = /(?<=')\w+\.errors\.\w+(?=')/g;

// `domain/` cannot import the translations, so the compiler does not check these keys.
function listErrorKeys(): string[] {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => fs.readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap(source => source.match(ERROR_KEY_LITERAL) ?? []);
}

test('every error key in the source has a translation', () => {
  const keys = listErrorKeys();
  expect(keys).toContain('common.errors.required');
  expect(keys.filter(key => !i18n.exists(key, { count: 2 }))).toEqual([]);
});
