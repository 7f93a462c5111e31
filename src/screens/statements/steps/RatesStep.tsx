import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ExchangeRateField } from '../../../components/forms/ExchangeRateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Card } from '../../../components/ui/Card';
import type { IconAction } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { isCurrencyCode } from '../../../domain/money/currencies';
import { validateInput } from '../../../domain/validateInput';
import {
  type RatesInput,
  ratesInputSchema,
} from '../../../services/statements/planning/rates';
import { useLastRates } from '../../../state/settings';
import type { StepProps } from './stepProps';

interface RatesStepProps extends StepProps {
  action: IconAction;
}

export function RatesStep({ draft, action, onAnswer }: RatesStepProps) {
  const { t } = useTranslation();
  const { requiredRates, baseCurrency } = draft;
  const getLastRate = useLastRates();
  const form = useForm<RatesInput>({
    defaultValues: Object.fromEntries(
      requiredRates.map(({ currency }) => [
        currency,
        draft.rates[currency] ?? getLastRate(currency, baseCurrency),
      ]),
    ),
  });
  const handleContinue = useSubmit(form, values =>
    onAnswer({ rates: validateInput(ratesInputSchema, values) }),
  );

  return (
    <FormScreen
      title={t('statements.rates.title')}
      subtitle={draft.fileName}
      action={action}
      saveLabel={t('statements.rates.continue')}
      onSave={handleContinue}
    >
      {requiredRates.map(({ currency, rowCount, sampleAmount }) => (
        <Card
          key={currency}
          title={t('statements.rates.rows', { count: rowCount, currency })}
        >
          <ExchangeRateField
            control={form.control}
            name={currency}
            currency={currency}
            baseCurrency={baseCurrency}
            // A withdrawn currency cannot be formatted.
            amount={isCurrencyCode(currency) ? sampleAmount : null}
          />
        </Card>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('statements.rates.hint', { baseCurrency })}
      </Text>
    </FormScreen>
  );
}
