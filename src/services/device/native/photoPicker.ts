import dayjs from 'dayjs';
import {
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { type ErrorKey, UserError } from '../../../domain/errors';
import { getFileExtension, toSafeFileName } from '../../../domain/fileName';
import type { PhotoOptions, PickedFile } from '../pickers';
import { storePickedFile } from './pickedFile';
import { parseFileUri } from './sandbox';

function getErrorKey(
  errorCode: ErrorCode | undefined,
  source: PhotoOptions['source'],
): ErrorKey {
  switch (errorCode) {
    case 'camera_unavailable':
      return 'device.errors.cameraUnavailable';
    case 'permission':
      return source === 'camera'
        ? 'device.errors.cameraDenied'
        : 'device.errors.photosDenied';
    default:
      return 'device.errors.photoUnreadable';
  }
}

/** iOS reports the unregistered type `image/jpg`. */
function normalizeMimeType(mimeType = 'image/jpeg'): string {
  return mimeType === 'image/jpg' ? 'image/jpeg' : mimeType;
}

export async function presentPhotoPicker({
  source,
  maxDimension,
  maxSizeBytes,
}: PhotoOptions): Promise<PickedFile | null> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const response = await launchPicker({
    mediaType: 'photo',
    maxWidth: maxDimension,
    maxHeight: maxDimension,
    // A quality below 1 makes iOS convert HEIC to JPEG. PNG stays PNG.
    quality: 0.8,
  });
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new UserError(getErrorKey(response.errorCode, source));
  }
  // The library's own file names are random identifiers.
  const stem = `IMG_${dayjs().format('YYYYMMDD_HHmmss')}`;
  return storePickedFile({
    temporaryPath: parseFileUri(asset.uri),
    name: toSafeFileName(stem, getFileExtension(asset.uri)),
    mimeType: normalizeMimeType(asset.type),
    maxSizeBytes,
  });
}
