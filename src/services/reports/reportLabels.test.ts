import { getFormatters } from '../../i18n/formatters';
import { describeChange, describeRange } from './reportLabels';

const formatters = getFormatters('en-US');

test.each([
  ['2026-06-15', '2026-06-15', 'Jun 15, 2026'],
  ['2026-06-01', '2026-06-30', 'June 2026'],
  ['2026-04-01', '2026-06-30', 'Apr – Jun 2026'],
  ['2026-01-01', '2026-12-31', '2026'],
  ['2026-04-01', '2027-03-31', 'Apr 2026 – Mar 2027'],
  ['2026-04-06', '2027-04-05', 'Apr 6, 2026 – Apr 5, 2027'],
])('%s to %s is named "%s"', (from, to, expected) => {
  expect(describeRange({ from, to }, formatters)).toBe(expected);
});

test.each([
  ['income', 5000, 0.5, { text: '+50%', tone: 'positive' }],
  ['expenses', 5000, 0.5, { text: '+50%', tone: 'negative' }],
  ['profit', -5000, null, { text: '-$50.00', tone: 'negative' }],
  ['expenses', 0, 0, { text: 'No change', tone: 'neutral' }],
])(
  '%s changing by %d with ratio %s reads %j',
  (figure, difference, ratio, expected) => {
    expect(
      describeChange({ figure, difference, ratio }, 'USD', formatters),
    ).toEqual(expected);
  },
);
