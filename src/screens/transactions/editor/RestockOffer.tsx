import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LeaveEditor } from '../../../components/forms/useLeaveGuard';
import { Notice } from '../../../components/ui/Notice';
import { useHasItems } from '../../../state/lookups';
import { useAppNavigation } from '../../navigation';
import type { TransactionValues } from './transactionValues';

interface RestockOfferProps {
  businessId: string;
  leaveEditor: LeaveEditor;
}

/** Stock entered as an expense would be counted again when it is sold. */
export function RestockOffer({ businessId, leaveEditor }: RestockOfferProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, getValues } = useFormContext<TransactionValues>();
  const isRefund = useWatch({ control, name: 'isRefund' });
  const canRestock = useHasItems(businessId, ['physical']) && !isRefund;

  function switchToRestock() {
    leaveEditor(() =>
      navigation.replace('RestockEditor', {
        businessId,
        typedValues: getValues(),
      }),
    );
  }

  return (
    canRestock && (
      <Notice
        icon="package-variant-closed"
        message={t('transactions.editor.restockOffer')}
        action={{
          label: t('inventory.restock.action'),
          onPress: switchToRestock,
        }}
      />
    )
  );
}
