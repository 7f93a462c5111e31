import type { Services } from '../services';
import type { InvoiceRequest } from './invoice/invoiceSource';
import { renderInvoice } from './invoice/renderInvoice';
import type { RenderedDocument } from './printDocument';
import {
  renderClientStatement,
  type ClientStatementRequest,
} from './statement/renderClientStatement';

/** Serializable, so that it can be a route parameter. */
export type DocumentRequest = InvoiceRequest | ClientStatementRequest;

export function renderDocument(
  services: Services,
  request: DocumentRequest,
): Promise<RenderedDocument> {
  switch (request.kind) {
    case 'invoice':
    case 'reminder':
      return renderInvoice(services, request);
    case 'statement':
      return renderClientStatement(services, request);
  }
}
