import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { showToast } from '../modals/toast';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

/** The form of an editor screen: guards unsaved changes, and closes the screen after `save`. */
export function useEditorForm<Values extends FieldValues>(
  initialValues: DefaultValues<Values>,
  save: (values: Values) => Promise<unknown>,
  savedMessage?: string,
) {
  const form = useForm<Values>({ defaultValues: initialValues });
  const leaveEditor = useLeaveGuard(form.control);
  const handleSave = useSubmit(form, async values => {
    await save(values);
    if (savedMessage) {
      showToast(savedMessage);
    }
    leaveEditor();
  });
  return { form, leaveEditor, handleSave };
}

export type EditorForm<Values extends FieldValues> = ReturnType<
  typeof useEditorForm<Values>
>;
