import { getChartLayout, listAxisTicks } from './chartLayout';
import { findSliceIndex } from './doughnutLayout';

function layOutValues(values) {
  const points = values.map(() => ({ title: 'June 30', axisLabel: 'Jun 30' }));
  const series = [{ label: 'Income', kind: 'bar', tone: 'positive', values }];
  return getChartLayout({ currency: 'USD', points, series }, 256, 184);
}

test.each([
  [[0], [0]],
  [[1], [0, 1]],
  [[380], [0, 100, 200, 300, 400]],
  [[-120], [-150, -100, -50, 0]],
  [
    [-120, 500],
    [-200, 0, 200, 400, 600],
  ],
  [[9e15], [0, 2e15, 4e15, 6e15, 8e15, 1e16]],
])('the axis for %j is %j', (values, expected) => {
  expect(listAxisTicks(values)).toEqual(expected);
});

test('a tap beside the plot selects the nearest point', () => {
  const { getPointIndex } = layOutValues([1, 2, 3]);
  expect([0, 150, 256].map(getPointIndex)).toEqual([0, 1, 2]);
});

test('the labels of a month do not overlap on a small phone', () => {
  const { axisLabels, labelWidth, getX } = layOutValues(Array(31).fill(1));
  const [first, second] = axisLabels.map(({ pointIndex }) => getX(pointIndex));
  expect(second - first).toBeGreaterThanOrEqual(labelWidth);
});

test.each([
  ['upper right', 1, -1, 0],
  ['lower right', 1, 1, 0],
  ['lower left', -1, 1, 1],
  ['upper left', -1, -1, 2],
])('a tap on the %s of a doughnut finds its slice', (_name, x, y, expected) => {
  const slices = [50, 25, 25].map(amount => ({ amount }));
  expect(findSliceIndex(slices, x, y)).toBe(expected);
});
