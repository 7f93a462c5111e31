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

export function getAverageCost(stock, restock): string {
  return stock.quantity <= 0
    ? restock.unitCost
    : divideCost(getValue([stock, restock]), stock.quantity + restock.quantity);
}

/** Averages the movements again in recorded order. Sold lines keep their cost. */
export function recalculateAverageCost(model: Model, item) {
  const movements = listMovements(model, item);
  for (const [index, movement] of movements.entries()) {
    if (movement.kind === 'statedCost') {
      item.unitCost = movement.unitCost;
    } else if (movement.kind === 'restock') {
      const quantity = countUnits(movements.slice(0, index));
      item.unitCost = getAverageCost({ ...item, quantity }, movement);
    } else if (movement.kind === 'adjustment') {
      movement.unitCost = item.unitCost;
    }
  }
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
