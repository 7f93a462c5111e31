import { stat } from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import { getFileExtension, toSafeFileName } from '../../../domain/fileName';
import { assertFileSize } from '../../../domain/fileSize';
import type { FilePath } from '../files';
import type { DocumentOptions, PickedFile } from '../pickers';
import { moveToDestination, removeIfExists } from './sandbox';

interface TemporaryFile extends DocumentOptions {
  /** Absolute path of the copy that the picker library made. */
  temporaryPath: string;
  name: string;
  mimeType: string;
}

/** Moves a picker's temporary file under `cache/`, or deletes it on failure. */
export async function storePickedFile({
  temporaryPath,
  name,
  mimeType,
  maxSizeBytes,
}: TemporaryFile): Promise<PickedFile> {
  try {
    const { size: sizeBytes } = await stat(temporaryPath);
    assertFileSize(sizeBytes, maxSizeBytes);
    const fileName = toSafeFileName(createUuid(), getFileExtension(name));
    const path: FilePath = `cache/picked/${fileName}`;
    await moveToDestination(temporaryPath, path);
    return { path, name, mimeType, sizeBytes };
  } finally {
    await removeIfExists(temporaryPath);
  }
}
