import { relative, resolve, sep } from 'node:path';

const DEVELOPMENT_MODULE = /^(dev\/|test\/|src\/.*\.test\.tsx?$)/;

/** The project-relative paths in `modulePaths` that a release must not contain. */
export function findDevelopmentModules(modulePaths, projectRoot) {
  return modulePaths
    .map(path =>
      relative(projectRoot, resolve(projectRoot, path)).replaceAll(sep, '/'),
    )
    .filter(path => DEVELOPMENT_MODULE.test(path));
}
