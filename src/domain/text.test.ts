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
