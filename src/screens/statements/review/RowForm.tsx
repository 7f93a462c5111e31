import compact from 'lodash/compact';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryField } from '../../../components/forms/CategoryField';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { SelectField } from '../../../components/forms/SelectField';
import { Column } from '../../../components/layout/Column';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import {
  getRowType,
  ROW_KINDS,
} from '../../../services/statements/planning/classification';
import {
  listMatchOptions,
  listPayeeRows,
  type RowRevision,
} from '../../../services/statements/planning/revisePlan';
import type {
  ImportPlan,
  PlannedRow,
} from '../../../services/statements/planning/types';
import { useCategories } from '../../../state/lookups';
import { useFormatters } from '../../../state/services';
import { getAmountTone } from '../../../theme/theme';
import { type RowChoice, toRowRevision, toRowValues } from './rowValues';

interface RowFormProps {
  plan: ImportPlan;
  row: PlannedRow;
  onSubmit: (revision: RowRevision) => void;
}

export function RowForm({ plan, row, onSubmit }: RowFormProps) {
  const { t } = useTranslation();
  const { formatDate, formatSignedMoney } = useFormatters();
  const { businessId } = plan.file;
  const { source, amount } = row;
  const categories = [
    ...(useCategories([businessId]).data ?? []),
    ...plan.newCategories,
  ];
  const matchOptions = useMemo(() => listMatchOptions(plan, row), [plan, row]);
  const payeeRowCount = useMemo(
    () => listPayeeRows(plan, row).length,
    [plan, row],
  );

  const { control, getValues } = useForm({
    defaultValues: toRowValues(row, matchOptions),
  });
  const choice = useWatch({ control, name: 'choice' });
  const choices = compact<RowChoice>([
    ...ROW_KINDS,
    matchOptions.length > 0 && 'match',
    'excluded',
  ]);
  const canApplyToPayee = choice !== 'match' && payeeRowCount > 1;

  function submitChoice(isForWholePayee: boolean) {
    onSubmit({
      ...toRowRevision(row, getValues(), categories, matchOptions),
      isForWholePayee,
    });
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="bodyStrong" numberOfLines={4}>
          {joinDetails([source.payee, source.notes])}
        </Text>
        <ValueRow
          label={formatDate(row.date)}
          value={formatSignedMoney(amount, row.currency)}
          color={getAmountTone(amount)}
        />
      </Column>
      <ChoiceField
        control={control}
        name="choice"
        variant="chips"
        label={t('statements.row.title')}
        isLabelHidden
        hint={
          choice === 'regular' ? undefined : t(`statements.row.hints.${choice}`)
        }
        options={choices.map(value => ({
          value,
          label:
            value === 'regular'
              ? t(`common.${getRowType({ amount, isRefund: false })}`)
              : t(`statements.row.${value}`),
        }))}
      />
      {(choice === 'regular' || choice === 'refund') && (
        <CategoryField
          control={control}
          name="categoryId"
          placeholder={t('common.uncategorized')}
          isClearable
          unsavedCategories={plan.newCategories}
          businessId={businessId}
          type={getRowType({ amount, isRefund: choice === 'refund' })}
        />
      )}
      {choice === 'match' && (
        <SelectField
          control={control}
          name="matchId"
          label={t('statements.row.matchWith')}
          options={matchOptions.map(match => ({
            value: match.id,
            label: joinDetails([
              match.invoiceNumber ?? formatDate(match.date),
              match.description,
            ]),
            description: joinDetails([
              t(`statements.candidates.${match.kind}`),
              formatSignedMoney(match.amount, match.currency),
            ]),
          }))}
        />
      )}
      {canApplyToPayee && (
        <Button
          label={t('statements.row.applyToPayee', { count: payeeRowCount })}
          onPress={() => submitChoice(true)}
        />
      )}
      <Button
        variant={canApplyToPayee ? 'soft' : 'filled'}
        label={t(
          canApplyToPayee
            ? 'statements.row.applyToRow'
            : 'statements.row.apply',
        )}
        onPress={() => submitChoice(false)}
      />
    </>
  );
}
