import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { TextField } from '../../../components/forms/TextField';
import type { BusinessValues } from './businessValues';

const WORDING_FIELDS = ['invoiceTitle', 'taxLabel', 'invoiceFooter'] as const;

export function WordingCard() {
  const { t } = useTranslation();
  const { control } = useFormContext<BusinessValues>();

  return (
    <CollapsibleCard
      title={t('businesses.wording.title')}
      summary={t('businesses.wording.summary')}
      control={control}
      fieldNames={[...WORDING_FIELDS]}
    >
      {WORDING_FIELDS.map(name => (
        <TextField
          key={name}
          control={control}
          name={name}
          kind={name === 'invoiceFooter' ? 'multiline' : 'text'}
          label={t(`businesses.wording.${name}.label`)}
          hint={t(`businesses.wording.${name}.hint`)}
        />
      ))}
    </CollapsibleCard>
  );
}
