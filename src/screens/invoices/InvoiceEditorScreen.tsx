import { useTranslation } from 'react-i18next';
import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { toInvoiceInput } from '../../domain/invoices/copyInvoice';
import { getUncreditedContent } from '../../domain/invoices/creditNote';
import { useInvoiceEditorData } from '../../state/invoices';
import { useBusiness, useScope } from '../../state/scope';
import { useLastRates } from '../../state/settings';
import { useToday } from '../../state/today';
import type { ScreenProps } from '../navigation';
import { InvoiceForm } from './editor/InvoiceForm';
import {
  createBlankInvoice,
  createCreditValues,
  createDuplicateInvoice,
  type EditorMode,
  type InvoiceValues,
} from './editor/invoiceValues';

const NEW_DRAFT: EditorMode = { name: 'draft', saved: null };

/** The one editor of invoices, quotes, corrections and credit notes. */
export function InvoiceEditorScreen({
  route: { params },
}: ScreenProps<'InvoiceEditor'>) {
  const { t } = useTranslation();
  const today = useToday();
  const getLastRate = useLastRates();
  const { activeBusiness } = useScope();
  const query = useInvoiceEditorData(params.id);
  const business = useBusiness(
    query.data?.details?.invoice.businessId ??
      params.businessId ??
      activeBusiness.id,
  );

  function createInitialState({
    details,
    creditedLines,
    lastTaxTerms,
  }: NonNullable<typeof query.data>): {
    mode: EditorMode;
    initialValues: InvoiceValues;
  } {
    if (!details) {
      return {
        mode: NEW_DRAFT,
        initialValues: createBlankInvoice(
          params,
          business,
          lastTaxTerms,
          today,
        ),
      };
    }
    const { invoice, lines } = details;
    if (params.intent === 'duplicate') {
      const rate = getLastRate(invoice.currency, business.baseCurrency);
      return {
        mode: NEW_DRAFT,
        initialValues: createDuplicateInvoice(details, business, rate, today),
      };
    }
    if (params.intent === 'credit') {
      const uncredited = getUncreditedContent(
        details,
        creditedLines,
        t('documents.totals.rounding'),
      );
      return {
        mode: { name: 'credit', details, uncredited },
        initialValues: createCreditValues(invoice, uncredited, today),
      };
    }
    return {
      mode:
        invoice.status === 'draft'
          ? { name: 'draft', saved: invoice }
          : { name: 'correction', details },
      initialValues: toInvoiceInput(invoice, lines),
    };
  }

  return (
    <ScreenLoader query={query}>
      {data => (
        <InvoiceForm
          {...createInitialState(data)}
          lastTaxTerms={data.lastTaxTerms}
        />
      )}
    </ScreenLoader>
  );
}
