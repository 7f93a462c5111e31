import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/toast';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import { findLastPaymentOrWriteOff } from '../../../domain/invoices/settlement';
import {
  useDeleteDraft,
  useReturnInvoiceToSent,
  useVoidCreditNote,
  useVoidInvoice,
} from '../../../state/invoices';
import { useAppNavigation } from '../../navigation';
import { useConfirmedAction } from './useConfirmedAction';

/** The actions that ask for a confirmation first. */
export function useConfirmedHandlers({ invoice, settlements }: InvoiceDetails) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runConfirmed = useConfirmedAction(invoice);
  const deleteDraft = useDeleteDraft();
  const returnInvoiceToSent = useReturnInvoiceToSent();
  const voidCreditNote = useVoidCreditNote();
  const voidInvoice = useVoidInvoice();
  const { id, number } = invoice;
  const lastSettlement = findLastPaymentOrWriteOff(settlements);

  return {
    correct: () =>
      runConfirmed('correct', () =>
        navigation.navigate('InvoiceEditor', { id }),
      ),
    returnToSent: () =>
      runConfirmed(
        lastSettlement?.kind === 'writeOff' ? 'undoWriteOff' : 'returnToSent',
        () => returnInvoiceToSent({ id }),
        lastSettlement?.amount,
      ),
    void: () =>
      invoice.kind === 'creditNote'
        ? runConfirmed('voidCreditNote', () => voidCreditNote({ id }))
        : runConfirmed('voidInvoice', () => voidInvoice({ id })),
    delete: () =>
      runConfirmed('delete', async () => {
        await deleteDraft({ id });
        navigation.goBack();
        showToast(t('invoices.detail.deleted', { number }));
      }),
  };
}
