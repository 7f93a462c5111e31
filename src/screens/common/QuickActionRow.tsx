import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../components/layout/Row';
import { IconCircle } from '../../components/ui/IconCircle';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { sizes, spacing } from '../../theme/scales';

const ACTIONS = [
  {
    handlerName: 'onAddIncome',
    labelKey: 'transactions.addIncome',
    icon: 'plus-circle',
    tone: 'positive',
  },
  {
    handlerName: 'onAddExpense',
    labelKey: 'transactions.addExpense',
    icon: 'minus-circle',
    tone: 'negative',
  },
  {
    handlerName: 'onAddInvoice',
    labelKey: 'invoices.new.invoice',
    icon: 'file-document-edit',
    tone: 'info',
  },
  {
    handlerName: 'onOpenStatement',
    labelKey: 'receivables.statement.title',
    icon: 'text-box',
    tone: 'warning',
  },
] as const;

type QuickActionRowProps = Partial<
  Record<(typeof ACTIONS)[number]['handlerName'], () => void>
>;

/** A round button for each action that has a handler. */
export function QuickActionRow(handlers: QuickActionRowProps) {
  const { t } = useTranslation();
  return (
    <Container gap="none" align="flex-start">
      {ACTIONS.map(({ handlerName, labelKey, icon, tone }) => {
        const onPress = handlers[handlerName];
        return (
          onPress && (
            <Action key={handlerName} onPress={onPress}>
              <IconCircle
                icon={icon}
                color={tone}
                size={sizes.floatingButton}
              />
              <Text variant="label" align="center">
                {t(labelKey)}
              </Text>
            </Action>
          )
        );
      })}
    </Container>
  );
}

const Container = styled(Row)`
  align-self: stretch;
  padding: ${spacing.xs}px 0;
`;

const Action = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: ${spacing.xs}px;
`;
