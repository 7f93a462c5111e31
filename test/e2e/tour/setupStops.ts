import { chooseBackupFile, saveBackupFile } from '../support/backup';
import { createFirstBusiness } from '../support/books';
import {
  closeSheet,
  createStop,
  pressBack,
  pressButton,
  pressDialogButton,
  pressMoreRow,
} from './tour';

const BUSINESS_GROUPS = [
  'Contact details',
  'Brand colour',
  'Getting paid',
  'Invoice wording',
  'Numbering',
  'Financial year',
];

async function openBackupSummary(page) {
  const file = await saveBackupFile(page);
  await pressButton(/^Restore/)(page);
  await chooseBackupFile(page, file);
  await page.getByText('What this backup holds').waitFor();
}

export const setupStops = [
  createStop(
    'Businesses',
    createFirstBusiness,
    pressMoreRow('Business profile'),
  ),
  createStop(
    'BusinessEditor',
    pressButton(/^Oak Studio/),
    ...BUSINESS_GROUPS.map(pressButton),
  ),
  createStop('BusinessEditor: month picker', pressButton(/^Start month/)),
  createStop(
    'BusinessEditor: delete dialog',
    closeSheet,
    pressButton('Delete business'),
  ),
  createStop(
    'Categories',
    pressDialogButton('Cancel'),
    pressBack,
    pressMoreRow('Categories'),
  ),
  createStop('CategoryEditor', pressButton('Add category')),
  createStop('Settings', pressBack, pressMoreRow('Settings')),
  createStop('ExportCsv', pressButton(/^Export CSV/)),
  createStop('Backup', pressBack, pressButton(/^Backup/)),
  createStop('DeleteAllData', pressBack, pressButton(/^Delete all data/)),
  createStop('Restore', pressBack, pressButton(/^Restore/)),
  createStop('Restore: summary', pressBack, openBackupSummary),
];
