import { memo } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacing } from '../../../theme/scales';
import { LineSummary } from '../LineSummary';
import type { InvoiceValues } from './invoiceValues';

interface ClosedLineRowProps {
  control: Control<InvoiceValues>;
  index: number;
  currency: string;
  isInvalid: boolean;
  onOpen: (index: number) => void;
}

export const ClosedLineRow = memo(function ClosedLineRow({
  control,
  index,
  currency,
  isInvalid,
  onOpen,
}: ClosedLineRowProps) {
  const { t } = useTranslation();
  // With `compute`, the row re-renders only when this line's values change.
  const line = useWatch({
    control,
    name: `lines.${index}`,
    compute: values => ({ ...values }),
  });
  return (
    <Container
      accessibilityHint={t('invoices.lines.openHint')}
      onPress={() => onOpen(index)}
    >
      <Column gap="none" isFlexible>
        <LineSummary line={line} currency={currency} numberOfLines={2} />
        {isInvalid && (
          <Text variant="caption" color="negative">
            {t('invoices.errors.checkLine')}
          </Text>
        )}
      </Column>
      <Icon name="chevron-down" color="textMuted" />
    </Container>
  );
});

const Container = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
`;
