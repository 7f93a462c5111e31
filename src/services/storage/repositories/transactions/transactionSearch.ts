import { type Expression, sql, type SqlBool } from 'kysely';
import { splitSearchTerms } from '../../../../domain/text';
import type { Database } from '../../schema';
import { containsTerm } from '../../sqlHelpers';

const TRIGRAM_LENGTH = 3;

/** Above this many matches, a newest-first scan fills a page sooner than the index. */
const RARE_TERM_MAX_MATCHES = 1000;

function listTrigrams(term: string): string[] {
  const characters = Array.from(term);
  return characters
    .slice(TRIGRAM_LENGTH - 1)
    .map((_, index) =>
      characters.slice(index, index + TRIGRAM_LENGTH).join(''),
    );
}

function isIndexable(term: string): boolean {
  return listTrigrams(term).length > 0;
}

/** A superset of the matches, because the index does not store trigram positions. */
function selectCandidates(term: string) {
  const trigramQuery = listTrigrams(term)
    .map(trigram => `"${trigram.replace(/"/g, '""')}"`)
    .join(' ');
  return sql`
    SELECT rowid FROM transactionSearch WHERE transactionSearch MATCH ${trigramQuery}
    UNION ALL
    SELECT linked.sequence FROM contacts CROSS JOIN transactions linked
      ON linked.businessId = contacts.businessId AND linked.contactId = contacts.id
    WHERE ${containsTerm('contacts.searchText', term)}
    UNION ALL
    SELECT linked.sequence FROM categories CROSS JOIN transactions linked
      ON linked.businessId = categories.businessId AND linked.categoryId = categories.id
    WHERE ${containsTerm('categories.searchText', term)}`;
}

async function isRareTerm(db: Database, term: string): Promise<boolean> {
  const { rows } = await sql`${selectCandidates(term)}
    LIMIT 1 OFFSET ${sql.lit(RARE_TERM_MAX_MATCHES)}`.execute(db);
  return rows.length === 0;
}

function buildTermCondition(term: string): Expression<SqlBool> {
  const isMatch = containsTerm('searchText', term);
  return sql`(${containsTerm('transactions.searchText', term)}
    OR transactions.contactId IN (SELECT id FROM contacts WHERE ${isMatch})
    OR transactions.categoryId IN (SELECT id FROM categories WHERE ${isMatch}))`;
}

/** Each word must occur in the notes, the contact's name or the category's name. */
export function buildSearchConditions(search: string): Expression<SqlBool>[] {
  return splitSearchTerms(search).map(buildTermCondition);
}

/**
 * A condition that lets the index drive the query, or null when a scan is the
 * better plan. A total reads every match, so it uses the index for common words too.
 */
export async function findIndexCondition(
  db: Database,
  search: string,
  purpose: 'page' | 'total',
): Promise<Expression<SqlBool> | null> {
  const terms = splitSearchTerms(search).filter(isIndexable);
  let indexedTerm = purpose === 'total' ? terms[0] : undefined;
  for (const term of terms) {
    if (await isRareTerm(db, term)) {
      indexedTerm = term;
      break;
    }
  }
  return indexedTerm === undefined
    ? null
    : sql`transactions.sequence IN (${selectCandidates(indexedTerm)})`;
}
