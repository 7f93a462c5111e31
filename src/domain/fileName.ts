// 50 characters of up to 4 bytes stay below the 255-byte limit of file systems.
const MAX_STEM_LENGTH = 50;

// Path separators, characters that Windows or a URI reserves, and controls.
// eslint-disable-next-line no-control-regex
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#\u0000-\u001f\u202a-\u202e]+/g;

/** Turns user text into one safe path segment: `FV/2026/1` gives `FV-2026-1`. */
export function toSafeFileName(stem: string, extension: string): string {
  const safeStem = Array.from(stem.replace(UNSAFE_CHARACTERS, '-'))
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[\s.-]+|[\s.-]+$/g, '');
  return `${safeStem || 'file'}${extension && `.${extension}`}`;
}

/** The lower-case extension of `fileName`, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /\.([a-z0-9]{1,10})$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}
