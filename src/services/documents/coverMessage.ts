import type { InvoiceParties } from '../../domain/invoices/invoice';
import { i18n } from '../../i18n/i18n';

/** The fields that the share sheet fills in for a document sent to a client. */
export function buildCoverMessage(
  { seller, client }: InvoiceParties,
  subject: string,
  body: string,
) {
  const paragraphs = [
    i18n.t('documents.messages.greeting', { name: client.name }),
    body,
    i18n.t('documents.messages.signature', { name: seller.name }),
  ];
  return {
    subject,
    message: paragraphs.join('\n\n'),
    recipientEmail: client.email ?? undefined,
  };
}
