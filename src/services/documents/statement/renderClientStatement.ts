import { type IsoDate, toIsoDate } from '../../../domain/dates/isoDate';
import type { InvoiceParties } from '../../../domain/invoices/invoice';
import type { StatementAccount } from '../../../domain/receivables/clientStatement';
import { type Formatters, getFormatters } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import type { Services } from '../../services';
import { getBusiness } from '../../storage/repositories/businesses';
import {
  getClientStatement,
  type ClientStatementSelection,
} from '../../storage/repositories/receivables/clientStatements';
import { buildCoverMessage } from '../coverMessage';
import { renderPage } from '../pageFrame';
import { buildPartyView, type SummaryView } from '../pagePartials';
import { buildPaymentView, PAYMENT_STYLES } from '../paymentPanel';
import type { RenderedDocument } from '../printDocument';
import { readLogoUri } from '../readLogoUri';
import { STATEMENT_TEMPLATE } from './statementTemplate';

export interface ClientStatementRequest extends ClientStatementSelection {
  kind: 'statement';
}

interface ClientStatementSource extends InvoiceParties {
  accounts: StatementAccount[];
  baseCurrency: string;
  startDate: IsoDate | null;
  today: IsoDate;
  formatters: Formatters;
}

function buildSummary(source: ClientStatementSource): SummaryView {
  const { accounts, baseCurrency, startDate, today } = source;
  const { formatDate, formatMoney } = source.formatters;
  const balances = accounts
    .filter(({ balance }) => balance !== 0)
    .map(({ balance, currency }) => formatMoney(balance, currency));
  const period = startDate
    ? i18n.t('documents.statement.since', { date: formatDate(startDate) })
    : i18n.t('documents.statement.wholeHistory');
  return {
    facts: [
      { label: i18n.t('documents.statement.date'), value: formatDate(today) },
      { label: i18n.t('documents.statement.period'), value: period },
    ],
    highlight: {
      label: i18n.t('documents.totals.balance'),
      value: balances.join(' + ') || formatMoney(0, baseCurrency),
    },
  };
}

function buildAccountView(
  { seller, client, formatters }: ClientStatementSource,
  { currency, openingBalance, lines, balance }: StatementAccount,
) {
  const { formatDate, formatMoney } = formatters;
  return {
    heading: i18n.t('documents.statement.account', { currency }),
    openingBalance:
      openingBalance !== 0 && formatMoney(openingBalance, currency),
    lines: lines.map(({ kind, number, date, dueDate, ...line }) => ({
      date: formatDate(date),
      description: i18n.t(`documents.statement.entries.${kind}`, { number }),
      dueText:
        dueDate && i18n.t('invoices.list.due', { date: formatDate(dueDate) }),
      amount: formatMoney(line.amount, currency),
      balance: formatMoney(line.balance, currency),
    })),
    closingBalance: formatMoney(balance, currency),
    payment: buildPaymentView(
      seller,
      { amount: balance, currency },
      client.name,
    ),
  };
}

function buildView(source: ClientStatementSource) {
  return {
    labels: i18n.t('documents.statement.labels', { returnObjects: true }),
    parties: [
      buildPartyView(i18n.t('documents.sender'), source.seller),
      buildPartyView(i18n.t('documents.statement.recipient'), source.client),
    ],
    summary: buildSummary(source),
    accounts: source.accounts.map(account => buildAccountView(source, account)),
  };
}

export async function renderClientStatement(
  services: Services,
  request: ClientStatementRequest,
): Promise<RenderedDocument> {
  const { client, accounts } = await getClientStatement(services.db, request);
  const seller = await getBusiness(services.db, client.businessId);
  const formatters = getFormatters(services.locale.languageTag);
  const today = toIsoDate(services.clock.now());
  const date = formatters.formatDate(today);
  const source: ClientStatementSource = {
    seller,
    client,
    accounts,
    baseCurrency: seller.baseCurrency,
    startDate: request.startDate,
    today,
    formatters,
  };
  const frame = {
    title: i18n.t('documents.titles.statement'),
    subtitle: date,
    seller,
    logoUri: await readLogoUri(services, seller.logoFileId),
    footer: seller.invoiceFooter,
  };
  return {
    ...buildCoverMessage(
      source,
      i18n.t('documents.subjects.statement', { seller: seller.name }),
      i18n.t('documents.messages.statement', { date }),
    ),
    name: i18n.t('documents.statement.name', {
      date: today,
      client: client.name,
    }),
    html: renderPage(frame, {
      template: STATEMENT_TEMPLATE,
      styles: PAYMENT_STYLES,
      view: buildView(source),
    }),
  };
}
