import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import {
  findMissingRecord,
  type RecurrenceDetails,
} from '../../domain/recurrences/recurrence';
import { hasEnded } from '../../domain/recurrences/schedule';
import { useFormatters } from '../../state/services';
import { useToday } from '../../state/today';

interface RecurrenceStatusBadgeProps {
  recurrence: RecurrenceDetails;
}

export function RecurrenceStatusBadge({
  recurrence,
}: RecurrenceStatusBadgeProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const missingRecord = findMissingRecord(recurrence);

  if (hasEnded(recurrence)) {
    return <Badge label={t('recurrences.status.ended')} />;
  }
  if (recurrence.isPaused) {
    return <Badge label={t('recurrences.status.paused')} />;
  }
  if (missingRecord) {
    return (
      <Badge
        tone="negative"
        label={t(`recurrences.missingRecord.${missingRecord}.badge`)}
      />
    );
  }
  const date = formatRelativeDate(recurrence.nextDate, today);
  return recurrence.nextDate <= today ? (
    <Badge tone="warning" label={t('recurrences.status.due', { date })} />
  ) : (
    <Badge tone="info" label={t('recurrences.status.next', { date })} />
  );
}
