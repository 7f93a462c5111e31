import { findDevelopmentModules } from './developmentModules.mjs';

const PROJECT_ROOT = '/home/dev/sumleaf';

test.each([
  'dev/standIns/clock.ts',
  'test/contracts/support.ts',
  'src/domain/text.test.ts',
])('reports %s', path => {
  expect(
    findDevelopmentModules([`${PROJECT_ROOT}/${path}`], PROJECT_ROOT),
  ).toEqual([path]);
});

test.each([
  'index.js',
  'src/services/device/sql.ts',
  'node_modules/library/dev/index.js',
])('allows %s', path => {
  expect(
    findDevelopmentModules([`${PROJECT_ROOT}/${path}`], PROJECT_ROOT),
  ).toEqual([]);
});
