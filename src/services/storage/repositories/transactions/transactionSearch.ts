import { type Expression, sql, type SqlBool } from 'kysely';
import minBy from 'lodash/minBy';
import { splitSearchTerms } from '../../../../domain/text';
import type { Database } from '../../schema';
import { containsTerm } from '../../sqlHelpers';

const TRIGRAM_LENGTH = 3;

/** From this many matches on, a newest-first scan fills a page sooner than the index. */
const COMMON_TERM_MIN_MATCHES = 1000;

interface TermEstimate {
  term: string;
  /** At least the number of matches, up to `COMMON_TERM_MIN_MATCHES`. */
  candidateCount: number;
  /** False when no contact's or category's name contains the term. */
  isInNames: boolean;
}

export interface SearchPlan {
  /** Each word must occur in the notes, the contact's name or the category's name. */
  conditions: Expression<SqlBool>[];
  /** The rows to test: all transactions, or only the candidates that the index finds. */
  table: Expression<unknown>;
}

const ALL_TRANSACTIONS = sql`transactions`;

function listTrigrams(term: string): string[] {
  const characters = Array.from(term);
  return characters
    .slice(TRIGRAM_LENGTH - 1)
    .map((_, index) =>
      characters.slice(index, index + TRIGRAM_LENGTH).join(''),
    );
}

function isIndexable(term: string): boolean {
  return Array.from(term).length >= TRIGRAM_LENGTH;
}

function selectNamedRecords(table: 'contacts' | 'categories', term: string) {
  return sql`(SELECT businessId, id FROM ${sql.raw(table)} WHERE ${containsTerm('searchText', term)})`;
}

/** A superset of the matches, because the index does not store trigram positions. */
function selectCandidates(term: string) {
  const trigramQuery = listTrigrams(term)
    .map(trigram => `"${trigram.replace(/"/g, '""')}"`)
    .join(' ');
  return sql`
    SELECT sequence, TRUE AS isInNames FROM ${selectNamedRecords('contacts', term)} AS named
      CROSS JOIN transactions USING (businessId) WHERE contactId = named.id
    UNION ALL
    SELECT sequence, TRUE FROM ${selectNamedRecords('categories', term)} AS named
      CROSS JOIN transactions USING (businessId) WHERE categoryId = named.id
    UNION ALL
    SELECT rowid, FALSE FROM transactionSearch WHERE transactionSearch MATCH ${trigramQuery}`;
}

// NOT INDEXED stops the planner from preferring an index on `businessId`.
function selectCandidateRows(term: string) {
  return sql`(
    SELECT * FROM transactions NOT INDEXED
    WHERE sequence IN (SELECT sequence FROM (${selectCandidates(term)}))
  )`;
}

async function estimateTerm(db: Database, term: string): Promise<TermEstimate> {
  if (!isIndexable(term)) {
    return { term, candidateCount: COMMON_TERM_MIN_MATCHES, isInNames: true };
  }
  // Matches by name come first, so the limit cannot hide them.
  const { rows } = await sql<Omit<TermEstimate, 'term'>>`
    SELECT count(*) AS candidateCount, max(isInNames) AS isInNames
    FROM (${selectCandidates(term)} LIMIT ${sql.lit(COMMON_TERM_MIN_MATCHES)})
  `.execute(db);
  return { term, candidateCount: 0, isInNames: false, ...rows[0] };
}

function buildTermCondition({ term, isInNames }: TermEstimate) {
  const isInNotes = containsTerm('transactions.searchText', term);
  return isInNames
    ? sql<SqlBool>`(${isInNotes}
      OR contactId IN (SELECT id FROM ${selectNamedRecords('contacts', term)})
      OR categoryId IN (SELECT id FROM ${selectNamedRecords('categories', term)}))`
    : isInNotes;
}

/**
 * Null when no transaction can match. A total reads every match, so it uses the
 * index for common words too.
 */
export async function planSearch(
  db: Database,
  search: string,
  purpose: 'page' | 'total',
): Promise<SearchPlan | null> {
  const estimates: TermEstimate[] = [];
  for (const term of splitSearchTerms(search)) {
    const estimate = await estimateTerm(db, term);
    if (estimate.candidateCount === 0) {
      return null;
    }
    estimates.push(estimate);
  }
  const rarest = minBy(
    estimates.filter(({ term }) => isIndexable(term)),
    estimate => estimate.candidateCount,
  );
  const isIndexUsed =
    rarest &&
    (purpose === 'total' || rarest.candidateCount < COMMON_TERM_MIN_MATCHES);
  return {
    conditions: estimates.map(buildTermCondition),
    table: isIndexUsed ? selectCandidateRows(rarest.term) : ALL_TRANSACTIONS,
  };
}
