import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Divider } from '../../../components/ui/Divider';
import type { Business } from '../../../domain/business';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import { calculateTotals } from '../../../domain/invoices/totals';
import { useAppNavigation } from '../../navigation';
import { LineSummary } from '../LineSummary';
import { TotalRows } from '../TotalRows';

// More lines would push the totals and the history far out of view.
const COLLAPSED_LINE_COUNT = 10;

interface ContentCardProps {
  details: InvoiceDetails;
  business: Business;
}

/** A document's lines and totals. */
export const ContentCard = memo(function ContentCard({
  details,
  business,
}: ContentCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allLines = useDisclosure();
  const { invoice, lines } = details;
  const visibleLines = allLines.isOpen
    ? lines
    : lines.slice(0, COLLAPSED_LINE_COUNT);

  return (
    <Card
      title={t('invoices.lines.title')}
      gap="md"
      accessory={
        invoice.status === 'draft' && (
          <Chip
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate('InvoiceEditor', { id: invoice.id })
            }
          />
        )
      }
    >
      {visibleLines.map((line, index) => (
        <LineSummary key={index} line={line} currency={invoice.currency} />
      ))}
      {visibleLines.length < lines.length && (
        <Button
          variant="plain"
          label={t('invoices.lines.showAll', { count: lines.length })}
          onPress={allLines.open}
        />
      )}
      <Divider />
      <TotalRows
        source={{
          ...details,
          totals: calculateTotals(lines, invoice),
          seller: invoice.parties?.seller ?? business,
        }}
      />
    </Card>
  );
});
