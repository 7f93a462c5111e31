import compact from 'lodash/compact';
import { countDaysBetween } from '../../../domain/dates/isoDate';
import { isPastDue } from '../../../domain/dates/overdue';
import { i18n } from '../../../i18n/i18n';
import type { PageFrame, Stamp } from '../pageFrame';
import type { SummaryView } from '../pagePartials';
import type { InvoiceSource } from './invoiceSource';

/** The seller's own title, such as "Tax invoice", applies to invoices only. */
export function getDocumentTitle({ invoice, seller }: InvoiceSource): string {
  const customTitle = invoice.kind === 'invoice' ? seller.invoiceTitle : null;
  return customTitle ?? i18n.t(`documents.titles.${invoice.kind}`);
}

function getStamp({ invoice: { status } }: InvoiceSource): Stamp | null {
  switch (status) {
    case 'paid':
    case 'accepted':
      return { label: i18n.t(`documents.stamps.${status}`), tone: 'positive' };
    case 'void':
      return { label: i18n.t('documents.stamps.void'), tone: 'negative' };
    case 'credited':
    case 'writtenOff':
    case 'declined':
      return { label: i18n.t(`documents.stamps.${status}`), tone: 'neutral' };
    default:
      return null;
  }
}

export function buildFrame(source: InvoiceSource): PageFrame {
  const { variant, invoice, seller, logoUri } = source;
  const title = getDocumentTitle(source);
  const isReminder = variant === 'reminder';
  return {
    title: isReminder ? i18n.t('documents.titles.reminder') : title,
    subtitle: isReminder ? `${title} ${invoice.number}` : invoice.number,
    seller,
    logoUri,
    stamp: getStamp(source),
    footer: seller.invoiceFooter,
  };
}

export function buildSummary(source: InvoiceSource): SummaryView {
  const { invoice, parent, amountDue } = source;
  const { kind, currency, supplyDate } = invoice;
  const { formatDate, formatMoney } = source.formatters;
  const isPayable = amountDue > 0;
  return {
    facts: compact([
      {
        label: i18n.t('documents.issueDate'),
        value: formatDate(invoice.issueDate),
      },
      supplyDate && {
        label: i18n.t('documents.supplyDate'),
        value: formatDate(supplyDate),
      },
      kind !== 'creditNote' && {
        label: i18n.t(`documents.dueDate.${kind}`),
        value: formatDate(invoice.dueDate),
      },
      parent && {
        label: i18n.t(`documents.titles.${parent.kind}`),
        value: parent.number,
      },
    ]),
    highlight: {
      label: isPayable
        ? i18n.t('documents.highlight.due', { currency })
        : i18n.t(`documents.highlight.${kind}`, { currency }),
      value: formatMoney(isPayable ? amountDue : invoice.total, currency),
    },
  };
}

/** The sentence above the lines of a void document, a credit note or a reminder. */
export function buildIntroduction(source: InvoiceSource): string | null {
  const { variant, invoice, parent, amountDue, today } = source;
  const { formatDate, formatMoney } = source.formatters;
  if (invoice.status === 'void') {
    return i18n.t('documents.introduction.void');
  }
  if (variant === 'creditNote' && parent) {
    return i18n.t('documents.introduction.creditNote', {
      number: parent.number,
      date: formatDate(parent.issueDate),
    });
  }
  if (variant !== 'reminder') {
    return null;
  }
  const values = {
    amount: formatMoney(amountDue, invoice.currency),
    dueDate: formatDate(invoice.dueDate),
    today: formatDate(today),
    count: countDaysBetween(invoice.dueDate, today),
  };
  return isPastDue(invoice.dueDate, today)
    ? i18n.t('documents.introduction.overdue', values)
    : i18n.t('documents.introduction.reminder', values);
}
