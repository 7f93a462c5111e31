// Path-based access to the origin private file system (OPFS).

function splitPath(path: string): string[] {
  return path.split('/').filter(segment => segment !== '');
}

export function getBaseName(path: string): string {
  return splitPath(path).at(-1) ?? '';
}

export async function getDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
) {
  let directory = await navigator.storage.getDirectory();
  for (const segment of splitPath(path)) {
    directory = await directory.getDirectoryHandle(segment, options);
  }
  return directory;
}

export function getParentDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
) {
  return getDirectory(splitPath(path).slice(0, -1).join('/'), options);
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
) {
  const directory = await getParentDirectory(path, options);
  return directory.getFileHandle(getBaseName(path), options);
}

export async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

/** A rejection handler that turns a missing file or directory into null. */
export function ignoreNotFound(error: Error): null {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
  return null;
}
