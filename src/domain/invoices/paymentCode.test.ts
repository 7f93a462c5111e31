import { buildPaymentCode } from './paymentCode';

const SELLER = {
  name: 'Oak & Elm',
  iban: 'DE89370400440532013000',
  bic: null,
  upiId: 'oak@bank',
  paymentLink: 'https://pay.example/oak',
};

function buildPayload(currency, sellerFields = {}, amount = 1230) {
  const seller = { ...SELLER, ...sellerFields };
  return buildPaymentCode(seller, { amount, currency }, 'FV/1')?.payload;
}

test('euros give an EPC credit transfer', () => {
  expect(buildPayload('EUR')).toBe(
    'BCD\n002\n1\nSCT\n\nOak & Elm\nDE89370400440532013000\nEUR12.30\n\n\nFV/1',
  );
});

test('a line break in the name does not shift the EPC fields', () => {
  const fields = buildPayload('EUR', { name: 'Oak\nElm' }).split('\n');
  expect(fields.slice(5, 7)).toEqual(['Oak Elm', SELLER.iban]);
});

test('the EPC name is truncated to 70 characters', () => {
  const fields = buildPayload('EUR', { name: 'x'.repeat(71) }).split('\n');
  expect(fields[5]).toHaveLength(70);
});

test('rupees give a UPI request with encoded text', () => {
  expect(buildPayload('INR')).toBe(
    'upi://pay?pa=oak@bank&pn=Oak%20%26%20Elm&am=12.30&cu=INR&tn=FV%2F1',
  );
});

test('any other currency gives the payment link', () => {
  expect(buildPayload('USD')).toBe(SELLER.paymentLink);
});

test('an amount above the EPC limit gives the payment link', () => {
  expect(buildPayload('EUR', {}, 100_000_000_000)).toBe(SELLER.paymentLink);
});

test('there is no code when no scheme fits the currency', () => {
  expect(buildPayload('USD', { paymentLink: null })).toBeUndefined();
});
