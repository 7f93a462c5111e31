import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useRequiredContext } from '../../state/useRequiredContext';
import { SheetGuardContext } from '../modals/sheetContexts';

/** A form inside a `Sheet`, which then asks before a dismissal discards input. */
export function useSheetForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
) {
  const form = useForm<Values>({ defaultValues });
  const setIsDirty = useRequiredContext(SheetGuardContext, 'SheetGuardContext');
  const { isDirty } = form.formState;
  useEffect(() => {
    setIsDirty(isDirty);
    return () => setIsDirty(false);
  }, [isDirty, setIsDirty]);
  return form;
}
