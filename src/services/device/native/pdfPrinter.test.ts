import {
  createNativeError,
  PLATFORMS,
  startNativeRuntime,
} from '../../../../test/nativeModules/nativeRuntime';

jest.useFakeTimers();

const REQUEST = {
  html: '<p>Invoice</p>',
  paperSize: 'A4',
  destination: 'cache/pdf/INV-1.pdf',
};

describe.each(PLATFORMS)('pdfPrinter on %s', platform => {
  let convert;
  let runtime;
  let files;
  let printer;

  beforeEach(() => {
    convert = jest.fn(async () => ({
      filePath: runtime.writeTemporaryFile('PDF_1.pdf', 'new'),
    }));
    runtime = startNativeRuntime(platform, { HtmlToPdf: { convert } });
    files = require('./fileStore').fileStore;
    printer = require('./pdfPrinter').pdfPrinter;
  });

  test('replaces the destination', async () => {
    await files.write(REQUEST.destination, 'old', 'utf8');

    await printer.printToFile(REQUEST);

    expect(atob(await files.readBase64(REQUEST.destination))).toBe('new');
  });

  test.each([
    ['A4', 595, 842],
    ['Letter', 612, 792],
  ])(
    '%s is a white page of %i by %i points',
    async (paperSize, width, height) => {
      await printer.printToFile({ ...REQUEST, paperSize });

      expect(convert.mock.lastCall[0]).toMatchObject({
        width,
        height,
        bgColor: '#FFFFFF',
      });
    },
  );

  test('sets the margin in the form that the platform reads', async () => {
    const expectedOptions = {
      ios: { html: REQUEST.html, padding: 36 },
      android: {
        html: `${REQUEST.html}<style>@page { margin: 36pt; }</style>`,
      },
    };

    await printer.printToFile(REQUEST);

    expect(convert.mock.lastCall[0]).toMatchObject(expectedOptions[platform]);
  });

  test.each([
    [
      'a rejection',
      () => Promise.reject(createNativeError('PDF_WRITE_FAILED')),
    ],
    [
      'a missing file',
      async () => ({ filePath: `${runtime.cachesDirectory}/missing.pdf` }),
    ],
    [
      'an empty file',
      async () => ({ filePath: runtime.writeTemporaryFile('empty.pdf', '') }),
    ],
  ])(
    '%s rejects with pdfFailed and keeps the destination',
    async (_name, convertWithFailure) => {
      await files.write(REQUEST.destination, 'old', 'utf8');
      convert.mockImplementation(convertWithFailure);

      await expect(printer.printToFile(REQUEST)).rejects.toThrow(
        'device.errors.pdfFailed',
      );
      expect(atob(await files.readBase64(REQUEST.destination))).toBe('old');
    },
  );

  test('an overlapping call waits for the first', async () => {
    convert.mockReturnValueOnce(new Promise(() => {}));

    printer.printToFile(REQUEST);
    printer.printToFile(REQUEST);
    await jest.advanceTimersByTimeAsync(1000);

    expect(convert).toHaveBeenCalledTimes(1);
    jest.clearAllTimers();
  });

  test('a conversion that never settles times out and frees the queue', async () => {
    convert.mockReturnValueOnce(new Promise(() => {}));

    const results = Promise.allSettled([
      printer.printToFile(REQUEST),
      printer.printToFile(REQUEST),
    ]);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await results).toMatchObject([
      { reason: { key: 'device.errors.pdfFailed' } },
      { status: 'fulfilled' },
    ]);
  });
});
