import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useConfirmDiscard } from '../modals/useConfirmDiscard';

interface LeaveGuardProps<Values extends FieldValues> {
  control: Control<Values>;
  /** True once the editor closes itself, which needs no confirmation. */
  isLeavingRef: RefObject<boolean>;
}

export function LeaveGuard<Values extends FieldValues>({
  control,
  isLeavingRef,
}: LeaveGuardProps<Values>) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return null;
}
