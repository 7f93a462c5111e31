import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryField } from '../../../components/forms/CategoryField';
import { DateField } from '../../../components/forms/DateField';
import { ExchangeRateField } from '../../../components/forms/ExchangeRateField';
import { MoneyField } from '../../../components/forms/MoneyField';
import { useSheetForm } from '../../../components/forms/useSheetForm';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Row } from '../../../components/layout/Row';
import { showToast } from '../../../components/modals/toast';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { Invoice } from '../../../domain/invoices/invoice';
import type { PaymentInput } from '../../../domain/invoices/invoiceInput';
import { prorateAmount, toMajorText } from '../../../domain/money/money';
import { useRecordPayment } from '../../../state/invoices';
import { useBusiness } from '../../../state/scope';
import { useFormatters } from '../../../state/services';
import { useLastRates } from '../../../state/settings';
import { useToday } from '../../../state/today';
import { useInitialBalanceText } from './useInitialBalanceText';

/** `markPaid` books the whole balance. `recordPayment` asks for an amount. */
export type PaymentAction = 'markPaid' | 'recordPayment';

interface PaymentFormProps {
  action: PaymentAction;
  invoice: Invoice;
  defaultCategoryId: string | null;
  onPartPayment: () => void;
  onDone: () => void;
}

export function PaymentForm({
  action,
  invoice,
  defaultCategoryId,
  onPartPayment,
  onDone,
}: PaymentFormProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { businessId, currency } = invoice;
  const { baseCurrency } = useBusiness(businessId);
  const getLastRate = useLastRates();
  const recordPayment = useRecordPayment();
  const feeField = useDisclosure();
  const balanceText = useInitialBalanceText(invoice);

  const form = useSheetForm<Required<PaymentInput>>({
    invoiceId: invoice.id,
    amount:
      action === 'markPaid' ? toMajorText(invoice.balance, currency) : null,
    fee: null,
    date: useToday(),
    categoryId: defaultCategoryId,
    fxRateToBase: getLastRate(currency, baseCurrency) ?? invoice.fxRateToBase,
  });
  const { control } = form;
  const amount = useWatch({ control, name: 'amount' });

  const handleConfirm = useSubmit(form, async values => {
    const payment = await recordPayment(values);
    showToast(
      t('invoices.payment.recorded', {
        amount: formatMoney(payment.amount, currency),
      }),
    );
    onDone();
  });

  function switchToPartPayment() {
    form.setValue('amount', null);
    onPartPayment();
  }

  function fillHalfBalance() {
    const halfBalance = prorateAmount(invoice.balance, 1, 2);
    form.setValue('amount', toMajorText(halfBalance, currency), {
      shouldValidate: true,
    });
    onPartPayment();
  }

  return (
    <>
      {action === 'markPaid' ? (
        <ValueRow label={t('money.amount')} value={balanceText} isTotal />
      ) : (
        <MoneyField
          control={control}
          name="amount"
          label={t('money.amount')}
          hint={t('invoices.payment.balanceHint', { amount: balanceText })}
          currency={currency}
          autoFocus
        />
      )}
      {invoice.total > 0 && (
        <Row>
          <Chip label={t('invoices.payment.half')} onPress={fillHalfBalance} />
          {action === 'markPaid' && (
            <Chip
              label={t('invoices.payment.otherAmount')}
              onPress={switchToPartPayment}
            />
          )}
        </Row>
      )}
      <DateField
        control={control}
        name="date"
        label={t('invoices.payment.date')}
      />
      <CategoryField
        control={control}
        name="categoryId"
        businessId={businessId}
        type="income"
      />
      <ExchangeRateField
        control={control}
        name="fxRateToBase"
        amount={amount}
        currency={currency}
        baseCurrency={baseCurrency}
      />
      {feeField.isOpen ? (
        <MoneyField
          control={control}
          name="fee"
          label={t('invoices.payment.fee')}
          hint={t('invoices.payment.feeHint')}
          currency={currency}
          autoFocus
        />
      ) : (
        <Row>
          <Chip
            icon="plus"
            label={t('invoices.payment.addFee')}
            onPress={feeField.open}
          />
        </Row>
      )}
      <Button label={t('invoices.payment.confirm')} onPress={handleConfirm} />
    </>
  );
}
