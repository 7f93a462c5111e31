import { getFormatters } from './formatters';

const usFormatters = getFormatters('en-US');

test.each([
  ['en-US', 1280_50, 'USD', '$1,280.50'],
  ['en-US', -5, 'USD', '-$0.05'],
  ['en-US', 7508, 'JPY', '¥7,508'],
  ['en-US', 12_375, 'BHD', 'BHD\u00a012.375'],
  ['de-DE', 1280_50, 'EUR', '1.280,50\u00a0€'],
  ['en-IN', 100000_00, 'INR', '₹1,00,000.00'],
])('%s formats %d %s as %s', (languageTag, amount, currency, expected) => {
  expect(getFormatters(languageTag).formatMoney(amount, currency)).toBe(
    expected,
  );
});

test('the largest exact total keeps its last cent', () => {
  expect(usFormatters.formatMoney(Number.MAX_SAFE_INTEGER, 'USD')).toBe(
    '$90,071,992,547,409.91',
  );
});

test.each([
  ['en-US', '9007199254740993', '9,007,199,254,740,993'],
  ['en-US', '-999999999999999999.05', '-999,999,999,999,999,999.05'],
  ['en-US', '0.1234567890123456', '0.1234567890123456'],
  [
    'de-DE',
    '1234567890123456789012345.5',
    '1.234.567.890.123.456.789.012.345,5',
  ],
  ['en-IN', '9007199254740993', '9,00,71,99,25,47,40,993'],
  ['ar-EG', '9007199254740993.01', '٩٬٠٠٧٬١٩٩٬٢٥٤٬٧٤٠٬٩٩٣٫٠١'],
])('%s keeps every digit of %s', (languageTag, value, expected) => {
  expect(getFormatters(languageTag).formatNumber(value)).toBe(expected);
});

test('a price above 2^53 keeps every digit', () => {
  expect(usFormatters.formatUnitPrice('9007199254740993', 'USD')).toBe(
    '$9,007,199,254,740,993.00',
  );
});

test('a value beyond the range of a double is an error', () => {
  expect(() => usFormatters.formatNumber('1'.repeat(400))).toThrow(RangeError);
});

test('a unit price keeps decimals beyond those of its currency', () => {
  expect(usFormatters.formatUnitPrice('0.0875', 'USD')).toBe('$0.0875');
});

test('a calendar day is not shifted by the time zone', () => {
  expect(usFormatters.formatDate('2026-01-01')).toBe('Jan 1, 2026');
});

test.each([
  ['2026-06-15', 'Today'],
  ['2026-06-14', 'Yesterday'],
  ['2026-06-01', 'Mon, Jun 1'],
  ['2025-06-01', 'Jun 1, 2025'],
])('seen from 2026-06-15, %s is "%s"', (date, expected) => {
  expect(usFormatters.formatRelativeDate(date, '2026-06-15')).toBe(expected);
});

test.each([
  ['2026-06-01', 'Jun 1'],
  ['2027-01-05', 'Jan 5, 2027'],
])('in 2026, the short form of %s is "%s"', (date, expected) => {
  expect(usFormatters.formatShortDate(date, '2026-06-15')).toBe(expected);
});
