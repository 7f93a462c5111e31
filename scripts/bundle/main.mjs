import {
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { findDevelopmentModules } from './developmentModules.mjs';
import { compileBytecode, runReactNative } from './tools.mjs';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = resolve('build/bundle');

function countLinkedLibraries(autolinking, platform) {
  if (!autolinking.project[platform]) {
    throw new Error(`Autolinking found no ${platform} project.`);
  }
  return Object.values(autolinking.dependencies).filter(
    library => library.platforms[platform],
  ).length;
}

/** Returns the module count and the bytecode size of the release bundle. */
function buildBundle(platform) {
  const directory = join(OUTPUT_DIRECTORY, platform);
  const bundlePath = join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(directory, 'index.hbc');
  mkdirSync(directory);

  runReactNative('bundle', {
    platform,
    dev: false,
    // As in the native builds, hermesc takes unminified input.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': directory,
  });

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = findDevelopmentModules(sources, process.cwd());
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${developmentModules.join(', ')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  return {
    moduleCount: sources.length,
    sizeBytes: statSync(bytecodePath).size,
  };
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const autolinkingJson = runReactNative('config');
writeFileSync(join(OUTPUT_DIRECTORY, 'autolinking.json'), autolinkingJson);

for (const platform of PLATFORMS) {
  const libraryCount = countLinkedLibraries(
    JSON.parse(autolinkingJson),
    platform,
  );
  runReactNative('codegen', {
    platform,
    outputPath: join(OUTPUT_DIRECTORY, 'codegen', platform),
  });
  console.log(`${platform}: ${libraryCount} libraries linked, codegen passed`);

  const { moduleCount, sizeBytes } = buildBundle(platform);
  const megabytes = (sizeBytes / 1e6).toFixed(2);
  console.log(
    `${platform}: ${moduleCount} modules, ${megabytes} MB of Hermes bytecode`,
  );
}
