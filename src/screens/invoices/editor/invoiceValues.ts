import dropRightWhile from 'lodash/dropRightWhile';
import type { Business } from '../../../domain/business';
import { addDays, type IsoDate } from '../../../domain/dates/isoDate';
import { createId } from '../../../domain/ids';
import {
  copyInvoiceInput,
  toTaxInput,
  toInvoiceInput,
} from '../../../domain/invoices/copyInvoice';
import type { UncreditedContent } from '../../../domain/invoices/creditNote';
import type { Invoice, LastTaxTerms } from '../../../domain/invoices/invoice';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import type {
  InvoiceInput,
  LineInput,
} from '../../../domain/invoices/invoiceInput';
import { getDefaultSettlementDate } from '../../../domain/invoices/settlement';
import type { DecimalText } from '../../../domain/money/decimal';
import type { RouteParams } from '../../navigation';

/** The input of `saveInvoice`, plus the field that only a credit note has. */
export type InvoiceValues = Required<InvoiceInput> & {
  isStockReturned?: boolean;
};

/** What saving the form does. */
export type EditorMode =
  | { name: 'draft'; saved: Invoice | null }
  | { name: 'correction'; details: InvoiceDetails }
  | { name: 'credit'; details: InvoiceDetails; uncredited: UncreditedContent };

export const BLANK_LINE: LineInput = {
  description: '',
  quantity: '1',
  unitPrice: null,
  taxPct: null,
  itemId: null,
};

/** The values that follow from the choice of business. */
export function getBusinessDefaults(
  business: Business,
  lastTaxTerms: LastTaxTerms[],
  issueDate: IsoDate,
) {
  const taxTerms = lastTaxTerms.find(
    ({ businessId }) => businessId === business.id,
  );
  return {
    businessId: business.id,
    contactId: null,
    projectId: null,
    currency: business.baseCurrency,
    fxRateToBase: null,
    taxPct: toTaxInput(taxTerms?.taxPct ?? '0'),
    isTaxIncluded: taxTerms?.isTaxIncluded ?? false,
    dueDate: addDays(issueDate, business.paymentTermsDays),
  };
}

/** The id exists before the first save, so that saving twice cannot take two numbers. */
export function createBlankInvoice(
  { kind = 'invoice', contactId, projectId }: RouteParams['InvoiceEditor'],
  business: Business,
  lastTaxTerms: LastTaxTerms[],
  today: IsoDate,
): InvoiceValues {
  return {
    ...getBusinessDefaults(business, lastTaxTerms, today),
    id: createId(),
    kind,
    contactId: contactId ?? null,
    projectId: projectId ?? null,
    lines: [BLANK_LINE],
    discount: null,
    issueDate: today,
    supplyDate: null,
    notes: null,
  };
}

export function createDuplicateInvoice(
  { invoice, lines }: InvoiceDetails,
  { paymentTermsDays }: Business,
  lastRate: DecimalText | null,
  today: IsoDate,
): InvoiceValues {
  return {
    ...copyInvoiceInput(
      toInvoiceInput(invoice, lines),
      today,
      paymentTermsDays,
    ),
    id: createId(),
    fxRateToBase: lastRate ?? invoice.fxRateToBase,
  };
}

/** Starts as a credit of all that is left of the invoice. */
export function createCreditValues(
  invoice: Invoice,
  { lines, discount }: UncreditedContent,
  today: IsoDate,
): InvoiceValues {
  return {
    ...toInvoiceInput({ ...invoice, discount }, lines),
    id: createId(),
    issueDate: getDefaultSettlementDate(invoice, today),
    notes: null,
    isStockReturned: false,
  };
}

export function isBlankLine(line: LineInput | undefined): boolean {
  return line !== undefined && !line.description && line.unitPrice === null;
}

/** Omits the blank lines at the end. Earlier ones stay, so that error paths match the form. */
export function dropTrailingBlankLines<Values extends { lines: LineInput[] }>(
  values: Values,
): Values {
  const lines = dropRightWhile(
    values.lines,
    (line, index) => index > 0 && isBlankLine(line),
  );
  return { ...values, lines };
}
