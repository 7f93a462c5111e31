import { assertFileSize, MAX_ATTACHMENT_BYTES } from '../../domain/fileSize';
import { createId } from '../../domain/ids';
import { createStoredFilePath, type FileInput } from '../../domain/storedFile';
import {
  insertStoredFile,
  removeAttachmentsExcept,
} from '../storage/repositories/storedFiles';
import type { CommandContext } from './defineCommand';

/**
 * Returns the id of `file`, storing it first if it is new. The copy precedes
 * the commit and no command deletes content, so a row never lacks its file.
 */
export async function storeFile(
  { db, files }: CommandContext,
  file: FileInput,
  transactionId: string | null,
): Promise<string> {
  if (file.id) {
    return file.id;
  }
  assertFileSize(file.sizeBytes, MAX_ATTACHMENT_BYTES);
  const id = createId();
  const path = createStoredFilePath(file.name);
  await files.copy(file.path, path);
  await insertStoredFile(db, { ...file, id, path, transactionId });
  return id;
}

export async function replaceAttachments(
  context: CommandContext,
  transactionId: string,
  attachments: FileInput[],
) {
  const keptIds: string[] = [];
  for (const attachment of attachments) {
    keptIds.push(await storeFile(context, attachment, transactionId));
  }
  await removeAttachmentsExcept(context.db, transactionId, keptIds);
}
