import {
  cancelSaveFile,
  expect,
  finishShare,
  saveFile,
  test,
} from '../support';

const FILE = {
  path: 'data/test/Café report.csv',
  mimeType: 'text/csv',
} as const;

test.beforeEach(({ page }) =>
  page.evaluate(
    ({ path }) =>
      window.devControls.device.files.write(path, 'total,€5', 'utf8'),
    FILE,
  ),
);

for (const outcome of ['completed', 'dismissed', 'noTarget'] as const) {
  test(`a share can end as ${outcome}`, async ({ page }) => {
    const result = page.evaluate(
      file => window.devControls.device.sharer.shareFiles({ files: [file] }),
      FILE,
    );

    await finishShare(page, outcome);

    expect(await result).toBe(outcome);
  });
}

test('saving downloads the file under its own name', async ({ page }) => {
  const [savedFile] = await Promise.all([
    saveFile(page),
    page.evaluate(
      file => window.devControls.device.sharer.saveFile(file),
      FILE,
    ),
  ]);

  expect(savedFile).toEqual({
    name: 'Café report.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('total,€5'),
  });
});

test('a save can be cancelled', async ({ page }) => {
  const result = page.evaluate(
    file => window.devControls.device.sharer.saveFile(file),
    FILE,
  );

  await cancelSaveFile(page);

  expect(await result).toBe('cancelled');
});
