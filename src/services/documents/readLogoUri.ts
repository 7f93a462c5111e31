import type { Services } from '../services';
import { findLogo } from '../storage/repositories/storedFiles';

/** A data URI, because iOS does not print `file://` images. */
export async function readLogoUri(
  { db, files }: Pick<Services, 'db' | 'files'>,
  logoFileId: string | null,
): Promise<string | null> {
  const logo = await findLogo(db, logoFileId);
  // A sent invoice cannot change its logo, so a lost file must not block printing.
  if (logo === null || (await files.getSize(logo.path)) === null) {
    return null;
  }
  return `data:${logo.mimeType};base64,${await files.readBase64(logo.path)}`;
}
