import { useEffect } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { getRestockTaxSubject } from '../../../domain/transactions/taxRateHistory';
import type { TransactionDetails } from '../../../domain/transactions/transactionDetails';
import { useSaveRestock } from '../../../state/items';
import { useBusiness } from '../../../state/scope';
import { useToday } from '../../../state/today';
import { AmountFields } from '../../transactions/editor/AmountFields';
import { DeleteTransactionButton } from '../../transactions/editor/DeleteTransactionButton';
import { TaxChipsField } from '../../transactions/tax/TaxChipsField';
import { RestockDetailFields } from './RestockDetailFields';
import { RestockItemFields } from './RestockItemFields';
import {
  createBlankRestock,
  type RestockEditorParams,
  type RestockValues,
  toRestockValues,
} from './restockValues';

interface RestockFormProps {
  /** Null for a new restock. */
  saved: TransactionDetails | null;
  params: RestockEditorParams;
}

export function RestockForm({ saved, params }: RestockFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { businessId, itemId = null, typedValues } = params;
  const { name, baseCurrency } = useBusiness(businessId);
  const { form, leaveEditor, handleSave } = useEditorForm<RestockValues>(
    saved
      ? toRestockValues(saved)
      : createBlankRestock(itemId, baseCurrency, today),
    useSaveRestock(),
    t('inventory.restock.saved'),
  );
  const { control, getValues, reset } = form;
  const chosenItemId = useWatch({ control, name: 'itemId' });

  // Applied as changes instead of defaults, so that the leave guard protects them.
  useEffect(() => {
    if (typedValues) {
      reset({ ...getValues(), ...typedValues }, { keepDefaultValues: true });
    }
  }, [typedValues, getValues, reset]);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(saved ? 'inventory.restock.edit' : 'inventory.restock.action')}
        subtitle={name}
        onSave={handleSave}
      >
        <Card>
          <RestockItemFields businessId={businessId} isNew={!saved} />
          <AmountFields
            baseCurrency={baseCurrency}
            label={t('inventory.restock.totalCost')}
          />
          <TaxChipsField
            subject={getRestockTaxSubject(businessId)}
            itemLines={
              chosenItemId ? [{ itemId: chosenItemId, quantity: 1 }] : []
            }
          />
          <DateField control={control} name="date" label={t('common.date')} />
        </Card>
        <RestockDetailFields
          businessId={businessId}
          initialValues={{ ...getValues(), ...typedValues }}
        />
        <Notice tone="neutral" message={t('inventory.restock.notice')} />
        {saved && (
          <DeleteTransactionButton
            transaction={saved.transaction}
            onDeleted={leaveEditor}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
