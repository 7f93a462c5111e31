import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { ColorField } from '../../../components/forms/ColorField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { LogoField } from '../../../components/forms/LogoField';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { useCurrencyOptions } from '../../../components/forms/useCurrencyOptions';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { Card } from '../../../components/ui/Card';
import {
  BUSINESS_DEFAULTS,
  type BusinessDetails,
  isBaseCurrencyLocked,
} from '../../../domain/business';
import { SWATCHES } from '../../../domain/swatches';
import { useAddBusiness, useSaveBusiness } from '../../../state/businesses';
import { useScope } from '../../../state/scope';
import { PartyFields } from '../../contacts/PartyFields';
import {
  type BusinessValues,
  createBlankBusiness,
  omitUneditedCounters,
} from './businessValues';
import { DeleteBusinessButton } from './DeleteBusinessButton';
import { FinancialYearCard } from './FinancialYearCard';
import { NumberingCard } from './NumberingCard';
import { PaymentCard } from './PaymentCard';
import { WordingCard } from './WordingCard';

const BRAND_SWATCHES = { ...SWATCHES, green: BUSINESS_DEFAULTS.brandColor };

interface BusinessFormProps {
  /** Null for a new business. */
  saved: BusinessDetails | null;
}

export function BusinessForm({ saved }: BusinessFormProps) {
  const { t } = useTranslation();
  const { activeBusiness } = useScope();
  const { baseCurrency } = saved?.business ?? activeBusiness;
  const currencyOptions = useCurrencyOptions(baseCurrency);
  const addBusiness = useAddBusiness();
  const saveBusiness = useSaveBusiness();
  const { form, leaveEditor, handleSave } = useEditorForm<BusinessValues>(
    saved
      ? { ...saved.business, logo: saved.logo }
      : createBlankBusiness(baseCurrency),
    values =>
      saved
        ? saveBusiness(omitUneditedCounters(values, saved.business))
        : addBusiness(values),
    t(saved ? 'businesses.saved' : 'businesses.added'),
  );
  const { control } = form;
  const isCurrencyLocked =
    saved !== null && isBaseCurrencyLocked(saved.recordCounts);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(saved ? 'businesses.edit' : 'common.addBusiness')}
        subtitle={saved?.business.name}
        onSave={handleSave}
      >
        <Card>
          <TextField
            control={control}
            name="name"
            kind="name"
            label={t('businesses.name')}
            autoFocus={!saved}
          />
          <SelectField
            control={control}
            name="baseCurrency"
            label={t('money.baseCurrency')}
            hint={t(
              isCurrencyLocked
                ? 'businesses.errors.currencyLocked'
                : 'businesses.currencyHint',
            )}
            options={currencyOptions}
            isDisabled={isCurrencyLocked}
          />
          <LogoField control={control} name="logo" />
        </Card>
        <CollapsibleCard
          title={t('businesses.contact.title')}
          summary={t('businesses.contact.summary')}
          control={control}
          fieldNames={['email', 'phone', 'address', 'taxId']}
        >
          <PartyFields />
        </CollapsibleCard>
        <CollapsibleCard
          title={t('businesses.brand.title')}
          summary={t('businesses.brand.summary')}
          control={control}
          fieldNames={['brandColor']}
        >
          <ColorField
            control={control}
            name="brandColor"
            label={t('categories.color')}
            hexLabel={t('businesses.brand.hex')}
            swatches={BRAND_SWATCHES}
          />
        </CollapsibleCard>
        <PaymentCard />
        <WordingCard />
        <NumberingCard />
        <FinancialYearCard />
        {saved && (
          <DeleteBusinessButton details={saved} onDeleted={leaveEditor} />
        )}
      </FormScreen>
    </FormProvider>
  );
}
