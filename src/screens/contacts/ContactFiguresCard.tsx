import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import {
  FigureStrip,
  type LabeledFigure,
} from '../../components/ui/FigureStrip';
import { ValueRow } from '../../components/ui/ValueRow';
import type { ContactSummary } from '../../domain/contact';
import type { TransactionCriteria } from '../../domain/transactions/transactionFilter';
import { useBusiness } from '../../state/scope';
import { useFormatters } from '../../state/services';
import { useAppNavigation } from '../navigation';

interface ContactFiguresCardProps {
  contact: ContactSummary;
}

export function ContactFiguresCard({ contact }: ContactFiguresCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { baseCurrency } = useBusiness(contact.businessId);
  const filter = { businessIds: [contact.businessId], contactId: contact.id };
  const isClient = contact.kind === 'client';

  function createFigure(
    name: 'received' | 'paid' | 'pendingIncome',
    criteria: TransactionCriteria,
  ): LabeledFigure {
    const label = t(`contacts.figures.${name}`);
    return {
      label,
      value: formatMoney(contact[name], baseCurrency),
      onPress: () =>
        navigation.navigate('TransactionResults', {
          title: label,
          subtitle: contact.name,
          filter: { ...filter, ...criteria },
        }),
    };
  }

  const figures: LabeledFigure[] = [];
  if (isClient || contact.received !== 0) {
    figures.push(
      createFigure('received', { type: 'income', status: 'received' }),
    );
  }
  if (!isClient || contact.paid !== 0) {
    figures.push(createFigure('paid', { type: 'expense' }));
  }
  if (isClient || contact.outstanding !== 0) {
    figures.push({
      label: t('contacts.figures.outstanding'),
      value: formatMoney(contact.outstanding, baseCurrency),
      color: contact.outstanding > 0 ? 'warning' : 'text',
    });
  }

  return (
    <Card gap="xs">
      <FigureStrip figures={figures} />
      {contact.unpaidInvoices > 0 && (
        <ValueRow
          label={t('reports.outstanding.unpaidInvoices')}
          value={formatMoney(contact.unpaidInvoices, baseCurrency)}
          onPress={() =>
            navigation.navigate('InvoiceResults', {
              ...filter,
              title: contact.name,
              status: 'unpaid',
            })
          }
        />
      )}
      {contact.pendingIncome > 0 && (
        <ValueRow
          {...createFigure('pendingIncome', { figure: 'pendingIncome' })}
        />
      )}
    </Card>
  );
}
