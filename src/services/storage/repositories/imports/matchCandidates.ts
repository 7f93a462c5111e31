import { sql, type SqlBool } from 'kysely';
import type { DateRange } from '../../../../domain/dates/isoDate';
import type { MinorUnits } from '../../../../domain/money/money';
import type {
  MatchCandidate,
  StatementImport,
} from '../../../../domain/statementImport';
import type { Database } from '../../schema';
import { selectJsonList } from '../../sqlHelpers';
import { SENT_CLIENT_NAME } from '../invoices/invoices';
import { IS_PENDING } from '../transactions/transactionConditions';

const DIRECTION = sql`iif((transactions.type = 'income') <> transactions.isRefund, 1, -1)`;

function selectTransactionCandidates(db: Database, businessId: string) {
  return db
    .selectFrom('transactions')
    .leftJoin('contacts', 'contacts.id', 'transactions.contactId')
    .leftJoin('categories', 'categories.id', 'transactions.categoryId')
    .leftJoin('invoices', 'invoices.id', 'transactions.invoiceId')
    .leftJoin('items', 'items.id', 'transactions.itemId')
    .select([
      'transactions.id',
      'transactions.date',
      'transactions.currency',
      'transactions.contactId',
      'invoices.number as invoiceNumber',
      sql`CASE
        WHEN ${IS_PENDING} THEN 'pendingIncome'
        WHEN transactions.source = 'restock' THEN 'restock'
        ELSE 'transaction' END`.as('kind'),
      sql`coalesce(invoices.issueDate, transactions.saleDate)`.as('saleDate'),
      sql`${DIRECTION} * transactions.amount`.as('amount'),
      sql`${DIRECTION} * transactions.baseAmount`.as('baseAmount'),
      sql`(
        SELECT coalesce(sum(fee.amount), 0) FROM transactions fee
        WHERE fee.parentId = transactions.id
      )`.as('fee'),
      sql`coalesce(contacts.name, transactions.notes, items.name, categories.name, '')`.as(
        'description',
      ),
      sql`transactions.treatment = 'outsideProfit'`.as('isOutsideProfit'),
    ])
    .where('transactions.businessId', '=', businessId)
    .$castTo<MatchCandidate>();
}

type FileKind = Pick<StatementImport, 'format' | 'accountKind'>;

/**
 * A transaction stands for one statement row, with two exceptions. One that came
 * from Sumleaf's own CSV has yet to appear on a statement, and one that went
 * through a processor appears both on the bank's or card's and in the processor's file.
 */
function buildUnmatchedCondition({ format, accountKind }: FileKind) {
  return sql<SqlBool>`NOT EXISTS (
    SELECT 1 FROM importedRows CROSS JOIN statementImports ON statementImports.id = importId
    WHERE transactionId IN (transactions.id, transactions.parentId)
      AND NOT (${format !== 'sumleaf'} AND format = 'sumleaf')
      AND NOT (${accountKind === 'processor'} AND isViaProcessor AND effect <> 'added')
  )`;
}

interface CandidateSearch extends FileKind {
  businessId: string;
  baseCurrency: string;
  range: DateRange;
  /** Unsigned. */
  amounts: MinorUnits[];
}

/** Fees and exchange rates change what arrives, so those transactions need no equal amount. */
export function listUnmatchedTransactions(
  db: Database,
  search: CandidateSearch,
): Promise<MatchCandidate[]> {
  const { businessId, baseCurrency, range, amounts } = search;
  return selectTransactionCandidates(db, businessId)
    .where(build => build.between('transactions.date', range.from, range.to))
    .where(build =>
      build.or([
        build('transactions.amount', 'in', selectJsonList(amounts)),
        build('transactions.source', '=', 'invoicePayment'),
        build('transactions.currency', '<>', baseCurrency),
      ]),
    )
    .where('transactions.amount', '>', 0)
    .where('transactions.source', '<>', 'stockLoss')
    .where('transactions.status', 'is not', 'pending')
    .where(buildUnmatchedCondition(search))
    .execute();
}

export function listPendingIncome(
  db: Database,
  businessId: string,
): Promise<MatchCandidate[]> {
  return selectTransactionCandidates(db, businessId)
    .where(IS_PENDING)
    .execute();
}

export async function listUnpaidInvoices(
  db: Database,
  businessId: string,
): Promise<MatchCandidate[]> {
  const invoices = await db
    .selectFrom('invoices')
    .select(['id', 'currency', 'contactId', 'number as invoiceNumber'])
    .select([
      'issueDate as date',
      'balance as amount',
      'baseBalance as baseAmount',
    ])
    .select(SENT_CLIENT_NAME.as('description'))
    .where('businessId', '=', businessId)
    .where('kind', '=', 'invoice')
    .where('status', '=', 'sent')
    .where('balance', '>', 0)
    .execute();
  return invoices.map(invoice => ({
    ...invoice,
    kind: 'invoice',
    saleDate: null,
    fee: 0,
    isOutsideProfit: false,
  }));
}

/** The business of each of `ids` that exists. */
export function listTransactionOwners(db: Database, ids: string[]) {
  return db
    .selectFrom('transactions')
    .select(['id', 'businessId'])
    .where('id', 'in', selectJsonList(ids))
    .execute();
}
