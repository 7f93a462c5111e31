import type { SellerDetails } from '../business';
import { type Money, toMajorText } from '../money/money';

interface PaymentCode {
  scheme: 'sepa' | 'upi' | 'link';
  /** The text that the QR code holds. */
  payload: string;
}

// Limits of the EPC069-12 format. The amount is in cents.
const SEPA_MAX_AMOUNT = 99_999_999_999;
const SEPA_MAX_TEXT_LENGTH = 70;

/** A line break would shift every later field. */
function toSepaText(text: string): string {
  return Array.from(text.replace(/\s+/g, ' '))
    .slice(0, SEPA_MAX_TEXT_LENGTH)
    .join('');
}

function buildSepaPayload(
  seller: SellerDetails,
  amountText: string,
  reference: string,
): string {
  const serviceTag = 'BCD';
  const version = '002';
  const utf8CharacterSet = '1';
  const creditTransfer = 'SCT';
  const purposeCode = '';
  const structuredReference = '';
  return [
    serviceTag,
    version,
    utf8CharacterSet,
    creditTransfer,
    seller.bic ?? '',
    toSepaText(seller.name),
    seller.iban,
    `EUR${amountText}`,
    purposeCode,
    structuredReference,
    toSepaText(reference),
  ].join('\n');
}

/** `upiId` is validated as URI-safe, and some apps reject an encoded `@`. */
function buildUpiPayload(
  seller: SellerDetails,
  amountText: string,
  reference: string,
): string {
  const name = encodeURIComponent(seller.name);
  const note = encodeURIComponent(reference);
  return `upi://pay?pa=${seller.upiId}&pn=${name}&am=${amountText}&cu=INR&tn=${note}`;
}

/** Prefers a scheme that carries the amount. Null when `seller` has none that fits. */
export function buildPaymentCode(
  seller: SellerDetails,
  { amount, currency }: Money,
  reference: string,
): PaymentCode | null {
  const amountText = toMajorText(amount, currency);
  if (currency === 'EUR' && seller.iban && amount <= SEPA_MAX_AMOUNT) {
    const payload = buildSepaPayload(seller, amountText, reference);
    return { scheme: 'sepa', payload };
  }
  if (currency === 'INR' && seller.upiId) {
    const payload = buildUpiPayload(seller, amountText, reference);
    return { scheme: 'upi', payload };
  }
  return seller.paymentLink
    ? { scheme: 'link', payload: seller.paymentLink }
    : null;
}
