import {
  cancelSaveFile,
  expect,
  finishShare,
  moveClock,
  reopenApp,
  resetApp,
  saveFile,
  test,
} from './support';
import {
  chooseBackupFile,
  executeOnBooks,
  exportCsvRows,
  openDataScreen,
  saveBackupFile,
} from './support/backup';
import {
  addTransaction,
  attachReceipt,
  createFirstBusiness,
  getTransactionRows,
  openNewTransaction,
} from './support/books';
import {
  getAlert,
  getButton,
  getHeading,
  getTextbox,
  openTab,
  saveForm,
} from './support/controls';

async function expectTransactionCount(page, expectedCount: number) {
  await openTab(page, 'Transactions');
  await expect(getTransactionRows(page)).toHaveCount(expectedCount);
}

async function confirmRestore(page, buttonName: string) {
  await getButton(page, buttonName).click();
  await expect(getAlert(page, 'Your books are restored')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await createFirstBusiness(page);
  await addTransaction(page, 'Income', '500', { notes: 'Καφές, "crème"' });
});

test('acceptance 9: the share sheet opens with the CSV files, and the transaction row count matches the app', async ({
  page,
}) => {
  await addTransaction(page, 'Expense', '120');
  await expectTransactionCount(page, 2);

  const rowsByFile = await exportCsvRows(page);

  expect(Object.keys(rowsByFile)).toEqual(
    expect.arrayContaining(['invoices.csv', 'line_items.csv', 'contacts.csv']),
  );
  expect(rowsByFile['transactions.csv']).toMatchObject([
    { amount: '500.00', notes: 'Καφές, "crème"' },
    { amount: '-120.00' },
  ]);
});

test('inconsistent books are reported, backed up and restored', async ({
  page,
}) => {
  const notice = page.getByText(
    'These books have a fault: an amount disagrees',
  );
  await executeOnBooks(page, ['UPDATE transactions SET baseAmount = 1']);
  await openDataScreen(page, 'Backup');
  await expect(notice).toBeVisible();
  await getButton(page, 'Save a backup').click();
  const backup = await saveFile(page);

  await resetApp(page);
  await getButton(page, 'Restore a backup').click();
  await chooseBackupFile(page, backup);
  await expect(notice).toBeVisible();
  await confirmRestore(page, 'Restore');

  await expectTransactionCount(page, 1);
});

test('acceptance 10: delete all data, then restore, and all records and attachments return', async ({
  page,
}) => {
  await openNewTransaction(page, 'Expense');
  await getTextbox(page, 'Amount').fill('120');
  const receipt = await attachReceipt(page, 'Files');
  await saveForm(page);
  const backup = await saveBackupFile(page);

  await openDataScreen(page, 'Delete all data');
  await expect(getButton(page, 'Delete everything')).toBeDisabled();
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();
  await getButton(page, 'Restore a backup').click();
  await chooseBackupFile(page, backup);
  await confirmRestore(page, 'Restore');

  await expectTransactionCount(page, 2);
  const { tables, files } = JSON.parse(
    (await saveBackupFile(page)).buffer.toString(),
  );
  expect(tables).toEqual(JSON.parse(backup.buffer.toString()).tables);
  expect(Object.values(files)).toEqual([[receipt.buffer.toString('base64')]]);
});

test('a new phone restores a backup from onboarding', async ({ page }) => {
  const backup = await saveBackupFile(page);
  await resetApp(page);

  await getButton(page, 'Restore a backup').click();
  await chooseBackupFile(page, backup);
  await expect(
    page.getByRole('group', { name: 'What this backup holds' }),
  ).toContainText('Oak Studio');
  await confirmRestore(page, 'Restore');
  await reopenApp(page);

  await expectTransactionCount(page, 1);
});

test.describe('choosing a backup that is older than the books', () => {
  let backup;

  test.beforeEach(async ({ page }) => {
    backup = await saveBackupFile(page);
    await addTransaction(page, 'Expense', '120');
    await openDataScreen(page, 'Restore');
  });

  async function chooseTruncatedBackup(page) {
    await chooseBackupFile(page, {
      ...backup,
      buffer: backup.buffer.subarray(0, -200),
    });
    await expect(getAlert(page, 'This backup is cut off')).toBeVisible();
  }

  test('a truncated file is refused and changes nothing', async ({ page }) => {
    await chooseTruncatedBackup(page);
    await getButton(page, 'Back').click();

    await expectTransactionCount(page, 2);
  });

  test('a whole file is accepted after a refused one', async ({ page }) => {
    await chooseTruncatedBackup(page);
    await chooseBackupFile(page, backup);

    await expect(getButton(page, 'Replace all data')).toBeVisible();
  });

  test('a cancelled restore changes nothing', async ({ page }) => {
    await chooseBackupFile(page, backup);
    await expect(getButton(page, 'Replace all data')).toBeVisible();
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Back').click();

    await expectTransactionCount(page, 2);
  });
});

test('the snapshot from before a restore undoes it', async ({ page }) => {
  const backup = await saveBackupFile(page);
  await addTransaction(page, 'Expense', '120');
  await openDataScreen(page, 'Restore');
  await chooseBackupFile(page, backup);
  await confirmRestore(page, 'Replace all data');
  await expectTransactionCount(page, 1);

  await openDataScreen(page, 'Restore');
  await getButton(page, /Before the last restore/).click();
  await confirmRestore(page, 'Replace all data');

  await expectTransactionCount(page, 2);
});

test.describe('the recovery screen for books from a newer version', () => {
  test.beforeEach(async ({ page }) => {
    await executeOnBooks(page, ['PRAGMA user_version = 99']);
    await reopenApp(page);
    await expect(
      page.getByText('A newer version of Sumleaf wrote these books'),
    ).toBeVisible();
  });

  test('shares the database file', async ({ page }) => {
    await getButton(page, 'Save the books file').click();
    const { files } = await finishShare(page, 'completed');
    expect(
      Buffer.concat(files.map(({ buffer }) => buffer)).includes('Oak Studio'),
    ).toBe(true);
  });

  test('reports a failed retry', async ({ page }) => {
    await getButton(page, 'Try again').click();

    await expect(getAlert(page, 'still could not be opened')).toBeVisible();
  });
});

test('damaged books are restored from the recovery screen', async ({
  page,
}) => {
  const backup = await saveBackupFile(page);
  await executeOnBooks(page, [
    'PRAGMA writable_schema = ON',
    `UPDATE sqlite_schema SET sql = 'CREATE garbage' WHERE name = 'businesses'`,
  ]);
  await reopenApp(page);
  await expect(
    page.getByText('The file that holds your books is damaged'),
  ).toBeVisible();

  await chooseBackupFile(page, backup);
  await confirmRestore(page, 'Replace all data');
  await reopenApp(page);

  await expectTransactionCount(page, 1);
});

test('the dashboard asks for a backup after 30 days of changes, until one is saved', async ({
  page,
}) => {
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Back up now')).toBeHidden();
  await moveClock(page, { days: 30 });

  await getButton(page, 'Back up now').click();
  await getButton(page, 'Save a backup').click();
  await cancelSaveFile(page);
  await expect(getAlert(page, 'No backup was saved')).toBeVisible();
  await getButton(page, 'Save a backup').click();
  await saveFile(page);
  await getButton(page, 'Back').click();

  await expect(getHeading(page, 'Dashboard')).toBeVisible();
  await expect(getButton(page, 'Back up now')).toBeHidden();
});
