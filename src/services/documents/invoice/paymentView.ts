import { friendlyFormatIBAN } from 'ibantools';
import compact from 'lodash/compact';
import { renderSVG } from 'uqr';
import { buildPaymentCode } from '../../../domain/invoices/paymentCode';
import { i18n } from '../../../i18n/i18n';
import type { InvoiceSource } from './invoiceSource';

// EPC requires error correction level M, and QR codes a quiet zone of 4 modules.
const QR_OPTIONS = { ecc: 'M', border: 4 } as const;

/** How to pay the balance. Null when nothing is due or the seller gave no details. */
export function buildPaymentView({
  invoice,
  seller,
  amountDue,
}: InvoiceSource) {
  const { paymentInstructions, iban, bic, upiId, paymentLink } = seller;
  const hasDetails = paymentInstructions ?? iban ?? upiId ?? paymentLink;
  if (amountDue === 0 || !hasDetails) {
    return null;
  }
  const balance = { amount: amountDue, currency: invoice.currency };
  const code = buildPaymentCode(seller, balance, invoice.number);
  return {
    instructions: paymentInstructions,
    link: paymentLink,
    details: compact([
      iban && {
        label: i18n.t('documents.payment.iban'),
        value: friendlyFormatIBAN(iban),
      },
      bic && { label: i18n.t('documents.payment.bic'), value: bic },
      upiId && { label: i18n.t('documents.payment.upiId'), value: upiId },
      { label: i18n.t('documents.payment.reference'), value: invoice.number },
    ]),
    code: code && {
      svg: renderSVG(code.payload, QR_OPTIONS),
      caption: i18n.t(`documents.payment.scan.${code.scheme}`),
    },
  };
}
