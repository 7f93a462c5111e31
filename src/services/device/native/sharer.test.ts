import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  createNativeError,
  PLATFORMS,
  startNativeRuntime,
} from '../../../../test/nativeModules/nativeRuntime';

const INVOICE = { path: 'cache/INV 1.pdf', mimeType: 'application/pdf' };
const RECEIPT = {
  path: 'data/attachments/receipt.jpg',
  mimeType: 'image/jpeg',
};

describe.each(PLATFORMS)('sharer on %s', platform => {
  const openShareSheet = jest.fn();
  const writeDocuments = jest.fn();
  const viewDocument = jest.fn();
  let runtime;
  let sharer;

  function getSharedPaths() {
    const { url, urls = [url] } = openShareSheet.mock.lastCall[0];
    return urls.map(sharedUrl => fileURLToPath(sharedUrl));
  }

  beforeEach(async () => {
    openShareSheet
      .mockReset()
      .mockResolvedValue({ success: true, message: 'OK' });
    writeDocuments
      .mockReset()
      .mockResolvedValue([{ uri: 'content://1', error: null }]);
    viewDocument.mockReset().mockResolvedValue(null);
    runtime = startNativeRuntime(platform, {
      RNShare: {
        getConstants: () => ({}),
        isBase64File: async () => false,
        open: openShareSheet,
      },
      RNDocumentPicker: {
        saveDocument: async options => options,
        writeDocuments,
      },
      RNDocumentViewer: { viewDocument },
    });
    sharer = require('./sharer').sharer;
    await require('./fileStore').fileStore.write(
      RECEIPT.path,
      'receipt',
      'utf8',
    );
  });

  describe('shareFiles', () => {
    test('a finished share is completed', async () => {
      expect(await sharer.shareFiles({ files: [INVOICE] })).toBe('completed');
    });

    test('a closed sheet is dismissed', async () => {
      openShareSheet.mockResolvedValue({ success: false, message: 'CANCELED' });

      expect(await sharer.shareFiles({ files: [INVOICE] })).toBe('dismissed');
    });

    test('a missing activity is noTarget', async () => {
      openShareSheet.mockRejectedValue(
        createNativeError('EUNSPECIFIED', 'not_available'),
      );

      expect(await sharer.shareFiles({ files: [INVOICE] })).toBe('noTarget');
    });

    test('an activity error rejects with shareFailed', async () => {
      openShareSheet.mockRejectedValue(
        createNativeError('error', 'activityError'),
      );

      await expect(sharer.shareFiles({ files: [INVOICE] })).rejects.toThrow(
        'device.errors.shareFailed',
      );
    });

    test('passes the type and the e-mail fields', async () => {
      await sharer.shareFiles({
        files: [INVOICE],
        subject: 'Invoice',
        message: 'Attached',
        recipientEmail: 'ada@example.com',
      });

      expect(openShareSheet.mock.lastCall[0]).toMatchObject({
        type: 'application/pdf',
        subject: 'Invoice',
        message: 'Attached',
        email: 'ada@example.com',
      });
    });

    test('shares every file from the cache directory under its own name', async () => {
      await sharer.shareFiles({ files: [INVOICE, RECEIPT] });

      expect(getSharedPaths()).toEqual([
        `${runtime.cachesDirectory}/cache/INV 1.pdf`,
        `${runtime.cachesDirectory}/cache/shared/${RECEIPT.path}`,
      ]);
    });

    test('a file under data/ can be shared twice', async () => {
      await sharer.shareFiles({ files: [RECEIPT] });

      expect(await sharer.shareFiles({ files: [RECEIPT] })).toBe('completed');
      expect(readFileSync(getSharedPaths()[0], 'utf8')).toBe('receipt');
    });

    test('an overlapping call presents no second sheet', async () => {
      const outcomes = await Promise.all([
        sharer.shareFiles({ files: [INVOICE] }),
        sharer.shareFiles({ files: [INVOICE] }),
      ]);

      expect(outcomes).toEqual(['completed', 'dismissed']);
      expect(openShareSheet).toHaveBeenCalledTimes(1);
    });
  });

  describe('saveFile', () => {
    test('saves a copy with the name and type', async () => {
      expect(await sharer.saveFile(INVOICE)).toBe('saved');
      expect(writeDocuments).toHaveBeenCalledWith({
        sourceUris: [`file://${runtime.cachesDirectory}/cache/INV%201.pdf`],
        fileName: 'INV 1.pdf',
        mimeType: 'application/pdf',
        copy: true,
      });
    });

    test('a closed dialog is cancelled', async () => {
      writeDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

      expect(await sharer.saveFile(INVOICE)).toBe('cancelled');
    });

    test('a result that holds an error rejects with saveFailed', async () => {
      writeDocuments.mockResolvedValue([
        { uri: 'content://1', error: 'No data was copied' },
      ]);

      await expect(sharer.saveFile(INVOICE)).rejects.toThrow(
        'device.errors.saveFailed',
      );
    });
  });

  describe('openFile', () => {
    test('passes an encoded URI and the type to the viewer', async () => {
      await sharer.openFile(INVOICE);

      expect(viewDocument.mock.lastCall.slice(0, 3)).toEqual([
        `file://${runtime.cachesDirectory}/cache/INV%201.pdf`,
        'read',
        'application/pdf',
      ]);
    });

    test('presents the share sheet when no viewer exists', async () => {
      viewDocument.mockRejectedValue(
        createNativeError('UNABLE_TO_OPEN_FILE_TYPE'),
      );

      await sharer.openFile(RECEIPT);

      expect(readFileSync(getSharedPaths()[0], 'utf8')).toBe('receipt');
    });

    test('rejects with noViewer when no share target exists either', async () => {
      viewDocument.mockRejectedValue(
        createNativeError('UNABLE_TO_OPEN_FILE_TYPE'),
      );
      openShareSheet.mockRejectedValue(
        createNativeError('EUNSPECIFIED', 'not_available'),
      );

      await expect(sharer.openFile(RECEIPT)).rejects.toThrow(
        'device.errors.noViewer',
      );
    });
  });
});
