import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import {
  listStockShortages,
  type StockLine,
} from '../../domain/invoices/stockLines';
import { MAX_DECIMALS } from '../../domain/money/decimal';
import { useItemsById } from '../../state/lookups';
import { useFormatters } from '../../state/services';

interface StockShortageNoticesProps {
  lines: StockLine[];
  /** The lines of the sent version, which have lowered the stock already. */
  takenLines?: StockLine[];
}

export function StockShortageNotices({
  lines,
  takenLines = [],
}: StockShortageNoticesProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: items = [] } = useItemsById(
    uniq(compact(lines.map(line => line.itemId))),
  );
  return listStockShortages(items, lines, takenLines).map(
    ({ item, remainingQuantity }) => (
      <Notice
        key={item.id}
        tone="warning"
        message={t('invoices.lines.shortage', {
          name: item.name,
          quantity: formatNumber(
            remainingQuantity.toFixed(MAX_DECIMALS.quantity),
          ),
        })}
      />
    ),
  );
}
