import memoize from 'lodash/memoize';
import { type Contact, contactInputSchema } from '../../../domain/contact';
import { createId } from '../../../domain/ids';
import { type Project, projectInputSchema } from '../../../domain/project';
import { foldText } from '../../../domain/text';
import { MAX_NAME_LENGTH } from '../../../domain/validation';
import { visitInSlices } from '../../concurrency/timeSlicing';
import { listContacts } from '../../storage/repositories/contacts';
import { listProjects } from '../../storage/repositories/projects';
import { listWordRuns, toPayeeKey } from './payeeWords';
import type { PlanningContext } from './types';

/** Returns a lookup by name that builds each missing record once. */
export function createNameLookup<Named extends { name: string }>(
  records: Named[],
) {
  const recordsByName = new Map(
    records.map(record => [foldText(record.name), record]),
  );
  return (statedName: string, buildRecord: (name: string) => Named): Named => {
    const name = statedName.slice(0, MAX_NAME_LENGTH).trim();
    const key = foldText(name);
    const record = recordsByName.get(key) ?? buildRecord(name);
    recordsByName.set(key, record);
    return record;
  };
}

/** Sumleaf's CSV names the owner's own contacts and projects, so missing ones are created. */
async function linkExportedRecords(
  { db, file: { businessId }, rows }: PlanningContext,
  contacts: Contact[],
) {
  const getContact = createNameLookup(contacts);
  const getProject = createNameLookup<Project>(
    await listProjects(db, [businessId]),
  );
  await visitInSlices(rows, row => {
    const { payee, sumleaf } = row.source;
    if (payee) {
      const kind = sumleaf?.type === 'income' ? 'client' : 'vendor';
      row.contact = getContact(payee, name => ({
        ...contactInputSchema.parse({ businessId, kind, name }),
        id: createId(),
      }));
    }
    if (sumleaf?.projectName) {
      row.project = getProject(sumleaf.projectName, name => ({
        ...projectInputSchema.parse({ businessId, name }),
        id: createId(),
        budget: null,
      }));
    }
  });
}

/** A statement's payees never become contacts. They link to the ones that exist. */
async function linkPayees({ rows }: PlanningContext, contacts: Contact[]) {
  const contactsByKey = new Map(
    contacts.map(contact => [toPayeeKey(contact.name), contact]),
  );
  contactsByKey.delete('');
  const findContact = memoize((payeeKey: string) =>
    listWordRuns(payeeKey)
      // A single word further on is often a town.
      .filter(words => words.length > 1 || payeeKey.startsWith(words.join(' ')))
      .map(words => contactsByKey.get(words.join(' ')))
      .find(Boolean),
  );
  await visitInSlices(rows, row => {
    row.contact = findContact(row.payeeKey) ?? null;
  });
}

export async function linkRecords(context: PlanningContext) {
  const contacts = await listContacts(context.db, [context.file.businessId]);
  if (context.file.format === 'sumleaf') {
    await linkExportedRecords(context, contacts);
  } else if (contacts.length > 0) {
    await linkPayees(context, contacts);
  }
}
