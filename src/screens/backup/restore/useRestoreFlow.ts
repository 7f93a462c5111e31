import { useCallback, useEffect, useRef, useState } from 'react';
import { describeError } from '../../../i18n/describeError';
import { pickBackup } from '../../../services/backup/restore/pickBackup';
import { stageSnapshot } from '../../../services/backup/restore/stageSnapshot';
import {
  discardStagingArea,
  type StagedRestore,
} from '../../../services/backup/restore/stagingArea';
import type { ProgressListener } from '../../../services/concurrency/progress';
import type { DeviceServices } from '../../../services/device/deviceServices';
import type { Snapshot } from '../../../services/storage/databases/snapshots';
import { useProgressTask } from '../../../state/useProgressTask';

/** What the restore replaces. */
type RestoreTarget = 'books' | 'empty' | 'unreadable';

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

/** Selects, stages and commits a restore. It needs no open books, so the recovery screen uses it too. */
export function useRestoreFlow(
  device: DeviceServices,
  target: RestoreTarget,
  commitRestore: (
    staged: StagedRestore,
    onProgress: ProgressListener,
  ) => Promise<void>,
) {
  const { progress, runTask, cancelTask } = useProgressTask();
  const [staged, setStaged] = useState<StagedRestore | null>(null);
  // Not a progress task, because leaving the screen must not cancel a commit.
  const [commitProgress, setCommitProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Cleared when a commit starts, so that no second tap or unmount can discard its input.
  const uncommittedRef = useRef<StagedRestore | null>(null);

  async function stageBooks(
    task: (onProgress: ProgressListener) => Promise<StagedRestore | null>,
  ) {
    setErrorMessage(null);
    try {
      uncommittedRef.current = await runTask(task);
      setStaged(uncommittedRef.current);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  const discardStaged = useCallback(() => {
    if (uncommittedRef.current) {
      void discardStagingArea(device, uncommittedRef.current.area);
      uncommittedRef.current = null;
      setStaged(null);
    }
  }, [device]);
  useEffect(() => discardStaged, [discardStaged]);

  async function commitStaged() {
    const uncommitted = uncommittedRef.current;
    if (!uncommitted) {
      return;
    }
    uncommittedRef.current = null;
    setCommitProgress(0);
    try {
      await commitRestore(uncommitted, setCommitProgress);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
    setStaged(null);
    setCommitProgress(null);
  }

  return {
    device,
    target,
    progress,
    staged,
    commitProgress,
    errorMessage,
    chooseFile: () => stageBooks(onProgress => pickBackup(device, onProgress)),
    chooseSnapshot: (snapshot: Snapshot) =>
      stageBooks(onProgress => stageSnapshot(device, snapshot, onProgress)),
    cancelTask,
    discardStaged,
    commitStaged,
  };
}
