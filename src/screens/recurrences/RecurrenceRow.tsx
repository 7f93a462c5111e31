import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { CardRow } from '../../components/lists/CardRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { Text } from '../../components/ui/Text';
import {
  isRecurringMoneyIn,
  type RecurrenceDetails,
} from '../../domain/recurrences/recurrence';
import { useBusiness, useBusinesses } from '../../state/scope';
import { useFormatters } from '../../state/services';
import { getAmountTone } from '../../theme/theme';
import { useAppNavigation } from '../navigation';
import { RecurrenceStatusBadge } from './RecurrenceStatusBadge';

interface RecurrenceRowProps {
  recurrence: RecurrenceDetails;
}

export function RecurrenceRow({ recurrence }: RecurrenceRowProps) {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormatters();
  const navigation = useAppNavigation();
  const business = useBusiness(recurrence.businessId);
  const hasSeveralBusinesses = useBusinesses().length > 1;

  const { id, kind, amount, currency, frequency } = recurrence;
  const isInvoice = kind === 'invoice';
  const kindName = t(`recurrences.kind.${kind}`);
  const [title = kindName, detail = kindName] = compact([
    recurrence.contactName,
    !isInvoice && recurrence.notes?.split('\n')[0],
    recurrence.categoryName,
  ]);
  const signedAmount = isRecurringMoneyIn(recurrence) ? amount : -amount;

  return (
    <CardRow
      icon={
        isInvoice
          ? 'file-document-outline'
          : (recurrence.categoryIcon ?? 'help')
      }
      iconColor={isInvoice ? 'info' : (recurrence.categoryColor ?? 'neutral')}
      title={title}
      subtitle={joinDetails([
        detail !== title && detail,
        recurrence.kind === 'invoice' &&
          recurrence.template.lines[0]?.description,
        hasSeveralBusinesses && business.name,
      ])}
      badges={<RecurrenceStatusBadge recurrence={recurrence} />}
      value={formatSignedMoney(signedAmount, currency)}
      valueColor={getAmountTone(signedAmount)}
      valueDetail={
        <Text variant="caption" color="textSecondary">
          {t(`recurrences.frequency.${frequency}`)}
        </Text>
      }
      onPress={() => navigation.navigate('RecurrenceEditor', { id })}
    />
  );
}
