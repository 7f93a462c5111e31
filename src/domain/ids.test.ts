import times from 'lodash/times';
import { v7 as uuidV7 } from 'uuid';
import { createId } from './ids';

afterEach(() => jest.useRealTimers());

test('ids of one millisecond are distinct and ascending', () => {
  jest.useFakeTimers();

  const ids = times(10_000, createId);

  expect([...new Set(ids)].sort()).toEqual(ids);
});

test('ids stay distinct and ascending while the clock goes back', () => {
  jest.useFakeTimers();

  const ids = times(100, () => {
    jest.setSystemTime(Date.now() - 1);
    return times(100, createId);
  }).flat();

  expect([...new Set(ids)].sort()).toEqual(ids);
});

test('an id sorts after a UUID of database format 1', () => {
  const [uuid, id] = [uuidV7(), createId()];

  expect([id, uuid].sort()).toEqual([uuid, id]);
});

test('ids keep their length and order until 2190', () => {
  const ids = ['2090', '2140', '2190'].map(year => {
    jest.useFakeTimers({ now: new Date(year) });
    return createId();
  });

  expect(ids.map(id => id.length)).toEqual([16, 16, 16]);
  expect([...ids].sort()).toEqual(ids);
});
