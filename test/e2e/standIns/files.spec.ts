import {
  chooseFile,
  createImageFile,
  expect,
  reopenApp,
  resetApp,
  test,
} from '../support';

test('reads a range of an appended file after a reload', async ({ page }) => {
  await page.evaluate(async () => {
    const { files } = window.devControls.device;
    await files.write('data/test/text.txt', 'abc', 'utf8');
    await files.append('data/test/text.txt', btoa('def'), 'base64');
  });
  await reopenApp(page);

  const base64 = await page.evaluate(() =>
    window.devControls.device.files.readBase64('data/test/text.txt', {
      offset: 2,
      length: 3,
    }),
  );

  expect(atob(base64)).toBe('cde');
});

test('a move removes the source file', async ({ page }) => {
  const names = await page.evaluate(async () => {
    const { files } = window.devControls.device;
    await files.write('data/test/old.txt', 'abc', 'utf8');
    await files.move('data/test/old.txt', 'data/test/new.txt');
    return files.list('data/test');
  });

  expect(names).toEqual(['new.txt']);
});

test('a reset erases files', async ({ page }) => {
  await page.evaluate(() =>
    window.devControls.device.files.write('data/test/text.txt', 'abc', 'utf8'),
  );

  await resetApp(page);

  const size = await page.evaluate(() =>
    window.devControls.device.files.getSize('data/test/text.txt'),
  );
  expect(size).toBeNull();
});

test('scales a picked photo down to maxDimension', async ({ page }) => {
  const photo = await createImageFile(page, { width: 800, height: 400 });

  const size = await chooseFile(page, photo, () =>
    page.evaluate(async () => {
      const { pickers, files } = window.devControls.device;
      const picked = await pickers.pickPhoto({
        source: 'library',
        maxDimension: 200,
      });
      const image = new Image();
      image.src = await files.getImageUri(picked!.path);
      await image.decode();
      return { width: image.width, height: image.height };
    }),
  );

  expect(size).toEqual({ width: 200, height: 100 });
});

test('a cancelled picker resolves to null', async ({ page }) => {
  const picked = await chooseFile(page, null, () =>
    page.evaluate(() => window.devControls.device.pickers.pickDocument({})),
  );

  expect(picked).toBeNull();
});

test('rejects a document above maxSizeBytes', async ({ page }) => {
  const file = {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.alloc(11),
  };

  const result = chooseFile(page, file, () =>
    page.evaluate(() =>
      window.devControls.device.pickers.pickDocument({ maxSizeBytes: 10 }),
    ),
  );

  await expect(result).rejects.toThrow('common.errors.fileTooLarge');
});
