import isEqual from 'lodash/isEqual';
import zipObject from 'lodash/zipObject';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SelectField } from '../../../components/forms/SelectField';
import { useCurrencyOptions } from '../../../components/forms/useCurrencyOptions';
import { useSubmit } from '../../../components/forms/useSubmit';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { COLUMN_ROLES } from '../../../services/statements/reading/types';
import { getOptionLabel, getQuestionTitle } from './questionText';
import type { StepProps } from './stepProps';

/** Corrects the columns, the currency and any earlier answers. */
export function ColumnsStep({ draft, onAnswer }: StepProps) {
  const { t } = useTranslation();
  const { settings, baseCurrency } = draft;
  const { columns, missingRoles, answeredQuestions } = draft.statement;
  const currencyOptions = useCurrencyOptions(baseCurrency);
  const roleOptions = COLUMN_ROLES.map(role => ({
    value: role,
    label: t(`statementReading.roles.${role}`),
  }));
  const currentRoles = columns.map(column => column.role);
  const form = useForm({
    defaultValues: {
      roles: currentRoles,
      answers: answeredQuestions.map(({ id }) => settings.answers?.[id] ?? ''),
      currency: settings.currency ?? baseCurrency,
    },
  });

  const handleApply = useSubmit(form, ({ roles, answers, currency }) =>
    onAnswer({
      settings: {
        roles: isEqual(roles, currentRoles) ? settings.roles : roles,
        answers: {
          ...settings.answers,
          ...zipObject(
            answeredQuestions.map(({ id }) => id),
            answers,
          ),
        },
        currency: currency === baseCurrency ? undefined : currency,
      },
    }),
  );

  return (
    <FormScreen
      title={t('statements.columns.title')}
      subtitle={draft.fileName}
      saveLabel={t('statements.columns.apply')}
      onSave={handleApply}
    >
      {missingRoles.map(role => (
        <Notice
          key={role}
          tone="warning"
          message={t(`statementReading.missingRoles.${role}`)}
        />
      ))}
      <Card title={t('statements.columns.reading')}>
        {answeredQuestions.map((question, index) => (
          <ChoiceField
            key={question.id}
            control={form.control}
            name={`answers.${index}`}
            label={getQuestionTitle(question)}
            options={question.options.map(({ value }) => ({
              value,
              label: getOptionLabel(question, value),
            }))}
          />
        ))}
        <SelectField
          control={form.control}
          name="currency"
          label={t('money.currency')}
          hint={t('statements.columns.currencyHint')}
          options={currencyOptions}
        />
      </Card>
      <Card title={t('statements.columns.list')}>
        {columns.map(({ index, header, sampleCells }) => (
          <SelectField
            key={index}
            control={form.control}
            name={`roles.${index}`}
            label={
              header ?? t('statements.columns.unnamed', { number: index + 1 })
            }
            hint={joinDetails(sampleCells) || undefined}
            options={roleOptions}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
