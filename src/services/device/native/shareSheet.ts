import Share, { type ShareOptions } from 'react-native-share';
import { UserError } from '../../../domain/errors';
import type { FilePath } from '../files';
import type { OutgoingFile, ShareOutcome, ShareRequest } from '../sharer';
import { fileStore } from './fileStore';
import { toFileUri } from './sandbox';

/** The library's Android file provider serves only the cache directory. */
async function prepareSharedUri({ path }: OutgoingFile): Promise<string> {
  if (path.startsWith('cache/')) {
    return toFileUri(path);
  }
  // The copy stays, because the receiving app reads it after the share settles.
  const copy: FilePath = `cache/shared/${path}`;
  await fileStore.remove(copy);
  await fileStore.copy(path, copy);
  return toFileUri(copy);
}

async function buildShareOptions(request: ShareRequest): Promise<ShareOptions> {
  const urls = await Promise.all(request.files.map(prepareSharedUri));
  return {
    // Android sends `urls` as ACTION_SEND_MULTIPLE, which fewer apps accept.
    ...(urls.length > 1 ? { urls } : { url: urls[0] }),
    type: request.files[0]?.mimeType,
    subject: request.subject,
    message: request.message,
    email: request.recipientEmail,
    failOnCancel: false,
  };
}

export async function presentShareSheet(
  request: ShareRequest,
): Promise<ShareOutcome> {
  try {
    const result = await Share.open(await buildShareOptions(request));
    return result.success ? 'completed' : 'dismissed';
  } catch (error) {
    // Android reports ActivityNotFoundException with this message and no code.
    if (error instanceof Error && error.message === 'not_available') {
      return 'noTarget';
    }
    throw new UserError('device.errors.shareFailed');
  }
}
