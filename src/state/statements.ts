import { useEffect, useEffectEvent, useState } from 'react';
import type { StatementImport } from '../domain/statementImport';
import { importStatement } from '../services/commands/statements/importStatement';
import { undoImport } from '../services/commands/statements/undoImport';
import type { ProgressListener } from '../services/concurrency/progress';
import type { PickedFile } from '../services/device/pickers';
import {
  buildDraft,
  type DraftAnswers,
  type ImportDraft,
  openDraft,
} from '../services/statements/importDraft';
import { MAX_STATEMENT_BYTES } from '../services/statements/reading/limits';
import { countEditedRows } from '../services/storage/repositories/imports/importUndo';
import { listStatementImports } from '../services/storage/repositories/imports/statementImports';
import { useServices } from './services';
import { useBooksQuery, useInitialQuery } from './useBooksQuery';
import { useCommand } from './useCommand';
import { useProgressTask } from './useProgressTask';

export function useStatementImports(businessIds: string[]) {
  return useBooksQuery(['statementImports', businessIds], async ({ db }) => {
    const imports = await listStatementImports(db, businessIds);
    return imports.filter(({ isUndone }) => !isUndone);
  });
}

export function useEditedRowCount(statementImport: StatementImport) {
  return useInitialQuery(['editedRowCount', statementImport.id], ({ db }) =>
    countEditedRows(db, statementImport),
  );
}

export function usePickStatement() {
  const { pickers } = useServices();
  return () => pickers.pickDocument({ maxSizeBytes: MAX_STATEMENT_BYTES });
}

/** Opens `file` once, and reads it again after each `changeAnswers`. */
export function useImportDraft(file: PickedFile, businessId: string) {
  const services = useServices();
  const { progress, runTask, cancelTask } = useProgressTask();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [openError, setOpenError] = useState<unknown>(null);

  async function loadDraft(
    task: (onProgress: ProgressListener) => Promise<ImportDraft>,
  ) {
    await runTask(async onProgress => setDraft(await task(onProgress)));
  }

  const openFile = useEffectEvent(() =>
    loadDraft(onProgress =>
      openDraft(services, file, businessId, onProgress),
    ).catch(setOpenError),
  );
  useEffect(() => void openFile(), []);

  async function changeAnswers(answers: Partial<DraftAnswers>) {
    if (draft) {
      await loadDraft(onProgress =>
        buildDraft(services, { ...draft, ...answers }, onProgress),
      );
    }
  }

  return { draft, openError, progress, cancelTask, changeAnswers };
}

export const useImportStatement = () => useCommand(importStatement);
export const useUndoImport = () => useCommand(undoImport);
