import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { type ErrorKey, UserError } from '../../../domain/errors';
import { assertFileSize } from '../../../domain/fileSize';
import type { DocumentOptions, PickedFile } from '../pickers';
import type { OutgoingFile } from '../sharer';
import { storePickedFile } from './pickedFile';
import {
  getParentDirectory,
  parseFileUri,
  removeIfExists,
  toFileUri,
} from './sandbox';

const CANCELLATION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

/** The only document of a dialog's result, or null when it was cancelled. */
async function getSelection<Selection>(
  dialogResult: Promise<[Selection, ...Selection[]]>,
  errorKey: ErrorKey,
): Promise<Selection | null> {
  try {
    return (await dialogResult)[0];
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw new UserError(errorKey);
  }
}

export async function presentDocumentPicker({
  maxSizeBytes,
}: DocumentOptions): Promise<PickedFile | null> {
  // There is no type filter, because providers mislabel CSV, OFX and JSON files.
  const selection = await getSelection(
    pick({ mode: 'import' }),
    'device.errors.fileUnreadable',
  );
  if (!selection) {
    return null;
  }
  // A provider may omit the size; storePickedFile also checks the copy.
  assertFileSize(selection.size ?? 0, maxSizeBytes);

  const [copy] = await keepLocalCopy({
    files: [{ uri: selection.uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new UserError('device.errors.fileUnreadable');
  }
  const temporaryPath = parseFileUri(copy.localUri);
  try {
    return await storePickedFile({
      temporaryPath,
      name: selection.name ?? 'file',
      mimeType: selection.type ?? 'application/octet-stream',
      maxSizeBytes,
    });
  } finally {
    // keepLocalCopy creates a directory for each call.
    await removeIfExists(getParentDirectory(temporaryPath));
  }
}

/** Resolves to false when the dialog was cancelled. */
export async function presentSaveDialog(file: OutgoingFile): Promise<boolean> {
  const selection = await getSelection(
    saveDocuments({
      sourceUris: [toFileUri(file.path)],
      fileName: file.path.split('/').at(-1),
      mimeType: file.mimeType,
      // iOS otherwise moves the source out of the sandbox.
      copy: true,
    }),
    'device.errors.saveFailed',
  );
  if (selection?.error) {
    throw new UserError('device.errors.saveFailed');
  }
  return selection !== null;
}
