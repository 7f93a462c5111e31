import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../modals/useConfirm';

interface LeaveGuardProps<Values extends FieldValues> {
  control: Control<Values>;
  /** True once the editor closes itself, which needs no confirmation. */
  isLeavingRef: RefObject<boolean>;
}

export function LeaveGuard<Values extends FieldValues>({
  control,
  isLeavingRef,
}: LeaveGuardProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control });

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

  return null;
}
