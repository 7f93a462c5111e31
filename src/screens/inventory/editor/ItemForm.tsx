import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusinessField } from '../../../components/forms/BusinessField';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MoneyField } from '../../../components/forms/MoneyField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { MAX_DECIMALS } from '../../../domain/money/decimal';
import { ITEM_KINDS, type ItemDetails } from '../../../domain/stock/item';
import { useSaveItem } from '../../../state/items';
import { useBusiness, useScope } from '../../../state/scope';
import { DeleteItemButton } from './DeleteItemButton';
import { createBlankItem, type ItemValues } from './itemValues';
import { StockFields } from './StockFields';

interface ItemFormProps {
  /** Null for a new item. */
  saved: ItemDetails | null;
}

export function ItemForm({ saved }: ItemFormProps) {
  const { t } = useTranslation();
  const { activeBusiness } = useScope();
  const saveItem = useSaveItem();
  const { form, leaveEditor, handleSave } = useEditorForm<ItemValues>(
    saved ?? createBlankItem(activeBusiness.id),
    values => saveItem({ ...values, original: saved }),
    t('inventory.saved'),
  );
  const { control } = form;
  const [businessId, kind] = useWatch({
    control,
    name: ['businessId', 'kind'],
  });
  const business = useBusiness(businessId);
  const priceProps = {
    control,
    currency: business.baseCurrency,
    maxDecimals: MAX_DECIMALS.unitPrice,
    placeholder: '0',
  };

  return (
    <FormScreen
      title={t(saved ? 'inventory.edit' : 'inventory.add')}
      subtitle={business.name}
      onSave={handleSave}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('inventory.kind')}
        isLabelHidden
        options={ITEM_KINDS.map(value => ({
          value,
          label: t(`inventory.kinds.${value}`),
        }))}
      />
      <Card>
        {!saved && <BusinessField control={control} name="businessId" />}
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          autoFocus={!saved}
        />
        <MoneyField
          {...priceProps}
          name="salePrice"
          label={t('inventory.salePrice')}
        />
        <MoneyField
          {...priceProps}
          name="unitCost"
          label={t('inventory.unitCost')}
          hint={t(
            saved?.isRestocked
              ? 'inventory.averageCostHint'
              : 'inventory.unitCostHint',
          )}
        />
        {kind === 'physical' && <StockFields control={control} saved={saved} />}
        <TextField
          control={control}
          name="sku"
          kind="code"
          label={t('inventory.sku')}
        />
      </Card>
      {kind === 'digital' && (
        <Notice tone="neutral" message={t('inventory.digitalNotice')} />
      )}
      {saved && (
        <Card>
          <SwitchField
            control={control}
            name="isArchived"
            label={t('inventory.levels.archived')}
            hint={t(
              saved.hasTradingHistory
                ? 'inventory.archiveOnlyHint'
                : 'inventory.archiveHint',
            )}
          />
        </Card>
      )}
      {saved && !saved.hasTradingHistory && (
        <DeleteItemButton item={saved} leaveEditor={leaveEditor} />
      )}
    </FormScreen>
  );
}
