import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import type { Category } from '../../../domain/category';
import type { StatementImport } from '../../../domain/statementImport';
import type { PlannedRow } from '../../statements/planning/types';
import {
  insertCategories,
  listCategories,
  removeCategory,
} from '../../storage/repositories/categories';
import {
  listContacts,
  removeContact,
  upsertContact,
} from '../../storage/repositories/contacts';
import {
  insertImportedRecord,
  listImportedRecords,
} from '../../storage/repositories/imports/statementImports';
import {
  countLinks,
  type LinkColumn,
  type LinkTarget,
} from '../../storage/repositories/links';
import {
  listProjects,
  removeProject,
  upsertProject,
} from '../../storage/repositories/projects';
import type { Database } from '../../storage/schema';

/** A kind of record that a file can name. */
interface RecordKind {
  column: LinkColumn;
  getRecord(row: PlannedRow): LinkTarget | null;
  listRecords(db: Database, businessIds: string[]): Promise<LinkTarget[]>;
  insertRecord(db: Database, record: LinkTarget): Promise<void>;
  removeRecord(db: Database, id: string): Promise<void>;
}

const RECORD_KINDS: RecordKind[] = [
  {
    column: 'projectId',
    getRecord: row => row.project,
    listRecords: listProjects,
    insertRecord: upsertProject,
    removeRecord: removeProject,
  },
  {
    column: 'contactId',
    getRecord: row => row.contact,
    listRecords: listContacts,
    insertRecord: upsertContact,
    removeRecord: removeContact,
  },
  {
    column: 'categoryId',
    getRecord: row => row.category,
    listRecords: listCategories,
    insertRecord: (db, category: Category) => insertCategories(db, [category]),
    removeRecord: removeCategory,
  },
];

/** Stores the categories, contacts and projects that `rows` use and the books lack. */
export async function createNamedRecords(
  db: Database,
  { id: importId, businessId }: StatementImport,
  rows: PlannedRow[],
) {
  for (const kind of RECORD_KINDS) {
    const existingIds = new Set(
      (await kind.listRecords(db, [businessId])).map(({ id }) => id),
    );
    const usedRecords = uniqBy(
      compact(rows.map(kind.getRecord)),
      ({ id }) => id,
    );
    for (const record of usedRecords.filter(({ id }) => !existingIds.has(id))) {
      await kind.insertRecord(db, record);
      await insertImportedRecord(db, {
        importId,
        recordId: record.id,
        snapshot: JSON.stringify(record),
      });
    }
  }
}

/** Removes what `createNamedRecords` stored, unless it was edited or is in use. */
export async function removeNamedRecords(
  db: Database,
  { id: importId, businessId }: StatementImport,
) {
  const importedRecords = await listImportedRecords(db, importId);
  const snapshots = new Map<string, unknown>(
    importedRecords.map(({ recordId, snapshot }) => [
      recordId,
      JSON.parse(snapshot),
    ]),
  );
  for (const kind of RECORD_KINDS) {
    for (const record of await kind.listRecords(db, [businessId])) {
      const isUnchanged = isEqual(record, snapshots.get(record.id));
      if (isUnchanged && (await countLinks(db, kind.column, record)) === 0) {
        await kind.removeRecord(db, record.id);
      }
    }
  }
}
