import isEmpty from 'lodash/isEmpty';
import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ValidationError } from '../../domain/errors';
import { translateErrorKey } from '../../i18n/describeError';
import { hideToast, showErrorToast, showToast } from '../modals/toast';

function showCheckFieldsToast() {
  showToast(translateErrorKey('common.errors.checkFields'), {
    tone: 'negative',
  });
}

function showSubmitError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
) {
  const issues = (error instanceof ValidationError ? error.issues : [])
    .map(issue => ({ ...issue, name: issue.field as FieldPath<Values> }))
    .filter(({ name }) => form.getValues(name) !== undefined);
  if (issues.length === 0) {
    showErrorToast(error);
    return;
  }
  // In reverse, so that the first issue ends up focused and displayed.
  for (const { name, key, params } of issues.reverse()) {
    form.setError(
      name,
      { message: translateErrorKey(key, params) },
      { shouldFocus: true },
    );
  }
  showCheckFieldsToast();
}

/**
 * Returns the press handler of a submit button. It ignores presses while
 * `submit` runs, and shows a command's validation issues beside their fields.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submit: (values: Values) => unknown,
): () => void {
  const isRunningRef = useRef(false);
  return async () => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      // An error on a list or a hidden field would otherwise block every retry.
      // Clearing re-renders every field, even if there is no error.
      if (!isEmpty(form.getErrors())) {
        form.clearErrors();
      }
      // Dismisses the error toast of the previous attempt.
      hideToast();
      await form.handleSubmit(values => submit(values), showCheckFieldsToast)();
    } catch (error) {
      showSubmitError(form, error);
    } finally {
      isRunningRef.current = false;
    }
  };
}
