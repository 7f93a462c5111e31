import { sql } from 'kysely';
import {
  type CostedMovement,
  replayUnitCosts,
} from '../../../../domain/stock/unitCost';
import { isDecimal } from '../../invariants/values';
import { updateUnitCosts } from '../../repositories/stock/items';
import type { Database } from '../../schema';

/**
 * Version 1 left the unit cost as it was when goods came back at another cost.
 * Only the cost of the remaining stock changes, so every past figure stands.
 */
export async function averageUnitCostsAgain(db: Database) {
  // An item with a malformed cost is skipped, so that its books still open.
  const { rows } = await sql<CostedMovement>`
    SELECT itemId, kind, stockChange, unitCost FROM stockMovements
    WHERE itemId IN (
      SELECT itemId FROM stockMovements GROUP BY itemId
      HAVING count(DISTINCT unitCost) > 1 AND min(${isDecimal(sql.ref('unitCost'))})
    )
    ORDER BY itemId, sequence`.execute(db);
  await updateUnitCosts(db, replayUnitCosts(rows));
}
