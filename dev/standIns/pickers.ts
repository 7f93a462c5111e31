import { UserError } from '../../src/domain/errors';
import { getFileExtension, toSafeFileName } from '../../src/domain/fileName';
import { assertFileSize } from '../../src/domain/fileSize';
import type { FilePath } from '../../src/services/device/files';
import type { PickedFile, Pickers } from '../../src/services/device/pickers';
import { writeBlob } from './files/fileStore';

const JPEG_QUALITY = 0.8;

function chooseFile(accept = '') {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, accept });
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

/** As on a phone, a PNG stays a PNG and every other format becomes a JPEG. */
async function scaleImage(file: File, maxDimension: number): Promise<File> {
  const image = await createImageBitmap(file).catch(() => {
    throw new UserError('device.errors.photoUnreadable');
  });
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  const type = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
  if (scale === 1 && type === file.type) {
    return file;
  }
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  const name = type === file.type ? file.name : `${file.name}.jpg`;
  return new File([blob], name, { type });
}

async function copyToCache(
  file: File,
  maxSizeBytes?: number,
): Promise<PickedFile> {
  assertFileSize(file.size, maxSizeBytes);
  const cacheName = toSafeFileName(
    crypto.randomUUID(),
    getFileExtension(file.name),
  );
  const path: FilePath = `cache/picked/${cacheName}`;
  await writeBlob(path, file);
  return {
    path,
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

export const pickers: Pickers = {
  async pickDocument({ maxSizeBytes }) {
    const file = await chooseFile();
    return file && copyToCache(file, maxSizeBytes);
  },
  async pickPhoto({ maxDimension, maxSizeBytes }) {
    const file = await chooseFile('image/*');
    return (
      file && copyToCache(await scaleImage(file, maxDimension), maxSizeBytes)
    );
  },
};
