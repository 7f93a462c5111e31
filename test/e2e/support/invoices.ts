import { expect, type Page } from '@playwright/test';
import {
  answerDialog,
  chooseDate,
  chooseOption,
  createOption,
  fillTextboxes,
  getButton,
  getGroup,
  getRadio,
  getTextbox,
  matchStart,
  openTab,
  saveForm,
} from './controls';
import { finishShare } from './sharing';

interface LineFields {
  description?: string;
  quantity?: string;
  unitPrice: string;
  taxPct?: string;
}

interface InvoiceFields {
  kind?: 'Invoice' | 'Quote';
  client?: string;
  /** Chooses `client` from the list instead of creating it. */
  isExistingClient?: boolean;
  currency?: string;
  exchangeRate?: string;
  lines?: LineFields[];
  taxPct?: string;
  discount?: string;
  issueDate?: string;
  dueDate?: string;
}

/** Fills the line that is open in the editor. */
async function fillLine(
  page: Page,
  { description = 'Design work', quantity, unitPrice, taxPct }: LineFields,
) {
  await fillTextboxes(page, {
    Description: description,
    Quantity: quantity,
    'Unit price': unitPrice,
  });
  if (taxPct) {
    await getButton(page, 'Different tax rate').click();
    await getTextbox(page, 'Tax on this line').fill(taxPct);
  }
}

export async function addStockLine(page: Page, itemName: string) {
  await getButton(page, 'From stock').click();
  await getRadio(page, matchStart(itemName)).click();
  await expect(getTextbox(page, 'Description')).toHaveValue(itemName);
}

/** Ends in the editor, with nothing saved. */
export async function fillNewInvoice(
  page: Page,
  {
    kind = 'Invoice',
    client = 'Acme',
    lines = [{ unitPrice: '100' }],
    ...fields
  }: InvoiceFields = {},
) {
  await openTab(page, 'Invoices');
  await getButton(page, /^New (invoice|quote)$/).click();
  await getRadio(page, kind).click();
  if (fields.isExistingClient) {
    await chooseOption(page, 'Client', client);
  } else {
    await createOption(page, 'New client', client);
  }
  if (fields.currency) {
    await chooseOption(page, 'Currency', fields.currency);
  }
  for (const [index, line] of lines.entries()) {
    if (index > 0) {
      await getButton(page, 'Add line').click();
      await expect(getGroup(page, `Line ${index + 1}`)).toBeVisible();
    }
    await fillLine(page, line);
  }
  await fillTextboxes(page, {
    'Exchange rate': fields.exchangeRate,
    Tax: fields.taxPct,
    Discount: fields.discount,
  });
  if (fields.issueDate) {
    await chooseDate(page, 'Issue date', fields.issueDate);
  }
  if (fields.dueDate) {
    await chooseDate(page, 'Due date', fields.dueDate);
  }
}

/** Ends on the draft's own screen. */
export async function addDraft(page: Page, fields?: InvoiceFields) {
  await fillNewInvoice(page, fields);
  await saveForm(page);
}

/** Marks a new document as sent without printing it. Ends on its own screen. */
export async function addSentInvoice(page: Page, fields?: InvoiceFields) {
  await addDraft(page, fields);
  await chooseInvoiceAction(page, 'Mark as sent');
  await expect(getInvoiceSummary(page)).toContainText(/Sent|overdue|Expired/);
}

/** Sends the draft in view through a completed share, and returns that share. */
export async function sendDraft(page: Page) {
  await getButton(page, 'Send').click();
  return finishShare(page, 'completed');
}

export async function chooseInvoiceAction(page: Page, name: string) {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}

export async function markPaid(page: Page) {
  await getButton(page, 'Mark paid').click();
  await answerDialog(page, 'Confirm payment');
}

export async function recordPartPayment(
  page: Page,
  amount: string,
  fee?: string,
) {
  await chooseInvoiceAction(page, 'Record a part payment');
  await getTextbox(page, 'Amount').fill(amount);
  if (fee) {
    await getButton(page, 'Add a bank fee').click();
    await getTextbox(page, 'Bank fee').fill(fee);
  }
  await answerDialog(page, 'Confirm payment');
}

/** The status and the leading amount of the document in view. */
export function getInvoiceSummary(page: Page) {
  return getGroup(page, 'Summary');
}

/** The rows of a list: the buttons that hold a document number and a date. */
export function getInvoiceRows(page: Page) {
  return getButton(page, /-\d{4} · /);
}
