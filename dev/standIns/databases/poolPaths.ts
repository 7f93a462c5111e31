import findKey from 'lodash/findKey';
import { getBaseName } from '../files/opfs';
import { createStoredValue } from '../support/storedValue';

// The pool can neither rename a file nor import a damaged one. So a file keeps
// its first path, and a rename changes this mapping instead.
const pathsByName = createStoredValue<Record<string, string>>(
  'databasePaths',
  {},
);

export function getPath(name: string): string {
  return pathsByName.get()[name] ?? `/${name}`;
}

export function getName(path: string): string {
  return (
    findKey(pathsByName.get(), candidate => candidate === path) ??
    getBaseName(path)
  );
}

export function swapPaths(name: string, otherName: string) {
  pathsByName.set({
    ...pathsByName.get(),
    [name]: getPath(otherName),
    [otherName]: getPath(name),
  });
}
