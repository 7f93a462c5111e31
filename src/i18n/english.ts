import backup from './en/backup.json';
import businesses from './en/businesses.json';
import categories from './en/categories.json';
import common from './en/common.json';
import contacts from './en/contacts.json';
import dashboard from './en/dashboard.json';
import device from './en/device.json';
import documents from './en/documents.json';
import inventory from './en/inventory.json';
import invoices from './en/invoices.json';
import money from './en/money.json';
import more from './en/more.json';
import onboarding from './en/onboarding.json';
import projects from './en/projects.json';
import receivables from './en/receivables.json';
import recurrences from './en/recurrences.json';
import reminders from './en/reminders.json';
import reports from './en/reports.json';
import settings from './en/settings.json';
import statementReading from './en/statementReading.json';
import statements from './en/statements.json';
import transactions from './en/transactions.json';

export const english = {
  backup,
  businesses,
  categories,
  common,
  contacts,
  dashboard,
  device,
  documents,
  inventory,
  invoices,
  money,
  more,
  onboarding,
  projects,
  receivables,
  recurrences,
  reminders,
  reports,
  settings,
  statementReading,
  statements,
  transactions,
};
