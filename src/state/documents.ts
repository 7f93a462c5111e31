import type { ShareOutcome } from '../services/device/sharer';
import {
  printDocument,
  shareDocument,
} from '../services/documents/printDocument';
import {
  type DocumentRequest,
  renderDocument,
} from '../services/documents/renderDocument';
import { useServices } from './services';
import { useInitialQuery } from './useBooksQuery';

/** Prints the PDF and opens the share sheet. It changes no record and shows no toast. */
export function useShareDocument() {
  const services = useServices();
  return async (request: DocumentRequest): Promise<ShareOutcome> =>
    shareDocument(services, await renderDocument(services, request));
}

/** Prints the PDF each time its screen opens. */
export function usePrintedDocument(request: DocumentRequest) {
  return useInitialQuery(['printedDocument', request], async services => {
    const rendered = await renderDocument(services, request);
    const path = await printDocument(services, rendered);
    return { name: rendered.name, path };
  });
}
