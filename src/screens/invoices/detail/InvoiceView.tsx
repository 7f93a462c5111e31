import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { joinDetails } from '../../../components/lists/joinDetails';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { Sheet } from '../../../components/modals/Sheet';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import { useBusiness } from '../../../state/scope';
import { ContentCard } from './ContentCard';
import { DraftNotices } from './DraftNotices';
import { HistoryCard } from './HistoryCard';
import { PaymentForm } from './PaymentForm';
import { SummaryCard } from './SummaryCard';
import { type InvoiceFormAction, useInvoiceActions } from './useInvoiceActions';
import { WriteOffForm } from './WriteOffForm';

interface InvoiceViewProps {
  details: InvoiceDetails;
  paymentCategoryId: string | null;
}

export function InvoiceView({ details, paymentCategoryId }: InvoiceViewProps) {
  const { t } = useTranslation();
  const { invoice } = details;
  const business = useBusiness(invoice.businessId);
  const menu = useDisclosure();
  const sheet = useDisclosure();
  const [formAction, setFormAction] = useState<InvoiceFormAction>('markPaid');
  const { nextAction, secondaryAction, menuActions } = useInvoiceActions(
    details,
    action => {
      setFormAction(action);
      sheet.open();
    },
  );

  return (
    <StackScreen
      title={invoice.number}
      subtitle={joinDetails([
        t(`documents.titles.${invoice.kind}`),
        business.name,
      ])}
      action={{
        icon: 'dots-vertical',
        label: t('invoices.detail.moreActions'),
        onPress: menu.open,
      }}
      footer={
        <ButtonRow>
          <Button variant="soft" {...secondaryAction} />
          <Button {...nextAction} />
        </ButtonRow>
      }
    >
      <ScrollBody>
        {invoice.status === 'draft' && <DraftNotices details={details} />}
        <SummaryCard details={details} baseCurrency={business.baseCurrency} />
        <ContentCard details={details} business={business} />
        {invoice.notes !== null && (
          <Card title={t('common.notes')} gap="sm">
            <Text color="textSecondary">{invoice.notes}</Text>
          </Card>
        )}
        <HistoryCard details={details} />
      </ScrollBody>
      <ActionSheet
        title={invoice.number}
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={menuActions}
      />
      <Sheet
        title={t(`invoices.actions.${formAction}`)}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        {formAction === 'writeOff' ? (
          <WriteOffForm invoice={invoice} onDone={sheet.close} />
        ) : (
          <PaymentForm
            action={formAction}
            invoice={invoice}
            defaultCategoryId={paymentCategoryId}
            onPartPayment={() => setFormAction('recordPayment')}
            onDone={sheet.close}
          />
        )}
      </Sheet>
    </StackScreen>
  );
}
