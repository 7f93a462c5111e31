import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

/** The path of the Chromium executable: `CHROMIUM_PATH`, or the first on `PATH`. */
export function findChromium(environment = process.env): string {
  const { CHROMIUM_PATH, PATH = '' } = environment;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(delimiter).map(directory => join(directory, name)),
      );
  const executablePath = candidates.find(path => existsSync(path));
  if (!executablePath) {
    const location = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
    throw new Error(
      `Chromium was not found ${location}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
