import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../components/layout/Row';
import { IconCircle } from '../../components/ui/IconCircle';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { sizes, spacing } from '../../theme/scales';
import { useAppNavigation } from '../navigation';

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = [
    {
      label: t('transactions.addIncome'),
      icon: 'plus-circle',
      tone: 'positive',
      onPress: () =>
        navigation.navigate('TransactionEditor', { type: 'income' }),
    },
    {
      label: t('transactions.addExpense'),
      icon: 'minus-circle',
      tone: 'negative',
      onPress: () =>
        navigation.navigate('TransactionEditor', { type: 'expense' }),
    },
    {
      label: t('dashboard.newInvoice'),
      icon: 'file-document-edit',
      tone: 'info',
      onPress: () => navigation.navigate('InvoiceEditor', {}),
    },
  ] as const;
  return (
    <Container align="flex-start">
      {actions.map(({ label, icon, tone, onPress }) => (
        <Action key={label} onPress={onPress}>
          <IconCircle icon={icon} color={tone} size={sizes.floatingButton} />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Action>
      ))}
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
