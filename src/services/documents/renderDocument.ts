import type { Services } from '../services';
import type { InvoiceRequest } from './invoice/invoiceSource';
import { renderInvoice } from './invoice/renderInvoice';
import type { RenderedDocument } from './printDocument';
import {
  renderStatement,
  type StatementRequest,
} from './statement/renderStatement';

/** Serializable, so that it can be a route parameter. */
export type DocumentRequest = InvoiceRequest | StatementRequest;

export function renderDocument(
  services: Services,
  request: DocumentRequest,
): Promise<RenderedDocument> {
  switch (request.kind) {
    case 'invoice':
    case 'reminder':
      return renderInvoice(services, request);
    case 'statement':
      return renderStatement(services, request);
  }
}
