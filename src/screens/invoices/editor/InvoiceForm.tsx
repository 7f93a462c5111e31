import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContactField } from '../../../components/forms/ContactField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ProjectField } from '../../../components/forms/ProjectField';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import type { LastTaxTerms } from '../../../domain/invoices/invoice';
import { useBusiness } from '../../../state/scope';
import { CreditFields } from './CreditFields';
import { DatesCard } from './DatesCard';
import type { EditorMode, InvoiceValues } from './invoiceValues';
import { LinesCard } from './LinesCard';
import { MoreDetailsCard } from './MoreDetailsCard';
import { NewDocumentFields } from './NewDocumentFields';
import { PinnedTotal } from './PinnedTotal';
import { TotalsCard } from './TotalsCard';
import { useEditorActions } from './useEditorActions';

interface InvoiceFormProps {
  mode: EditorMode;
  initialValues: InvoiceValues;
  lastTaxTerms: LastTaxTerms[];
}

export function InvoiceForm({
  mode,
  initialValues,
  lastTaxTerms,
}: InvoiceFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initialValues });
  const { control } = form;
  const [kind, businessId] = useWatch({
    control,
    name: ['kind', 'businessId'],
  });
  const business = useBusiness(businessId);
  const { savedDraft, handleSave, handlePreview } = useEditorActions(
    form,
    mode,
  );

  function getTitle() {
    if (mode.name !== 'draft') {
      const { number } = mode.details.invoice;
      return t(`invoices.editor.titles.${mode.name}`, { number });
    }
    return savedDraft
      ? t('invoices.editor.titles.draft', { number: savedDraft.number })
      : t(`invoices.new.${kind}`);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={getTitle()}
        subtitle={business.name}
        action={
          mode.name === 'draft'
            ? {
                icon: 'eye-outline',
                label: t('invoices.actions.preview'),
                onPress: handlePreview,
              }
            : undefined
        }
        saveLabel={
          mode.name === 'credit' ? t('invoices.credit.issue') : undefined
        }
        onSave={handleSave}
        footerAccessory={<PinnedTotal />}
      >
        {mode.name === 'draft' && !savedDraft && (
          <NewDocumentFields lastTaxTerms={lastTaxTerms} />
        )}
        {mode.name === 'credit' ? (
          <Notice message={t('invoices.credit.instructions')} />
        ) : (
          <Card>
            <ContactField
              control={control}
              name="contactId"
              businessId={businessId}
              kind="client"
            />
            <ProjectField
              control={control}
              name="projectId"
              businessId={businessId}
            />
          </Card>
        )}
        <LinesCard business={business} mode={mode} />
        <TotalsCard business={business} />
        {mode.name === 'credit' ? (
          <CreditFields details={mode.details} uncredited={mode.uncredited} />
        ) : (
          <>
            <DatesCard kind={kind} />
            <MoreDetailsCard />
          </>
        )}
      </FormScreen>
    </FormProvider>
  );
}
