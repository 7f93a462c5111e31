import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { Overview } from '../../../services/reports/readOverview';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';
import { useOpenFigure } from './useOpenFigure';

type OutstandingPartsProps = Pick<Overview, 'group' | 'outstanding'>;

export function OutstandingParts({
  group,
  outstanding,
}: OutstandingPartsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const openFigure = useOpenFigure();
  const { businessIds, currency } = group;
  const title = t('reports.outstanding.unpaidInvoices');
  return (
    <>
      <ValueRow
        label={title}
        value={formatMoney(outstanding.unpaidInvoices, currency)}
        onPress={() =>
          navigation.navigate('InvoiceResults', {
            title,
            businessIds,
            status: 'unpaid',
          })
        }
      />
      <ValueRow
        label={t('money.figures.pendingIncome')}
        value={formatMoney(outstanding.pendingIncome, currency)}
        onPress={() =>
          openFigure({
            businessIds,
            status: 'pending',
            figure: 'pendingIncome',
          })
        }
      />
    </>
  );
}
