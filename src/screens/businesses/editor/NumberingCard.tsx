import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { Divider } from '../../../components/ui/Divider';
import { Notice } from '../../../components/ui/Notice';
import { NUMBERING_FIELDS } from '../../../domain/invoices/invoice';
import type { BusinessValues } from './businessValues';
import { NumberingFields } from './NumberingFields';

export function NumberingCard() {
  const { t } = useTranslation();
  const { control } = useFormContext<BusinessValues>();

  return (
    <CollapsibleCard
      title={t('businesses.numbering.title')}
      summary={t('businesses.numbering.summary')}
      control={control}
      fieldNames={Object.values(NUMBERING_FIELDS).flatMap(
        ({ prefix, counter }) => [prefix, counter],
      )}
    >
      <NumberingFields kind="invoice" />
      <Divider />
      <NumberingFields kind="quote" />
      <Divider />
      <NumberingFields kind="creditNote" />
      <Notice tone="neutral" message={t('businesses.numbering.hint')} />
    </CollapsibleCard>
  );
}
