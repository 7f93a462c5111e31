import { type Category, isAssignableCategory } from '../../../domain/category';
import {
  isOutsideProfit,
  type TransactionType,
} from '../../../domain/transactions/transaction';
import { visitInSlices } from '../../concurrency/timeSlicing';
import { listCategories } from '../../storage/repositories/categories';
import type { SumleafFields } from '../reading/types';
import { loadCategoryHistory } from './categoryHistory';
import {
  classifyAsTransfer,
  getRowType,
  isTransferCategory,
} from './classification';
import { createFileCategories } from './fileCategories';
import { createRefundDetector } from './refunds';
import type { TransferRows } from './transfers';
import type { Classification, PlannedRow, PlanningContext } from './types';

/** Proposes each row's category and refund flag. Returns the categories that the file adds. */
export async function classifyRows(
  context: PlanningContext,
  transferRows: TransferRows,
): Promise<Category[]> {
  const { businessId, accountKind } = context.file;
  const categories = await listCategories(context.db, [businessId]);
  const categoriesById = new Map<unknown, Category>(
    categories.map(category => [category.id, category]),
  );
  const salesCategory = categories.find(
    ({ systemKey }) => systemKey === 'sales',
  );
  const history = await loadCategoryHistory(context);
  const { findFileCategory, newCategories } = createFileCategories(
    context,
    categories,
  );
  const isRefundRow = await createRefundDetector(
    context,
    transferRows,
    history,
  );

  function keepAssignable(
    category: Category | undefined,
    type: TransactionType,
  ) {
    return category && isAssignableCategory(category, { businessId, type })
      ? category
      : null;
  }

  /** A category of that name on the other side of profit would change the figures. */
  function classifyExportedRow(
    row: PlannedRow,
    fields: SumleafFields,
  ): Classification {
    const { isRefund } = fields;
    const type = getRowType({ amount: row.amount, isRefund });
    const category = keepAssignable(findFileCategory(row, type), type);
    const hasSameTreatment =
      category &&
      isOutsideProfit(category.treatment) === fields.isOutsideProfit;
    return { category: hasSameTreatment ? category : null, isRefund };
  }

  function findOwnerChoice(row: PlannedRow): Classification | null {
    const earlier = history.findImportedRow(row, row.amount > 0);
    if (!earlier?.categorizedAt || earlier.hint !== row.source.hint) {
      return null;
    }
    const category = keepAssignable(
      categoriesById.get(earlier.categoryId),
      earlier.type,
    );
    return category && { category, isRefund: earlier.isRefund };
  }

  /** A refund takes the category of the purchases or sales that it reverses. */
  function proposeCategory(
    row: PlannedRow,
    type: TransactionType,
  ): Category | null {
    const findCategory = (id: string | null | undefined) => {
      const category = keepAssignable(categoriesById.get(id), type);
      return isTransferCategory(category) ? null : category;
    };
    const earlier = history.findImportedRow(row, type === 'income');
    const earlierCategory = findCategory(earlier?.categoryId);
    const isSale = accountKind === 'processor' || row.source.hint === 'payout';
    return (
      (earlier?.categorizedAt ? earlierCategory : null) ??
      keepAssignable(findFileCategory(row, type), type) ??
      findCategory(history.findTypedCategoryId(row, type)) ??
      earlierCategory ??
      (isSale ? keepAssignable(salesCategory, type) : null)
    );
  }

  function classifyRow(row: PlannedRow): Classification {
    const { sumleaf } = row.source;
    if (sumleaf) {
      return classifyExportedRow(row, sumleaf);
    }
    if (transferRows.has(row)) {
      // A choice made before the other account was imported would now count the money twice.
      const ownerChoice =
        transferRows.get(row) === 'wording' ? findOwnerChoice(row) : null;
      return ownerChoice ?? classifyAsTransfer(row, categories);
    }
    const isRefund = isRefundRow(row);
    const type = getRowType({ amount: row.amount, isRefund });
    return (
      findOwnerChoice(row) ?? { category: proposeCategory(row, type), isRefund }
    );
  }

  await visitInSlices(context.rows, row =>
    Object.assign(row, classifyRow(row)),
  );
  return newCategories;
}
