import { toSafeFileName } from './fileName';

test.each([
  ['FV/2026/0001', 'FV-2026-0001.pdf'],
  ['../../secret', 'secret.pdf'],
  ['///', 'file.pdf'],
])('the stem "%s" gives the file name %s', (stem, expected) => {
  expect(toSafeFileName(stem, 'pdf')).toBe(expected);
});
