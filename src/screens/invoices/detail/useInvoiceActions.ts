import without from 'lodash/without';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../components/modals/toast';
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
import { useConfirmedHandlers } from './useConfirmedHandlers';
import { useQuoteHandlers } from './useQuoteHandlers';
import { useSendHandlers } from './useSendHandlers';

/** Splits a document's actions between the two pinned buttons and the menu. */
export function useInvoiceActions(
  details: InvoiceDetails,
  openPaymentSheet: (action: PaymentAction) => void,
) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { invoice } = details;
  const { id } = invoice;
  const { isSendUnconfirmed, ...sendHandlers } = useSendHandlers(invoice);
  const [runningName, setRunningName] = useState<InvoiceActionName | null>(
    null,
  );
  // A ref, because a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  const handlers: Record<InvoiceActionName, () => unknown> = {
    ...sendHandlers,
    ...useQuoteHandlers(details),
    ...useConfirmedHandlers(details),
    markPaid: () => openPaymentSheet('markPaid'),
    recordPayment: () => openPaymentSheet('recordPayment'),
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
  };

  async function runAction(name: InvoiceActionName) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningName(name);
    try {
      await handlers[name]();
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setRunningName(null);
    }
  }

  function toAction(name: InvoiceActionName) {
    return {
      label: t(`invoices.actions.${name}`),
      onPress: () => runAction(name),
    };
  }

  function toButton(name: InvoiceActionName) {
    return { ...toAction(name), isBusy: name === runningName };
  }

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
    nextAction: toButton(nextName),
    secondaryAction: toButton(secondaryName),
    menuActions: without(names, nextName, secondaryName).map(name => ({
      ...toAction(name),
      ...ACTION_STYLES[name],
    })),
  };
}
