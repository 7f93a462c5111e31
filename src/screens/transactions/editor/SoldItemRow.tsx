import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { NumberField } from '../../../components/forms/NumberField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { Item } from '../../../domain/stock/item';
import { useFormatters } from '../../../state/services';
import type { TransactionValues } from './transactionValues';

const QUANTITY_WIDTH = 88;

interface SoldItemRowProps {
  index: number;
  item: Item;
  /** The units that the stored version of this sale has taken already. */
  savedQuantity: number;
  baseCurrency: string;
  onRemove: () => void;
}

export function SoldItemRow({
  index,
  item,
  savedQuantity,
  baseCurrency,
  onRemove,
}: SoldItemRowProps) {
  const { t } = useTranslation();
  const { formatNumber, formatUnitPrice } = useFormatters();
  const { control } = useFormContext<TransactionValues>();
  const quantityName = `soldItems.${index}.quantity` as const;
  const [quantity, isRefund] = useWatch({
    control,
    name: [quantityName, 'isRefund'],
  });
  const remainingQuantity = item.quantity + savedQuantity - (quantity ?? 0);
  const { name } = item;

  return (
    <Column gap="sm">
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatUnitPrice(item.salePrice, baseCurrency)}
          </Text>
        </Column>
        <QuantitySlot>
          <NumberField
            control={control}
            name={quantityName}
            label={t('transactions.soldItems.quantity', { name })}
            isLabelHidden
            prefix="×"
          />
        </QuantitySlot>
        <IconButton
          icon="close"
          label={t('common.removeNamed', { name })}
          onPress={onRemove}
        />
      </Row>
      {item.kind === 'physical' && !isRefund && remainingQuantity < 0 && (
        <Notice
          tone="warning"
          message={t('transactions.soldItems.shortage', {
            quantity: formatNumber(remainingQuantity),
          })}
        />
      )}
    </Column>
  );
}

const QuantitySlot = styled.View`
  width: ${QUANTITY_WIDTH}px;
`;
