import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../components/lists/CardRow';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Badge } from '../../../components/ui/Badge';
import { Text } from '../../../components/ui/Text';
import { isImportedRow } from '../../../services/statements/planning/summarizePlan';
import type { PlannedRow } from '../../../services/statements/planning/types';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import { getAmountTone } from '../../../theme/theme';
import { getRowAppearance } from './rowAppearance';

interface PlannedRowCardProps {
  row: PlannedRow;
  onPress: (row: PlannedRow) => void;
}

export const PlannedRowCard = memo(function PlannedRowCard({
  row,
  onPress,
}: PlannedRowCardProps) {
  const { t } = useTranslation();
  const { formatShortDate, formatMoney, formatSignedMoney } = useFormatters();
  const { source, date, amount, fee, currency } = row;
  const { icon, iconColor, detail, badge } = getRowAppearance(row);
  const today = useToday();
  return (
    <CardRow
      icon={icon}
      iconColor={iconColor}
      title={
        source.payee ||
        source.notes ||
        t('statements.row.line', { line: source.line })
      }
      subtitle={joinDetails([formatShortDate(date, today), detail])}
      badges={badge && <Badge {...badge} />}
      value={formatSignedMoney(amount, currency)}
      valueColor={isImportedRow(row) ? getAmountTone(amount) : 'textSecondary'}
      valueDetail={
        fee !== 0 && (
          <Text variant="caption" color="textSecondary">
            {t('statements.row.fee', { amount: formatMoney(fee, currency) })}
          </Text>
        )
      }
      onPress={() => onPress(row)}
    />
  );
});
