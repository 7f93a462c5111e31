import compact from 'lodash/compact';
import type { SellerDetails } from '../../../domain/business';
import type { Invoice } from '../../../domain/invoices/invoice';
import type { Settlement } from '../../../domain/invoices/settlement';
import { type DecimalText, MAX_DECIMALS } from '../../../domain/money/decimal';
import { type MinorUnits, sumRecordAmounts } from '../../../domain/money/money';
import { i18n } from '../../../i18n/i18n';
import type { InvoiceSource } from './invoiceSource';

/** The part of a document that its total rows need, which an unsaved one has too. */
export interface TotalsSource extends Pick<
  InvoiceSource,
  'totals' | 'settlements' | 'children' | 'formatters'
> {
  invoice: Pick<
    Invoice,
    'currency' | 'discount' | 'isTaxIncluded' | 'total' | 'balance'
  >;
  seller: Pick<SellerDetails, 'taxLabel'>;
}

interface AmountRow {
  label: string;
  amount: MinorUnits;
  isTotal?: boolean;
}

// A longer description may split across pages instead of leaving one mostly blank.
const MAX_UNBROKEN_LENGTH = 400;
const MAX_UNBROKEN_LINE_COUNT = 8;

function getTaxLabel({ seller }: TotalsSource): string {
  return seller.taxLabel ?? i18n.t('documents.tax');
}

function formatTaxRate({ formatters }: TotalsSource, taxPct: DecimalText) {
  return formatters.formatPercent(Number(taxPct) / 100, MAX_DECIMALS.taxRate);
}

export function buildLinesView(source: InvoiceSource) {
  const { invoice, lines, totals } = source;
  const { formatMoney, formatNumber, formatUnitPrice } = source.formatters;
  return {
    taxLabel: getTaxLabel(source),
    hasTaxColumn: totals.taxGroups.length > 1,
    lines: lines.map(({ description, quantity, unitPrice, taxPct }, index) => ({
      description,
      quantity: formatNumber(quantity),
      unitPrice: formatUnitPrice(unitPrice, invoice.currency),
      taxRate: formatTaxRate(source, taxPct ?? invoice.taxPct),
      amount: formatMoney(totals.lineAmounts[index] ?? 0, invoice.currency),
      isUnbroken:
        description.length <= MAX_UNBROKEN_LENGTH &&
        description.split('\n').length <= MAX_UNBROKEN_LINE_COUNT,
    })),
  };
}

/** Each rate names the net amount that it applies to, as tax invoices must. */
function listTaxRows(source: TotalsSource): AmountRow[] {
  const { invoice, totals, formatters } = source;
  if (totals.taxGroups.every(group => group.taxPct === '0')) {
    return [];
  }
  const labelName = invoice.isTaxIncluded ? 'includedTax' : 'addedTax';
  return totals.taxGroups.map(group => ({
    label: i18n.t(`documents.totals.${labelName}`, {
      taxLabel: getTaxLabel(source),
      rate: formatTaxRate(source, group.taxPct),
      net: formatters.formatMoney(group.net, invoice.currency),
    }),
    amount: group.tax,
  }));
}

function listPriceRows(source: TotalsSource): AmountRow[] {
  const { discount, isTaxIncluded } = source.invoice;
  const { subtotal, rounding, total } = source.totals;
  const taxRows = listTaxRows(source);
  const adjustments = compact([
    discount !== 0 && {
      label: i18n.t('documents.totals.discount'),
      amount: -discount,
    },
    ...(isTaxIncluded ? [] : taxRows),
    rounding !== 0 && {
      label: i18n.t('documents.totals.rounding'),
      amount: rounding,
    },
  ]);
  return compact([
    adjustments.length > 0 && {
      label: i18n.t('documents.totals.subtotal'),
      amount: subtotal,
    },
    ...adjustments,
    { label: i18n.t('documents.totals.total'), amount: total, isTotal: true },
    ...(isTaxIncluded ? taxRows : []),
  ]);
}

function toSettlementRow(
  { children, formatters }: TotalsSource,
  { kind, date, amount, creditNoteId }: Settlement,
): AmountRow {
  const label = i18n.t(`documents.totals.${kind}`, {
    date: formatters.formatDate(date),
    number: children.find(({ id }) => id === creditNoteId)?.number,
  });
  return { label, amount: -amount };
}

function listBalanceRows(source: TotalsSource): AmountRow[] {
  const { invoice, settlements } = source;
  if (settlements.length === 0) {
    return [];
  }
  const refund = sumRecordAmounts(settlements) - invoice.total;
  return compact([
    ...settlements.map(settlement => toSettlementRow(source, settlement)),
    refund > 0 && { label: i18n.t('documents.totals.refund'), amount: refund },
    {
      label: i18n.t('documents.totals.balance'),
      amount: invoice.balance,
      isTotal: true,
    },
  ]);
}

export function buildTotalRows(source: TotalsSource) {
  const rows = [...listPriceRows(source), ...listBalanceRows(source)];
  return rows.map(({ label, amount, isTotal = false }) => ({
    label,
    value: source.formatters.formatMoney(amount, source.invoice.currency),
    isTotal,
  }));
}
