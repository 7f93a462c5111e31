import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../modals/useConfirm';

/** Leaves without asking: back by default, or wherever `navigate` goes. */
export type LeaveEditor = (navigate?: () => void) => void;

/** Asks before the owner leaves a screen with unsaved changes. */
export function useLeaveGuard<Values extends FieldValues>(
  control: Control<Values>,
): LeaveEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control });
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isLeavingRef.current ||
      (await confirm({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.unsaved.discard'),
        cancelLabel: t('common.unsaved.keep'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    // A second call, from a double tap, would also pop the screen below.
    if (!isLeavingRef.current) {
      isLeavingRef.current = true;
      navigate();
    }
  };
}
