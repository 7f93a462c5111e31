import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../components/lists/CardRow';
import { joinDetails } from '../../../components/lists/joinDetails';
import type { IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { MovementKind } from '../../../domain/stock/item';
import type { MovementListRow } from '../../../services/storage/repositories/stock/movementPages';
import { useBusiness } from '../../../state/scope';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import type { Tone } from '../../../theme/colors';
import { useAppNavigation } from '../../navigation';
import { useOpenTransaction } from '../../transactions/list/useOpenTransaction';

const KIND_ICONS: Record<MovementKind, { icon: IconName; iconColor: Tone }> = {
  opening: { icon: 'flag-outline', iconColor: 'neutral' },
  restock: { icon: 'package-variant-closed-plus', iconColor: 'warning' },
  adjustment: { icon: 'plus-minus-variant', iconColor: 'neutral' },
  sale: { icon: 'cart-outline', iconColor: 'positive' },
  return: { icon: 'undo-variant', iconColor: 'info' },
  costChange: { icon: 'tag-edit-outline', iconColor: 'neutral' },
};

interface MovementRowProps {
  movement: MovementListRow;
}

export const MovementRow = memo(function MovementRow({
  movement,
}: MovementRowProps) {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDate, formatUnitPrice } = useFormatters();
  const navigation = useAppNavigation();
  const openTransaction = useOpenTransaction();
  const today = useToday();
  const {
    businessId,
    kind,
    quantity,
    invoiceId,
    transactionId,
    transactionSource,
  } = movement;
  const { baseCurrency } = useBusiness(businessId);

  function getOpenHandler() {
    if (invoiceId) {
      return () => navigation.navigate('InvoiceDetail', { id: invoiceId });
    }
    if (transactionId && transactionSource) {
      return () =>
        openTransaction({
          id: transactionId,
          source: transactionSource,
          businessId,
        });
    }
    return undefined;
  }

  const signedQuantity = `${quantity > 0 ? '+' : ''}${formatNumber(quantity)}`;
  return (
    <CardRow
      {...KIND_ICONS[kind]}
      title={t(`inventory.movements.kinds.${kind}`)}
      subtitle={joinDetails([
        formatRelativeDate(movement.date, today),
        transactionSource === 'stockLoss' && t('common.expense'),
        movement.invoiceNumber,
        movement.contactName,
      ])}
      value={quantity === 0 ? undefined : signedQuantity}
      valueDetail={
        <Text variant="caption" color="textSecondary">
          {t('inventory.movements.cost', {
            cost: formatUnitPrice(movement.unitCost, baseCurrency),
          })}
        </Text>
      }
      onPress={getOpenHandler()}
    />
  );
});
