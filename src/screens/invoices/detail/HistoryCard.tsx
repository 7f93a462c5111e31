import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { toIsoDate } from '../../../domain/dates/isoDate';
import {
  buildHistory,
  isSettlementEntry,
} from '../../../domain/invoices/history';
import type { InvoiceEventKind } from '../../../domain/invoices/invoice';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import { useFormatters } from '../../../state/services';
import { HistoryRow } from './HistoryRow';
import { SettlementRow } from './SettlementRow';

const EVENT_ICONS: Record<InvoiceEventKind, IconName> = {
  created: 'file-plus-outline',
  sent: 'send-outline',
  unsent: 'undo',
  reminded: 'bell-outline',
  corrected: 'pencil-outline',
  reopened: 'undo',
  voided: 'cancel',
  accepted: 'thumb-up-outline',
  declined: 'thumb-down-outline',
};

interface HistoryCardProps {
  details: InvoiceDetails;
}

export function HistoryCard({ details }: HistoryCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card title={t('invoices.history.title')} gap="sm">
      {buildHistory(details).map(entry =>
        isSettlementEntry(entry) ? (
          <SettlementRow
            key={entry.id}
            entry={entry}
            invoice={details.invoice}
          />
        ) : (
          <HistoryRow
            key={entry.id}
            icon={EVENT_ICONS[entry.kind]}
            tone="neutral"
            title={t(`invoices.history.events.${entry.kind}`)}
            subtitle={formatDate(toIsoDate(entry.occurredAt))}
          />
        ),
      )}
    </Card>
  );
}
