import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from './findChromium.mts';

const directory = mkdtempSync(join(tmpdir(), 'sumleaf-chromium-'));
const executablePath = join(directory, 'chromium-browser');

beforeAll(() => writeFileSync(executablePath, ''));
afterAll(() => rmSync(directory, { recursive: true }));

test('finds the executable on PATH', () => {
  expect(findChromium({ PATH: directory })).toBe(executablePath);
});

test('prefers CHROMIUM_PATH to PATH', () => {
  const environment = { CHROMIUM_PATH: __filename, PATH: directory };

  expect(findChromium(environment)).toBe(__filename);
});

test('names the setting when Chromium is missing', () => {
  expect(() => findChromium({})).toThrow('Install it, or set CHROMIUM_PATH');
});
