import { friendlyFormatIBAN } from 'ibantools';
import compact from 'lodash/compact';
import { renderSVG } from 'uqr';
import type { SellerDetails } from '../../domain/business';
import { buildPaymentCode } from '../../domain/invoices/paymentCode';
import type { Money } from '../../domain/money/money';
import { i18n } from '../../i18n/i18n';

// EPC requires error correction level M, and QR codes a quiet zone of 4 modules.
const QR_OPTIONS = { ecc: 'M', border: 4 } as const;

export const PAYMENT_STYLES = `
.payment { display: flex; gap: 16pt; }
.payment-details { flex: 1; min-width: 0; }
.payment-details table { margin-top: 4pt; }
.payment-details td { padding-top: 1pt; padding-bottom: 1pt; border: 0; }
.payment-details a { color: inherit; }
.payment-code { width: 96pt; font-size: 7pt; text-align: center; }
.payment-code svg { display: block; width: 96pt; height: 96pt; margin-bottom: 3pt; }`;

// `svg` is unescaped: it holds generated path coordinates and no text.
export const PAYMENT_TEMPLATE = `
{{#payment}}
<section class="payment panel unbroken">
  <div class="payment-details">
    <h2>{{title}}</h2>
    {{#instructions}}<p class="user-text">{{.}}</p>{{/instructions}}
    <table>
      {{#link}}
      <tr><td class="muted nowrap">{{label}}</td><td><a href="{{url}}">{{url}}</a></td></tr>
      {{/link}}
      {{#details}}
      <tr><td class="muted nowrap">{{label}}</td><td class="wide strong">{{value}}</td></tr>
      {{/details}}
    </table>
  </div>
  {{#code}}<div class="payment-code muted">{{{svg}}}{{caption}}</div>{{/code}}
</section>
{{/payment}}`;

/** How to pay `balance`. Null when nothing is due or `seller` has no payment details. */
export function buildPaymentView(
  seller: SellerDetails,
  balance: Money,
  reference: string,
) {
  const { paymentInstructions, iban, bic, upiId, paymentLink } = seller;
  const hasDetails = [paymentInstructions, iban, upiId, paymentLink].some(
    Boolean,
  );
  if (balance.amount <= 0 || !hasDetails) {
    return null;
  }
  const code = buildPaymentCode(seller, balance, reference);
  return {
    title: i18n.t('documents.payment.title'),
    instructions: paymentInstructions,
    link: paymentLink && {
      label: i18n.t('documents.payment.link'),
      url: paymentLink,
    },
    details: compact([
      iban && {
        label: i18n.t('documents.payment.iban'),
        value: friendlyFormatIBAN(iban),
      },
      bic && { label: i18n.t('documents.payment.bic'), value: bic },
      upiId && { label: i18n.t('documents.payment.upiId'), value: upiId },
      { label: i18n.t('documents.payment.reference'), value: reference },
    ]),
    code: code && {
      svg: renderSVG(code.payload, QR_OPTIONS),
      caption: i18n.t(`documents.payment.scan.${code.scheme}`),
    },
  };
}
