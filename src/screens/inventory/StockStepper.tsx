import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../components/layout/Row';
import { showToast, withErrorToast } from '../../components/modals/toast';
import { FigureText } from '../../components/ui/FigureText';
import { IconButton } from '../../components/ui/IconButton';
import type { Item } from '../../domain/stock/item';
import { useAdjustStock } from '../../state/items';
import { useBusiness } from '../../state/scope';
import { useFormatters } from '../../state/services';
import { sizes } from '../../theme/scales';

interface StockStepperProps {
  item: Item;
}

/** Each press sends a relative change, so presses that outrun the screen still add up. */
export function StockStepper({ item }: StockStepperProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { baseCurrency } = useBusiness(item.businessId);
  const adjustStock = useAdjustStock();
  const { name } = item;
  const quantityText = formatNumber(item.quantity);

  const handleAdjust = withErrorToast(async (change: number) => {
    const { quantity, lossAmount } = await adjustStock({
      itemId: item.id,
      change,
    });
    const messages: string[] = [];
    if (lossAmount !== null) {
      messages.push(
        lossAmount > 0
          ? t('inventory.adjust.lossBooked', {
              amount: formatMoney(lossAmount, baseCurrency),
            })
          : t('inventory.adjust.lossRemoved'),
      );
    }
    if (change < 0 && quantity < 0) {
      messages.push(t('inventory.adjust.negative'));
    }
    if (messages.length > 0) {
      showToast(messages.join(' '), {
        tone: quantity < 0 ? 'warning' : 'info',
      });
    }
  });

  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        isFilled
        label={t('inventory.adjust.decrease', { name })}
        onPress={() => handleAdjust(-1)}
      />
      <CountSlot>
        <FigureText
          variant="heading"
          align="center"
          role="status"
          aria-live="polite"
          aria-label={t('inventory.adjust.count', {
            name,
            quantity: quantityText,
          })}
        >
          {quantityText}
        </FigureText>
      </CountSlot>
      <IconButton
        icon="plus"
        isFilled
        label={t('inventory.adjust.increase', { name })}
        onPress={() => handleAdjust(1)}
      />
    </Row>
  );
}

// A fixed width keeps the buttons in place when the count gains a digit.
const CountSlot = styled.View`
  width: ${sizes.control}px;
`;
