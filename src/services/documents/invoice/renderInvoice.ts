import { i18n } from '../../../i18n/i18n';
import type { Services } from '../../services';
import { renderPage } from '../pageFrame';
import { buildPartyView } from '../pagePartials';
import { buildPaymentView } from '../paymentPanel';
import type { RenderedDocument } from '../printDocument';
import { buildLinesView, buildTotalRows } from './amountsView';
import { buildFrame, buildIntroduction, buildSummary } from './headingView';
import { buildInvoiceMessage } from './invoiceMessage';
import { type InvoiceRequest, readInvoiceSource } from './invoiceSource';
import { INVOICE_STYLES, INVOICE_TEMPLATE } from './invoiceTemplate';

export async function renderInvoice(
  services: Services,
  request: InvoiceRequest,
): Promise<RenderedDocument> {
  const source = await readInvoiceSource(services, request);
  const { kind, number, notes, currency } = source.invoice;
  const view = {
    ...buildLinesView(source),
    labels: i18n.t('documents.labels', { returnObjects: true }),
    parties: [
      buildPartyView(i18n.t('documents.sender'), source.seller),
      buildPartyView(i18n.t(`documents.recipient.${kind}`), source.client),
    ],
    summary: buildSummary(source),
    introduction: buildIntroduction(source),
    totalRows: buildTotalRows(source),
    notes,
    payment: buildPaymentView(
      source.seller,
      { amount: source.amountDue, currency },
      number,
    ),
  };
  return {
    ...buildInvoiceMessage(source),
    name:
      request.kind === 'reminder'
        ? i18n.t('documents.reminderName', { number })
        : number,
    html: renderPage(buildFrame(source), {
      template: INVOICE_TEMPLATE,
      styles: INVOICE_STYLES,
      view,
    }),
  };
}
