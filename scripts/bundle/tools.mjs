import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);

const HERMESC_PATHS = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, relativePath) {
  return join(
    dirname(require.resolve(`${packageName}/package.json`)),
    relativePath,
  );
}

/** Returns the command's standard output, which is printed only on failure. */
function runCommand(executable, args) {
  try {
    return execFileSync(executable, args, {
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
  } catch (error) {
    console.error(error.stdout);
    throw new Error(`Command failed: ${[executable, ...args].join(' ')}`);
  }
}

/** Runs `react-native COMMAND`, passing each of `options` as `--name=value`. */
export function runReactNative(command, options = {}) {
  return runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    command,
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ]);
}

/** Uses the compiler and the optimization level of a native release build. */
export function compileBytecode(bundlePath, bytecodePath) {
  runCommand(
    resolvePackageFile('hermes-compiler', HERMESC_PATHS[process.platform]),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
}
