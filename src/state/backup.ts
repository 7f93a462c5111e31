import { useTranslation } from 'react-i18next';
import { deleteAllData } from '../services/backup/deleteAllData';
import { commitRestore } from '../services/backup/restore/commitRestore';
import type { StagedRestore } from '../services/backup/restore/stagingArea';
import { saveBackup } from '../services/backup/saveBackup';
import type { ProgressListener } from '../services/concurrency/progress';
import { listViolatedRecordInvariants } from '../services/storage/invariants';
import { getBooksContents } from '../services/storage/repositories/booksContents';
import { useBooksLifecycle } from './booksLifecycle';
import { useServices } from './services';
import { useBooksQuery } from './useBooksQuery';

export function useBooksContents() {
  return useBooksQuery(['booksContents'], ({ db }) => getBooksContents(db));
}

/** The check starts as the screen opens, so that the backup seldom waits for it. */
export function useBackup() {
  const services = useServices();
  const {
    data: violatedNames,
    isStale,
    refetch,
  } = useBooksQuery(['violatedInvariants'], ({ db }) =>
    listViolatedRecordInvariants(db),
  );

  async function listViolations() {
    if (violatedNames && !isStale) {
      return violatedNames;
    }
    const { data = [] } = await refetch({
      cancelRefetch: false,
      throwOnError: true,
    });
    return data;
  }

  return {
    violatedInvariants: violatedNames ?? [],
    saveBackup: (onProgress: ProgressListener) =>
      saveBackup(services, onProgress, listViolations),
  };
}

/** Not a mutation: the open screens show records that are gone, so refetching is not enough. */
function useReplacement(name: 'restore' | 'delete') {
  const { t } = useTranslation();
  const { reloadBooks, handleDatabaseError } = useBooksLifecycle();
  return async (replacement: Promise<{ isFinished: boolean }>) => {
    try {
      const { isFinished } = await replacement;
      reloadBooks(
        isFinished
          ? { message: t(`backup.${name}.done`), tone: 'positive' }
          : { message: t(`backup.${name}.unfinished`), tone: 'warning' },
      );
    } catch (error) {
      handleDatabaseError(error);
      throw error;
    }
  };
}

export function useCommitRestore() {
  const services = useServices();
  const reloadAfter = useReplacement('restore');
  return (staged: StagedRestore, onProgress: ProgressListener) =>
    reloadAfter(commitRestore(services, staged, onProgress));
}

export function useDeleteAllData() {
  const services = useServices();
  const reloadAfter = useReplacement('delete');
  return () => reloadAfter(deleteAllData(services));
}
