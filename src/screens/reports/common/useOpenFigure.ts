import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../components/lists/joinDetails';
import type { FigureName } from '../../../domain/figures';
import type { TransactionFilter } from '../../../domain/transactions/transactionFilter';
import { describeRange } from '../../../services/reports/reportLabels';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';

/** Opens the transactions that add up to a figure. `name` is the record that it is limited to. */
export function useOpenFigure() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  return (
    filter: TransactionFilter & { figure: FigureName },
    name?: string,
  ) => {
    const figureLabel = t(`money.figures.${filter.figure}`);
    const subtitle = joinDetails([
      name && figureLabel,
      filter.range && describeRange(filter.range, formatters),
    ]);
    navigation.navigate('TransactionResults', {
      title: name ?? figureLabel,
      subtitle: subtitle || undefined,
      filter,
    });
  };
}
