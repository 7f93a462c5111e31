import type { StockMovement } from '../../../domain/stock/item';
import {
  listDependentMovements,
  listOwnedMovements,
  removeMovements,
} from '../../storage/repositories/stock/stockMovements';
import type { CommandContext } from '../defineCommand';
import { recalculateUnitCosts } from './recalculateUnitCosts';

/** Reverses what `movements` did to quantities and unit costs. */
export async function reverseMovements(
  context: CommandContext,
  movements: StockMovement[],
) {
  await removeMovements(context.db, movements);
  await recalculateUnitCosts(context, movements);
}

export async function reverseDocumentMovements(
  context: CommandContext,
  id: string,
) {
  const owner = { column: 'invoiceId', id } as const;
  await reverseMovements(context, await listOwnedMovements(context.db, owner));
}

/** Precedes deleting the transactions, whose cascade would leave the unit costs as they are. */
export async function reverseTransactionMovements(
  context: CommandContext,
  ids: string[],
) {
  await reverseMovements(
    context,
    await listDependentMovements(context.db, ids),
  );
}
