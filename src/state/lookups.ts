import { useState } from 'react';
import { isAssignableCategory } from '../domain/category';
import type { ItemKind } from '../domain/stock/item';
import type { TransactionType } from '../domain/transactions/transaction';
import { listCategories } from '../services/storage/repositories/categories';
import {
  getContact,
  listContactNames,
  listContacts,
} from '../services/storage/repositories/contacts';
import {
  countLinks,
  type LinkColumn,
  type LinkTarget,
} from '../services/storage/repositories/links';
import { listProjects } from '../services/storage/repositories/projects';
import {
  hasItems,
  listItemChoices,
  listItems,
  listItemsById,
} from '../services/storage/repositories/stock/items';
import { useBooksQuery, useChoicesQuery } from './useBooksQuery';

// The records that forms in every area choose from.

export function useCategories(businessIds: string[]) {
  return useBooksQuery(['categories', businessIds], ({ db }) =>
    listCategories(db, businessIds),
  );
}

export function useAssignableCategories(
  businessId: string,
  type: TransactionType,
) {
  const { data: categories = [] } = useCategories([businessId]);
  return categories.filter(category =>
    isAssignableCategory(category, { businessId, type }),
  );
}

export function useContacts(businessIds: string[]) {
  return useBooksQuery(['contacts', businessIds], ({ db }) =>
    listContacts(db, businessIds),
  );
}

/** Reads only the selected contact until `loadContacts` is called. */
export function useContactChoices(
  businessIds: string[],
  selectedId: string | null | undefined,
) {
  const [isListEnabled, setIsListEnabled] = useState(false);
  const { data: contacts, isLoading } = useChoicesQuery(
    ['contactNames', businessIds],
    ({ db }) => listContactNames(db, businessIds),
    isListEnabled,
  );
  const { data: selectedContacts = [] } = useBooksQuery(
    ['selectedContacts', selectedId],
    async ({ db }) => (selectedId ? [await getContact(db, selectedId)] : []),
    Boolean(selectedId) && !isListEnabled,
  );
  return {
    // A disabled list query can hold another screen's stale data.
    contacts: isListEnabled && contacts ? contacts : selectedContacts,
    isLoading,
    loadContacts: () => setIsListEnabled(true),
  };
}

export function useProjects(businessIds: string[]) {
  return useBooksQuery(['projects', businessIds], ({ db }) =>
    listProjects(db, businessIds),
  );
}

export function useItems(businessIds: string[]) {
  return useBooksQuery(['items', businessIds], ({ db }) =>
    listItems(db, businessIds),
  );
}

export function useItemChoices(businessId: string, isEnabled: boolean) {
  return useChoicesQuery(
    ['itemChoices', businessId],
    ({ db }) => listItemChoices(db, businessId),
    isEnabled,
  );
}

export function useItemsById(ids: string[]) {
  return useBooksQuery(['itemsById', ids], ({ db }) => listItemsById(db, ids));
}

export function useHasItems(businessId: string, kinds?: ItemKind[]): boolean {
  const query = useBooksQuery(['hasItems', businessId, kinds], ({ db }) =>
    hasItems(db, businessId, kinds),
  );
  return query.data ?? false;
}

export function useLinkCount(column: LinkColumn, target: LinkTarget) {
  return useBooksQuery(['linkCount', column, target.id], ({ db }) =>
    countLinks(db, column, target),
  );
}
