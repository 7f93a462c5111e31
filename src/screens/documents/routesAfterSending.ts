import dropRightWhile from 'lodash/dropRightWhile';
import isMatch from 'lodash/isMatch';

/** Ends the stack on the invoice's screen. The draft's editor closes, as it no longer edits a draft. */
export function getRoutesAfterSending<Route extends { name: string }>(
  routes: Route[],
  invoiceId: string,
) {
  const detailRoute = { name: 'InvoiceDetail', params: { id: invoiceId } };
  const keptRoutes = dropRightWhile(
    routes,
    ({ name }) => name === 'DocumentPreview' || name === 'InvoiceEditor',
  );
  return isMatch(keptRoutes.at(-1) ?? {}, detailRoute)
    ? keptRoutes
    : [...keptRoutes, detailRoute];
}
