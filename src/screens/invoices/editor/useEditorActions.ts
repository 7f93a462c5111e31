import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../../components/forms/useLeaveGuard';
import { useSubmit } from '../../../components/forms/useSubmit';
import { showToast } from '../../../components/modals/toast';
import { useIssueCreditNote, useSaveInvoice } from '../../../state/invoices';
import { useAppNavigation } from '../../navigation';
import {
  dropTrailingBlankLines,
  type EditorMode,
  type InvoiceValues,
} from './invoiceValues';

export function useEditorActions(
  form: UseFormReturn<InvoiceValues>,
  mode: EditorMode,
) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const leaveEditor = useLeaveGuard(form.control);
  const saveInvoice = useSaveInvoice();
  const issueCreditNote = useIssueCreditNote();
  const [savedDraft, setSavedDraft] = useState(
    mode.name === 'draft' ? mode.saved : null,
  );
  const isNewDocument =
    mode.name === 'credit' || (mode.name === 'draft' && !mode.saved);

  const handleSave = useSubmit(form, async values => {
    const input = dropTrailingBlankLines(values);
    const { id, number } =
      mode.name === 'credit'
        ? await issueCreditNote({
            ...input,
            invoiceId: mode.details.invoice.id,
          })
        : await saveInvoice(input);
    showToast(t(`invoices.editor.saved.${mode.name}`, { number }));
    if (isNewDocument) {
      leaveEditor(() => navigation.replace('InvoiceDetail', { id }));
    } else {
      leaveEditor();
    }
  });

  // The draft is saved first, because the PDF prints its number.
  const handlePreview = useSubmit(form, async values => {
    const draft = await saveInvoice(dropTrailingBlankLines(values));
    setSavedDraft(draft);
    form.reset(values);
    showToast(t('invoices.editor.saved.draft', { number: draft.number }));
    navigation.navigate('DocumentPreview', {
      request: { kind: 'invoice', id: draft.id },
    });
  });

  return { savedDraft, handleSave, handlePreview };
}
