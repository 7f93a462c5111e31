import noop from 'lodash/noop';
import type { DecimalText } from '../../domain/money/decimal';
import { type ProgressListener, scaleProgress } from '../concurrency/progress';
import type { PickedFile } from '../device/pickers';
import type { Services } from '../services';
import { getBusiness } from '../storage/repositories/businesses';
import { type LayoutSettings, loadLayoutSettings } from './layoutSettings';
import { openStatementFile } from './openStatementFile';
import { planImport } from './planning/planImport';
import { listRequiredRates, type RequiredRate } from './planning/rates';
import type { ImportPlan } from './planning/types';
import { readStatement } from './reading/readStatement';
import type { Statement, StatementSource } from './reading/types';

type DraftServices = Pick<Services, 'db' | 'clock' | 'files'>;

export interface DraftAnswers {
  settings: LayoutSettings;
  rates: Record<string, DecimalText>;
}

interface DraftInput extends DraftAnswers {
  businessId: string;
  fileName: string;
  source: StatementSource;
}

/** A file on its way to being imported. */
export interface ImportDraft extends DraftInput {
  baseCurrency: string;
  statement: Statement;
  requiredRates: RequiredRate[];
  /** Null while a column, an answer or a rate is missing. */
  plan: ImportPlan | null;
}

/** Reads the file with the answers so far, and plans the import once nothing is left to ask. */
export async function buildDraft(
  services: DraftServices,
  input: DraftInput,
  onProgress?: ProgressListener,
): Promise<ImportDraft> {
  const { businessId, source, settings, rates } = input;
  const { baseCurrency } = await getBusiness(services.db, businessId);
  const statement = await readStatement(
    source,
    settings,
    scaleProgress(onProgress, 0, 0.5),
  );
  const requiredRates = listRequiredRates(
    statement.rows,
    settings,
    baseCurrency,
  );
  const isSettled =
    statement.missingRoles.length === 0 &&
    statement.questions.length === 0 &&
    requiredRates.every(({ currency }) => currency in rates);
  const plan = isSettled
    ? await planImport(
        services,
        { ...input, statement },
        scaleProgress(onProgress, 0.5, 1),
      )
    : null;
  return { ...input, baseCurrency, statement, requiredRates, plan };
}

/** Also deletes the picker's copy of the file. */
export async function openDraft(
  services: DraftServices,
  file: PickedFile,
  businessId: string,
  onProgress?: ProgressListener,
): Promise<ImportDraft> {
  const source = await openStatementFile(
    services.files,
    file,
    scaleProgress(onProgress, 0, 0.3),
  ).finally(() => services.files.remove(file.path).catch(noop));
  const settings = await loadLayoutSettings(services.db, source.layoutKey);
  const input = {
    businessId,
    fileName: file.name,
    source,
    settings,
    rates: {},
  };
  return buildDraft(services, input, scaleProgress(onProgress, 0.3, 1));
}
