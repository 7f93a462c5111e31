import { chooseBackupFile, saveBackupFile } from '../support/backup';
import { createFirstBusiness } from '../support/books';
import { BUSINESS_GROUPS } from '../support/records';
import {
  closeSheet,
  createScreenCase,
  pressBack,
  pressButton,
  pressDialogButton,
  pressMoreRow,
} from './screenCase';

async function openBackupSummary(page) {
  const file = await saveBackupFile(page);
  await pressButton(/^Restore/)(page);
  await chooseBackupFile(page, file);
  await page.getByText('What this backup holds').waitFor();
}

export const setupCases = [
  createScreenCase(
    'Businesses',
    createFirstBusiness,
    pressMoreRow('Business profile'),
  ),
  createScreenCase(
    'BusinessEditor',
    pressButton(/^Oak Studio/),
    ...BUSINESS_GROUPS.map(pressButton),
  ),
  createScreenCase('BusinessEditor: month picker', pressButton(/^Start month/)),
  createScreenCase(
    'BusinessEditor: delete dialog',
    closeSheet,
    pressButton('Delete business'),
  ),
  createScreenCase(
    'Categories',
    pressDialogButton('Cancel'),
    pressBack,
    pressMoreRow('Categories'),
  ),
  createScreenCase('CategoryEditor', pressButton('Add category')),
  createScreenCase('Settings', pressBack, pressMoreRow('Settings')),
  createScreenCase('ExportCsv', pressButton(/^Export CSV/)),
  createScreenCase('Backup', pressBack, pressButton(/^Backup/)),
  createScreenCase('DeleteAllData', pressBack, pressButton(/^Delete all data/)),
  createScreenCase('Restore', pressBack, pressButton(/^Restore/)),
  createScreenCase('Restore: summary', pressBack, openBackupSummary),
];
