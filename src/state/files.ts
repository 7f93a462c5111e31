import { useQuery } from '@tanstack/react-query';
import { UserError } from '../domain/errors';
import type { FileInput, FilePath } from '../domain/storedFile';
import { useServices } from './services';

export function useImageUri(path: FilePath): string | undefined {
  const { files } = useServices();
  return useQuery({
    queryKey: ['imageUri', path],
    queryFn: () => files.getImageUri(path),
    staleTime: 'static',
  }).data;
}

export function useOpenFile() {
  const { files, sharer } = useServices();
  return async (file: FileInput) => {
    if ((await files.getSize(file.path)) === null) {
      throw new UserError('common.errors.fileMissing');
    }
    await sharer.openFile(file);
  };
}
