import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/modals/useConfirm';
import type { Invoice } from '../../../domain/invoices/invoice';
import type { english } from '../../../i18n/english';
import { useFormatters } from '../../../state/services';

type ConfirmationName = keyof typeof english.invoices.confirm;

/** Returns a function that runs `action` after a confirmation dialog about `invoice`. */
export function useConfirmedAction(invoice: Invoice) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const confirm = useConfirm();

  return async (
    confirmationName: ConfirmationName,
    action: () => unknown,
    amount = invoice.balance,
  ) => {
    const key = `invoices.confirm.${confirmationName}` as const;
    const params = {
      number: invoice.number,
      amount: formatMoney(amount, invoice.currency),
    };
    const isConfirmed = await confirm({
      title: t(`${key}.title`, params),
      message: t(`${key}.message`, params),
      confirmLabel: t(`${key}.action`),
      isDestructive: confirmationName !== 'correct',
    });
    if (isConfirmed) {
      await action();
    }
  };
}
