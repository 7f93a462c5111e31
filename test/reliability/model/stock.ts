import { filter, find, groupBy, remove, sumBy } from 'lodash';
import { findById, getBaseCurrency, type Model } from './books';
import { Exact, sumExact, toMinor } from './money';

function getValue(movements) {
  return sumExact(
    movements.map(({ quantity, unitCost }) => Exact(unitCost).times(quantity)),
  );
}

function countUnits(movements): number {
  return sumBy(filter(movements, 'isCounted'), 'quantity');
}

export function listMovements(model: Model, item) {
  return filter(model.movements, { itemId: item.id });
}

export function getQuantity(model: Model, item): number {
  return countUnits(listMovements(model, item));
}

export function addMovement(model: Model, item, fields) {
  const movement = {
    businessId: item.businessId,
    itemId: item.id,
    date: model.today,
    unitCost: item.unitCost,
    isCounted: item.kind === 'physical',
    quantity: 0,
    ...fields,
  };
  model.movements.push(movement);
  return movement;
}

export function divideCost(totalCost, quantity: number): string {
  return totalCost.div(quantity).round(6).toFixed();
}

/** The value that is left, divided by the units that are left. */
function getAverageCost(stock, lot): string {
  const quantity = stock.quantity + lot.quantity;
  if (lot.quantity > 0 && stock.quantity <= 0) {
    return lot.unitCost;
  }
  if (quantity <= 0) {
    return stock.unitCost;
  }
  const value = getValue([stock, lot]);
  return value.gt(0) ? divideCost(value, quantity) : '0';
}

/** Averages the movements in recorded order. Only a changed restock reprices the adjustments. */
export function recalculateAverageCost(
  model: Model,
  item,
  { isRestockChanged = false } = {},
) {
  let quantity = 0;
  for (const movement of listMovements(model, item)) {
    if (movement.kind === 'adjustment' && isRestockChanged) {
      movement.unitCost = item.unitCost;
    }
    if (movement.kind === 'statedCost') {
      item.unitCost = movement.unitCost;
    } else if (movement.isCounted) {
      item.unitCost = getAverageCost({ ...item, quantity }, movement);
      quantity += movement.quantity;
    }
  }
}

export function recalculateAverageCosts(model: Model) {
  model.items.forEach(item => recalculateAverageCost(model, item));
}

/** Consecutive corrections on one day and at one cost are a single movement. */
export function adjustQuantity(model: Model, item, change: number) {
  const last = listMovements(model, item).at(-1);
  const isMerged =
    last.kind === 'adjustment' &&
    last.date === model.today &&
    last.unitCost === item.unitCost;
  const movement = isMerged
    ? last
    : addMovement(model, item, { kind: 'adjustment' });
  movement.quantity += change;
  remove(model.movements, { kind: 'adjustment', quantity: 0 });
}

/** `direction` is -1 for a sale and 1 for a return. A line keeps its first unit cost. */
export function setSoldLines(model: Model, ownerId, lines, direction = -1) {
  const linesByItem = groupBy(filter(lines, 'itemId'), 'itemId');
  remove(
    model.movements,
    movement => movement.ownerId === ownerId && !linesByItem[movement.itemId],
  );
  for (const [itemId, itemLines] of Object.entries(linesByItem)) {
    const movement =
      find(model.movements, { ownerId, itemId }) ??
      addMovement(model, findById(model.items, itemId), {
        kind: 'sale',
        ownerId,
      });
    movement.quantity =
      direction * sumBy(itemLines, line => Number(line.quantity));
  }
  recalculateAverageCosts(model);
}

/** Negative for returned goods. */
export function getSoldCost(model: Model, owner): number {
  const movements = filter(model.movements, {
    ownerId: owner.id,
    kind: 'sale',
  });
  return toMinor(getValue(movements).neg(), getBaseCurrency(model, owner));
}

/** One loss for each day with a net decrease, once the item has been restocked. */
export function listStockLosses(model: Model, item) {
  const movements = listMovements(model, item);
  const restockIndex = movements.findIndex(({ kind }) => kind === 'restock');
  if (restockIndex === -1) {
    return [];
  }
  const byDate = groupBy(
    filter(movements.slice(restockIndex), { kind: 'adjustment' }),
    'date',
  );
  return Object.entries(byDate)
    .map(([date, adjustments]) => ({
      businessId: item.businessId,
      itemId: item.id,
      date,
      adjustments,
      amount: toMinor(
        getValue(adjustments).neg(),
        getBaseCurrency(model, item),
      ),
    }))
    .filter(loss => sumBy(loss.adjustments, 'quantity') < 0 && loss.amount > 0);
}
