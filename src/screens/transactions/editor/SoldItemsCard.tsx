import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ItemPickerSheet } from '../../../components/modals/ItemPickerSheet';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import type { Business } from '../../../domain/business';
import type { ItemChoice, StockMovement } from '../../../domain/stock/item';
import { useHasItems, useItemsById } from '../../../state/lookups';
import { useFormatters } from '../../../state/services';
import { SoldItemRow } from './SoldItemRow';
import type { TransactionValues } from './transactionValues';
import { useSuggestedAmount } from './useSuggestedAmount';

interface SoldItemsCardProps {
  business: Business;
  savedMovements: StockMovement[];
}

/** Renders nothing in a business without stock items. */
export function SoldItemsCard({
  business,
  savedMovements,
}: SoldItemsCardProps) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatters();
  const { control, getValues, setValue } = useFormContext<TransactionValues>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'soldItems',
  });
  const [isRefund, currency] = useWatch({
    control,
    name: ['isRefund', 'currency'],
  });
  const { data: items = [] } = useItemsById(fields.map(line => line.itemId));
  const hasItems = useHasItems(business.id);
  const picker = useDisclosure();
  const { unappliedSuggestion, applySuggestion } = useSuggestedAmount(
    items,
    business.baseCurrency,
  );

  function addItem({ id }: ItemChoice) {
    const index = fields.findIndex(line => line.itemId === id);
    if (index === -1) {
      append({ itemId: id, quantity: 1 }, { shouldFocus: false });
    } else {
      const name = `soldItems.${index}.quantity` as const;
      setValue(name, (getValues(name) ?? 0) + 1, { shouldDirty: true });
    }
  }

  if (!hasItems && fields.length === 0) {
    return null;
  }
  return (
    <Card
      title={t(
        `transactions.soldItems.${isRefund ? 'returnedTitle' : 'title'}`,
      )}
      gap="md"
    >
      {fields.map((line, index) => {
        const item = items.find(({ id }) => id === line.itemId);
        const movement = savedMovements.find(
          ({ itemId }) => itemId === line.itemId,
        );
        return (
          item && (
            <SoldItemRow
              key={line.id}
              index={index}
              item={item}
              savedQuantity={-(movement?.stockChange ?? 0)}
              baseCurrency={business.baseCurrency}
              onRemove={() => remove(index)}
            />
          )
        );
      })}
      <Button
        variant="soft"
        icon="plus"
        label={t('transactions.soldItems.add')}
        onPress={picker.open}
      />
      {unappliedSuggestion !== null && (
        <Notice
          tone="neutral"
          message={t('inventory.suggestion.message', {
            amount: formatUnitPrice(unappliedSuggestion, currency),
          })}
          action={{
            label: t('inventory.suggestion.apply'),
            onPress: applySuggestion,
          }}
        />
      )}
      <ItemPickerSheet
        businessId={business.id}
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={addItem}
      />
    </Card>
  );
}
