import { viewDocument } from '@react-native-documents/viewer';
import { UserError } from '../../../domain/errors';
import type { OutgoingFile } from '../sharer';
import { toFileUri } from './sandbox';
import { presentShareSheet } from './shareSheet';

export async function presentViewer(file: OutgoingFile): Promise<void> {
  try {
    await viewDocument({ uri: toFileUri(file.path), mimeType: file.mimeType });
  } catch {
    // Both platforms reject when no viewer handles the file's type.
    if ((await presentShareSheet({ files: [file] })) === 'noTarget') {
      throw new UserError('device.errors.noViewer');
    }
  }
}
