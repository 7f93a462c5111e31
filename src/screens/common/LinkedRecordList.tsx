import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { InvoicePreviewList } from '../invoices/list/InvoicePreviewList';
import { TransactionList } from '../transactions/list/TransactionList';

interface LinkedRecordListProps extends PropsWithChildren {
  owner: { name: string; businessId: string };
  link: { contactId: string } | { projectId: string };
}

/** The invoices and transactions of a contact or a project. `children` scroll above them. */
export function LinkedRecordList({
  owner,
  link,
  children,
}: LinkedRecordListProps) {
  const { t } = useTranslation();
  const filter = { businessIds: [owner.businessId], ...link };

  return (
    <TransactionList
      filter={filter}
      header={
        <>
          {children}
          <InvoicePreviewList
            {...filter}
            title={owner.name}
            header={
              <Text variant="figure" role="heading">
                {t('common.tabs.Invoices')}
              </Text>
            }
          />
          <Text variant="figure" role="heading">
            {t('common.tabs.Transactions')}
          </Text>
        </>
      }
      emptyState={
        <Notice tone="neutral" message={t('projects.linked.empty')} />
      }
    />
  );
}
