import { toSafeFileName } from './fileName';
import { matchesSearch } from './text';

test.each([
  ['Café CRÈME', 'creme caf'],
  ['Καφές', 'ΚΑΦΕΣ'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istan'],
])('"%s" matches the search "%s"', (text, search) => {
  expect(matchesSearch(text, search)).toBe(true);
});

test('every search term must match', () => {
  expect(matchesSearch('Train to Leeds', 'train york')).toBe(false);
});

test.each([
  ['FV/2026/0001', 'FV-2026-0001.pdf'],
  ['../../secret', 'secret.pdf'],
  ['///', 'file.pdf'],
])('the stem "%s" gives the file name %s', (stem, expected) => {
  expect(toSafeFileName(stem, 'pdf')).toBe(expected);
});
