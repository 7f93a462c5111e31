import without from 'lodash/without';
import { getInvoiceStatus } from '../../../domain/invoices/invoice';
import {
  getNextAction,
  type InvoiceActionName,
  listInvoiceActions,
} from '../../../domain/invoices/invoiceActions';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import { useToday } from '../../../state/today';
import { useAppNavigation } from '../../navigation';
import { ACTION_STYLES } from './actionStyles';
import type { PaymentAction } from './PaymentForm';
import { useActionRunner } from './useActionRunner';
import { useConfirmedHandlers } from './useConfirmedHandlers';
import { useQuoteHandlers } from './useQuoteHandlers';
import { useSendHandlers } from './useSendHandlers';

export type InvoiceFormAction = PaymentAction | 'writeOff';

/** Splits a document's actions between the two pinned buttons and the menu. */
export function useInvoiceActions(
  details: InvoiceDetails,
  openSheet: (action: InvoiceFormAction) => void,
) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { invoice } = details;
  const { id } = invoice;
  const { isSendUnconfirmed, ...sendHandlers } = useSendHandlers(invoice);

  const { getActionProps, getButtonProps } = useActionRunner<InvoiceActionName>(
    {
      ...sendHandlers,
      ...useQuoteHandlers(details),
      ...useConfirmedHandlers(details),
      markPaid: () => openSheet('markPaid'),
      recordPayment: () => openSheet('recordPayment'),
      writeOff: () => openSheet('writeOff'),
      preview: () =>
        navigation.navigate('DocumentPreview', {
          request: { kind: 'invoice', id },
        }),
      edit: () => navigation.navigate('InvoiceEditor', { id }),
      credit: () =>
        navigation.navigate('InvoiceEditor', { id, intent: 'credit' }),
      duplicate: () =>
        navigation.navigate('InvoiceEditor', { id, intent: 'duplicate' }),
      repeat: () => navigation.navigate('RecurrenceEditor', { invoiceId: id }),
    },
  );

  function getSecondaryName(): InvoiceActionName {
    if (invoice.status === 'draft' && isSendUnconfirmed) {
      return 'markSent';
    }
    const isOverdue = getInvoiceStatus(invoice, today) === 'overdue';
    return isOverdue && names.includes('remind') ? 'remind' : 'preview';
  }

  const names = listInvoiceActions(details);
  const nextName = getNextAction(details);
  const secondaryName = getSecondaryName();
  return {
    nextAction: getButtonProps(nextName),
    secondaryAction: getButtonProps(secondaryName),
    menuActions: without(names, nextName, secondaryName).map(name => ({
      ...getActionProps(name),
      ...ACTION_STYLES[name],
    })),
  };
}
