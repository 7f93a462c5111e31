import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/toast';
import { findQuoteInvoice } from '../../../domain/invoices/invoiceActions';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import {
  useAnswerQuote,
  useConvertQuoteToInvoice,
} from '../../../state/invoices';
import { useAppNavigation } from '../../navigation';

export function useQuoteHandlers({
  invoice: { id },
  children,
}: InvoiceDetails) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const answerQuote = useAnswerQuote();
  const convertQuoteToInvoice = useConvertQuoteToInvoice();

  async function convertQuote() {
    const draft = await convertQuoteToInvoice({ id });
    showToast(t('invoices.editor.saved.draft', { number: draft.number }));
    navigation.push('InvoiceDetail', { id: draft.id });
  }

  function openInvoice() {
    const invoice = findQuoteInvoice(children);
    if (invoice) {
      navigation.push('InvoiceDetail', { id: invoice.id });
    }
  }

  return {
    accept: () => answerQuote({ id, answer: 'accepted' }),
    decline: () => answerQuote({ id, answer: 'declined' }),
    convert: convertQuote,
    openInvoice,
  };
}
