import { formatBoolean, formatPlain, formatText } from './cells';
import type { CsvTable } from './csvTable';
import { BASE_CURRENCY, createLinkColumns } from './linkTables';
import { formatBaseMoney } from './moneyCells';

export const BUSINESSES_CSV: CsvTable = {
  fileName: 'businesses.csv',
  table: 'businesses',
  columns: {
    id: formatPlain('businesses.id'),
    name: formatText('businesses.name'),
    base_currency: formatPlain('businesses.baseCurrency'),
    email: formatText('businesses.email'),
    phone: formatText('businesses.phone'),
    address: formatText('businesses.address'),
    tax_id: formatText('businesses.taxId'),
    year_start: formatPlain('businesses.yearStart'),
    payment_terms_days: formatPlain('businesses.paymentTermsDays'),
    invoice_prefix: formatText('businesses.invoicePrefix'),
    next_invoice_no: formatPlain('businesses.nextInvoiceNo'),
    quote_prefix: formatText('businesses.quotePrefix'),
    next_quote_no: formatPlain('businesses.nextQuoteNo'),
    credit_note_prefix: formatText('businesses.creditNotePrefix'),
    next_credit_note_no: formatPlain('businesses.nextCreditNoteNo'),
    brand_color: formatPlain('businesses.brandColor'),
    invoice_title: formatText('businesses.invoiceTitle'),
    tax_label: formatText('businesses.taxLabel'),
    payment_instructions: formatText('businesses.paymentInstructions'),
    invoice_footer: formatText('businesses.invoiceFooter'),
    iban: formatText('businesses.iban'),
    bic: formatText('businesses.bic'),
    upi_id: formatText('businesses.upiId'),
    payment_link: formatText('businesses.paymentLink'),
    created_at: formatPlain('businesses.createdAt'),
  },
};

export const CONTACTS_CSV: CsvTable = {
  fileName: 'contacts.csv',
  table: 'contacts',
  columns: {
    id: formatPlain('contacts.id'),
    ...createLinkColumns('business', 'businesses', 'contacts.businessId'),
    kind: formatPlain('contacts.kind'),
    name: formatText('contacts.name'),
    email: formatText('contacts.email'),
    phone: formatText('contacts.phone'),
    address: formatText('contacts.address'),
    tax_id: formatText('contacts.taxId'),
  },
};

export const CATEGORIES_CSV: CsvTable = {
  fileName: 'categories.csv',
  table: 'categories',
  columns: {
    id: formatPlain('categories.id'),
    ...createLinkColumns('business', 'businesses', 'categories.businessId'),
    type: formatPlain('categories.type'),
    name: formatText('categories.name'),
    treatment: formatPlain('categories.treatment'),
    deductible_by_default: formatBoolean('categories.isDeductibleByDefault'),
    color: formatPlain('categories.color'),
  },
};

export const PROJECTS_CSV: CsvTable = {
  fileName: 'projects.csv',
  table: 'projects',
  columns: {
    id: formatPlain('projects.id'),
    ...createLinkColumns('business', 'businesses', 'projects.businessId'),
    name: formatText('projects.name'),
    ...createLinkColumns('contact', 'contacts', 'projects.contactId'),
    status: formatPlain('projects.status'),
    budget: formatBaseMoney('projects.budget'),
    base_currency: formatPlain(BASE_CURRENCY),
    start_date: formatPlain('projects.startDate'),
    deadline: formatPlain('projects.deadline'),
  },
};

export const MILESTONES_CSV: CsvTable = {
  fileName: 'milestones.csv',
  table: 'milestones',
  joins: { projects: 'milestones.projectId' },
  columns: {
    id: formatPlain('milestones.id'),
    ...createLinkColumns('business', 'businesses', 'projects.businessId'),
    ...createLinkColumns('project', 'projects', 'milestones.projectId'),
    title: formatText('milestones.title'),
    due_date: formatPlain('milestones.dueDate'),
    done: formatBoolean('milestones.isDone'),
  },
};
