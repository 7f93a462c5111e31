import { toIsoDate } from '../../../domain/dates/isoDate';
import {
  type ProgressListener,
  scaleProgress,
} from '../../concurrency/progress';
import type { Services } from '../../services';
import { getBusiness } from '../../storage/repositories/businesses';
import { listStatementImports } from '../../storage/repositories/imports/statementImports';
import { classifyRows } from './classifyRows';
import { markDuplicates } from './duplicates';
import { linkRecords } from './linkRecords';
import { detectProcessor } from './payouts';
import { prepareRows } from './prepareRows';
import { matchReceivables } from './receivableMatches';
import { subtractEarlierRefunds } from './refundTotals';
import { matchTransactions } from './transactionMatches';
import { findTransferRows, listEarlierTransferIds } from './transfers';
import type { ImportedFile, ImportPlan, ImportRequest } from './types';

function describeFile({
  businessId,
  fileName,
  statement,
  settings,
}: ImportRequest): ImportedFile {
  const { format, layoutKey, accountKind, rows } = statement;
  return {
    businessId,
    fileName,
    format,
    accountKind,
    columnSignature: [layoutKey, ...(settings?.roles ?? [])].join(','),
    processor:
      accountKind === 'processor' ? detectProcessor(fileName, rows) : null,
  };
}

/** Decides what each row would do to the books. `importStatement` carries the plan out. */
export async function planImport(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  request: ImportRequest,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const today = toIsoDate(clock.now());
  const { baseCurrency } = await getBusiness(db, request.businessId);
  const earlierImports = await listStatementImports(db, [request.businessId]);
  const { rows, skippedRows } = await prepareRows(
    request,
    baseCurrency,
    today,
    scaleProgress(onProgress, 0, 0.4),
  );
  const range = {
    from: rows[0]?.date ?? today,
    to: rows.at(-1)?.date ?? today,
  };
  const file = describeFile(request);
  const context = { db, file, baseCurrency, range, rows, earlierImports };

  await markDuplicates(context);
  await subtractEarlierRefunds(context);
  onProgress?.(0.6);
  await linkRecords(context);
  const transferRows = await findTransferRows(context);
  const earlierTransferIds = await listEarlierTransferIds(context);
  onProgress?.(0.7);
  const newCategories = await classifyRows(context, transferRows);
  onProgress?.(0.85);
  // Recorded payments go first, so that one is not taken for the next invoice's.
  const transactions = await matchTransactions(context);
  const receivables = await matchReceivables(context);

  return {
    file,
    baseCurrency,
    range,
    layoutKey: request.statement.layoutKey,
    settings: request.settings ?? {},
    rows,
    skippedRows,
    candidates: [...receivables, ...transactions],
    newCategories,
    earlierTransferIds,
    isConvertingEarlierTransfers: true,
    earlierImportIds: earlierImports.map(({ id }) => id),
  };
}
