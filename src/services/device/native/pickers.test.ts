import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  createNativeError,
  PLATFORMS,
  startNativeRuntime,
} from '../../../../test/nativeModules/nativeRuntime';

describe.each(PLATFORMS)('pickDocument on %s', platform => {
  const SELECTION = {
    uri: 'content://7',
    name: '../May 2026.CSV',
    type: 'text/csv',
    size: 5,
  };
  let nativePicker;
  let temporaryPath;
  let pickers;

  beforeEach(() => {
    nativePicker = {
      pick: jest.fn(async () => [{ ...SELECTION }]),
      keepLocalCopy: jest.fn(async () => [
        { status: 'success', localUri: pathToFileURL(temporaryPath).href },
      ]),
    };
    const runtime = startNativeRuntime(platform, {
      RNDocumentPicker: nativePicker,
    });
    temporaryPath = runtime.writeTemporaryFile('copy 1/document', 'a,b,c');
    pickers = require('./pickers').pickers;
  });

  test('stores the selection under cache/ with a generated file name', async () => {
    const file = await pickers.pickDocument({ maxSizeBytes: 5 });

    expect(file).toEqual({
      path: expect.stringMatching(/^cache\/picked\/[\w-]+\.csv$/),
      name: '../May 2026.CSV',
      mimeType: 'text/csv',
      sizeBytes: 5,
    });
    const { fileStore } = require('./fileStore');
    expect(await fileStore.readBase64(file.path)).toBe(btoa('a,b,c'));
  });

  test("deletes the library's temporary directory", async () => {
    await pickers.pickDocument({});

    expect(existsSync(dirname(temporaryPath))).toBe(false);
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    '%s resolves to null',
    async code => {
      nativePicker.pick.mockRejectedValue(createNativeError(code));

      expect(await pickers.pickDocument({})).toBeNull();
    },
  );

  test('missing metadata gets defaults and a measured size', async () => {
    nativePicker.pick.mockResolvedValue([
      { ...SELECTION, name: null, type: null, size: null },
    ]);

    expect(await pickers.pickDocument({})).toMatchObject({
      name: 'file',
      mimeType: 'application/octet-stream',
      sizeBytes: 5,
    });
  });

  test('a reported size over the limit rejects before copying', async () => {
    await expect(pickers.pickDocument({ maxSizeBytes: 4 })).rejects.toThrow(
      'common.errors.fileTooLarge',
    );
    expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('an unreported size over the limit rejects and deletes the copy', async () => {
    nativePicker.pick.mockResolvedValue([{ ...SELECTION, size: null }]);

    await expect(pickers.pickDocument({ maxSizeBytes: 4 })).rejects.toThrow(
      'common.errors.fileTooLarge',
    );
    expect(existsSync(temporaryPath)).toBe(false);
  });

  test('a failed copy rejects with fileUnreadable', async () => {
    nativePicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No input stream' },
    ]);

    await expect(pickers.pickDocument({})).rejects.toThrow(
      'device.errors.fileUnreadable',
    );
  });
});

describe.each(PLATFORMS)('pickPhoto on %s', platform => {
  const OPTIONS = { source: 'library', maxDimension: 512 };
  let nativePicker;
  let response;
  let pickers;

  beforeEach(() => {
    const sendResponse = (_options, callback) => callback(response);
    nativePicker = {
      launchCamera: jest.fn(sendResponse),
      launchImageLibrary: jest.fn(sendResponse),
    };
    const runtime = startNativeRuntime(platform, {
      ImagePicker: nativePicker,
      RNDocumentPicker: {},
    });
    const temporaryPath = runtime.writeTemporaryFile('0F3A.jpg', 'photo');
    response = {
      assets: [{ uri: pathToFileURL(temporaryPath).href, type: 'image/jpg' }],
    };
    pickers = require('./pickers').pickers;
  });

  test('returns a named JPEG with a measured size', async () => {
    expect(await pickers.pickPhoto(OPTIONS)).toEqual({
      path: expect.stringMatching(/^cache\/picked\/[\w-]+\.jpg$/),
      name: expect.stringMatching(/^IMG_\d{8}_\d{6}\.jpg$/),
      mimeType: 'image/jpeg',
      sizeBytes: 5,
    });
  });

  test('asks the camera to scale and re-encode', async () => {
    await pickers.pickPhoto({ ...OPTIONS, source: 'camera' });

    expect(nativePicker.launchCamera.mock.lastCall[0]).toMatchObject({
      maxWidth: 512,
      maxHeight: 512,
      quality: 0.8,
    });
  });

  test('cancel resolves to null', async () => {
    response = { didCancel: true };

    expect(await pickers.pickPhoto(OPTIONS)).toBeNull();
  });

  test.each([
    ['camera', { errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
    ['camera', { errorCode: 'permission' }, 'cameraDenied'],
    ['library', { errorCode: 'permission' }, 'photosDenied'],
    ['library', { errorCode: 'others' }, 'photoUnreadable'],
    ['library', { assets: [] }, 'photoUnreadable'],
  ])('%s response %j rejects with %s', async (source, failure, errorName) => {
    response = failure;

    await expect(pickers.pickPhoto({ ...OPTIONS, source })).rejects.toThrow(
      `device.errors.${errorName}`,
    );
  });

  test('a photo over the limit rejects with fileTooLarge', async () => {
    await expect(
      pickers.pickPhoto({ ...OPTIONS, maxSizeBytes: 4 }),
    ).rejects.toThrow('common.errors.fileTooLarge');
  });

  test('an overlapping call launches no second picker', async () => {
    await Promise.all([pickers.pickPhoto(OPTIONS), pickers.pickPhoto(OPTIONS)]);

    expect(nativePicker.launchImageLibrary).toHaveBeenCalledTimes(1);
  });
});
