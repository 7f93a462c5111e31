// The model restates docs/figures.md on plain objects. It imports nothing from src/.

export function createModel(today: string) {
  return {
    today,
    idCount: 0,
    lastRates: {},
    businesses: [],
    contacts: [],
    categories: [],
    projects: [],
    milestones: [],
    items: [],
    movements: [],
    transactions: [],
    restocks: [],
    documents: [],
    recurrences: [],
    imports: [],
    backups: [],
    snapshots: [],
  };
}

export type Model = ReturnType<typeof createModel>;

export function findById(records, id) {
  return records.find(record => record.id === id);
}

export function upsertRecord(records, fields) {
  if (!findById(records, fields.id)) {
    records.push({ id: fields.id });
  }
  return Object.assign(findById(records, fields.id), fields);
}

export function getBaseCurrency(model: Model, { businessId }): string {
  return findById(model.businesses, businessId).baseCurrency;
}

export function findSystemCategory(model: Model, { businessId }, systemKey) {
  return model.categories.find(
    category =>
      category.businessId === businessId && category.systemKey === systemKey,
  );
}

/** A link is valid when it is empty or names a record of the same business. */
export function isValidLink(records, id, { businessId }): boolean {
  return !id || findById(records, id)?.businessId === businessId;
}

export function hasValidLinks(model: Model, input): boolean {
  const lines = input.lines ?? input.soldItems ?? [];
  return (
    isValidLink(model.contacts, input.contactId, input) &&
    isValidLink(model.projects, input.projectId, input) &&
    isValidLink(model.categories, input.categoryId, input) &&
    lines.every(line => isValidLink(model.items, line.itemId, input))
  );
}
