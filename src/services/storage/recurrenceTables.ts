export interface RecurrenceTables {
  recurrences: {
    id: string;
    businessId: string;
    categoryId: string | null;
    contactId: string | null;
    projectId: string | null;
  };
}
