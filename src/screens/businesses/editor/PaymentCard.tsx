import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { Notice } from '../../../components/ui/Notice';
import type { BusinessValues } from './businessValues';

const QR_CODE_FIELDS = [
  { name: 'iban', kind: 'code' },
  { name: 'bic', kind: 'code' },
  { name: 'upiId', kind: 'email' },
  { name: 'paymentLink', kind: 'url' },
] as const;

export function PaymentCard() {
  const { t } = useTranslation();
  const { control } = useFormContext<BusinessValues>();

  return (
    <CollapsibleCard
      title={t('businesses.payment.title')}
      summary={t('businesses.payment.summary')}
      control={control}
      fieldNames={[
        'paymentTermsDays',
        'paymentInstructions',
        ...QR_CODE_FIELDS.map(field => field.name),
      ]}
    >
      <NumberField
        control={control}
        name="paymentTermsDays"
        label={t('businesses.payment.terms.label')}
        hint={t('businesses.payment.terms.hint')}
        suffix={t('businesses.payment.terms.unit')}
      />
      <TextField
        control={control}
        name="paymentInstructions"
        kind="multiline"
        label={t('businesses.payment.instructions.label')}
        hint={t('businesses.payment.instructions.hint')}
      />
      <Notice icon="qrcode" message={t('businesses.payment.qrCode')} />
      {QR_CODE_FIELDS.map(({ name, kind }) => (
        <TextField
          key={name}
          control={control}
          name={name}
          kind={kind}
          label={t(`businesses.payment.${name}.label`)}
          hint={t(`businesses.payment.${name}.hint`)}
        />
      ))}
    </CollapsibleCard>
  );
}
