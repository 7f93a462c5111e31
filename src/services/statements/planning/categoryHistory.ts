import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { foldText } from '../../../domain/text';
import {
  isMoneyIn,
  type TransactionType,
} from '../../../domain/transactions/transaction';
import {
  listContactCategories,
  listNoteCategories,
  listPayeeHistory,
} from '../../storage/repositories/imports/payeeHistory';
import { queryInBatches } from './queryInBatches';
import type { PlannedRow, PlanningContext } from './types';

/** The notes that the owner may have typed for this payee. */
function listNoteKeys({ payeeKey, source }: PlannedRow): string[] {
  return payeeKey ? [payeeKey, foldText(source.payee || source.notes)] : [];
}

/** Loads how the books have categorized the payees of `context.rows` so far. */
export async function loadCategoryHistory({
  db,
  file: { businessId },
  rows,
}: PlanningContext) {
  const payeeRows = await queryInBatches(
    compact(uniq(rows.map(row => row.payeeKey))),
    payeeKeys => listPayeeHistory(db, businessId, payeeKeys),
  );
  const indexByPayee = (isIncoming: boolean) =>
    new Map(
      payeeRows
        .filter(row => isMoneyIn(row) === isIncoming)
        .map(row => [row.payeeKey, row]),
    );
  const incomingByPayee = indexByPayee(true);
  const outgoingByPayee = indexByPayee(false);

  const contactIds = compact(uniq(rows.map(row => row.contact?.id)));
  const noteKeys = uniq(
    rows.filter(row => !row.source.categoryName).flatMap(listNoteKeys),
  );
  const typedRows = [
    ...(await listContactCategories(db, businessId, contactIds)),
    ...(noteKeys.length > 0
      ? await listNoteCategories(db, businessId, noteKeys)
      : []),
  ];
  const typedByKey = new Map(
    typedRows.map(({ type, key, categoryId }) => [
      `${type}|${key}`,
      categoryId,
    ]),
  );

  return {
    /** An imported row of the same payee, in the given direction. */
    findImportedRow: (row: PlannedRow, isIncoming: boolean) =>
      (isIncoming ? incomingByPayee : outgoingByPayee).get(row.payeeKey),
    /** The category of a transaction with the row's contact, or with its payee as notes. */
    findTypedCategoryId: (row: PlannedRow, type: TransactionType) =>
      [row.contact?.id, ...listNoteKeys(row)]
        .map(key => typedByKey.get(`${type}|${key}`))
        .find(Boolean),
  };
}

export type CategoryHistory = Awaited<ReturnType<typeof loadCategoryHistory>>;
