import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../components/lists/CardRow';
import { Badge } from '../../../components/ui/Badge';
import { isUnreadableRow } from '../../../services/statements/planning/summarizePlan';
import type { SkippedRow } from '../../../services/statements/reading/types';

interface SkippedRowCardProps {
  row: SkippedRow;
}

export function SkippedRowCard({ row }: SkippedRowCardProps) {
  const { t } = useTranslation();
  const { line, text, reason } = row;
  const tone = isUnreadableRow(row) ? 'warning' : 'neutral';
  return (
    <CardRow
      icon="minus-circle-outline"
      iconColor={tone}
      title={t('statements.row.line', { line })}
      subtitle={text}
      badges={
        <Badge
          tone={tone}
          label={t(`statementReading.skipReasons.${reason}`)}
        />
      }
    />
  );
}
