import { readAmount } from './amountInput';
import { getCurrency } from './currencies';
import { toMajorText } from './money';
import { parseDecimalInput } from './parseInput';

function parseAmountInput(text, currency, decimalMark) {
  const maxDecimals = getCurrency(currency).decimals;
  return readAmount(
    'amount',
    parseDecimalInput(text, { decimalMark, maxDecimals }),
    currency,
  );
}
import { toInputText } from './parseNumber';

describe.each(['.', ','])('on a phone with decimal mark "%s"', decimalMark => {
  const parseUsd = text => parseAmountInput(text, 'USD', decimalMark);

  test.each([
    ['47,50', 4750],
    ['47.50', 4750],
    ['1,280.50', 128050],
    ['1.280,50', 128050],
    ['1 280,50', 128050],
    ["1'280.50", 128050],
    ['1,00,000', 10000000],
    ['.5', 50],
    ['12.', 1200],
    ['٤٧٫٥٠', 4750],
    ['999,999,999,999', 99999999999900],
  ])('reads %s as %d cents', (text, expected) => {
    expect(parseUsd(text)).toBe(expected);
  });

  test.each([
    ['12.5×3+4', 4150],
    ['4+12,5*3', 4150],
    ['100 − 0.01', 9999],
    ['10÷3', 333],
    ['0.1+0.2', 30],
    ['1200×0.0875', 10500],
  ])('evaluates %s to %d cents', (text, expected) => {
    expect(parseUsd(text)).toBe(expected);
  });

  test.each([
    ['12.3456', 'tooManyDecimals'],
    ['0.125', 'tooManyDecimals'],
    ['1000000000000', 'amountTooLarge'],
    ['5÷0', 'divisionByZero'],
    ['', 'notANumber'],
    ['5+', 'notANumber'],
    ['1e5', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['12 50', 'notANumber'],
  ])('rejects "%s" with %s', (text, errorName) => {
    expect(() => parseUsd(text)).toThrow(`money.errors.${errorName}`);
  });

  test.each([
    [1085, 'BHD'],
    [1085, 'JPY'],
    [99999999999900, 'USD'],
  ])('reads back the input text of %d %s', (amount, currency) => {
    const text = toInputText(toMajorText(amount, currency), decimalMark);
    expect(parseAmountInput(text, currency, decimalMark)).toBe(amount);
  });
});

describe('one mark before exactly three digits', () => {
  test('is decimal when it is the mark of the phone', () => {
    expect(parseAmountInput('1.085', 'BHD', '.')).toBe(1085);
  });

  test('is decimal after a lone zero', () => {
    expect(parseAmountInput('0.085', 'BHD', ',')).toBe(85);
  });

  test('is decimal in a rate', () => {
    const syntax = { decimalMark: ',', maxDecimals: 10, isRate: true };
    expect(parseDecimalInput('1.085', syntax)).toBe('1.085');
  });

  test('groups thousands where three decimals are impossible', () => {
    expect(parseAmountInput('1.085', 'USD', ',')).toBe(108500);
  });

  test('names both readings where three decimals are possible', () => {
    expect(() => parseAmountInput('1.085', 'BHD', ',')).toThrow(
      expect.objectContaining({
        key: 'money.errors.ambiguousNumber',
        params: { grouped: '1085', decimal: '1,085' },
      }),
    );
  });
});
