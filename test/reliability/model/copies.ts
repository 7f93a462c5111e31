import { omit } from 'lodash';
import { findById, type Model } from './books';
import { COUNTERS } from './summary';

/** The part of the model that a backup or a snapshot holds. */
export function copyBooks(model: Model) {
  return structuredClone(
    omit(model, 'today', 'idCount', 'backups', 'snapshots'),
  );
}

/** Counters never go down, so that a restore reuses no document number. */
export function replaceBooks(model: Model, books) {
  const previousBusinesses = model.businesses;
  Object.assign(model, structuredClone(books));
  for (const business of model.businesses) {
    const previous = findById(previousBusinesses, business.id) ?? business;
    for (const counter of COUNTERS) {
      business[counter] = Math.max(business[counter], previous[counter]);
    }
  }
}

/** A snapshot whose name is new holds the current books. */
export function updateSnapshots(model: Model, snapshots: { name: string }[]) {
  const added = snapshots
    .filter(({ name }) => !findById(model.snapshots, name))
    .map(({ name }) => ({ id: name, books: copyBooks(model) }));
  const retained = model.snapshots.filter(({ id }) =>
    snapshots.some(({ name }) => name === id),
  );
  model.snapshots = [...retained, ...added];
}
