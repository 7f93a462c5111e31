import { useNavigation } from '@react-navigation/native';
import { useEffect, useId, useRef } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useRequiredContext } from '../../state/useRequiredContext';
import { LeaveGuard } from './LeaveGuard';
import { SetLeaveGuardContext } from './LeaveGuardHost';

/** Calls `navigate`, by default `goBack`, without a confirmation. */
export type LeaveEditor = (navigate?: () => void) => void;

/** Asks before the owner leaves a screen with unsaved changes. */
export function useLeaveGuard<Values extends FieldValues>(
  control: Control<Values>,
): LeaveEditor {
  const navigation = useNavigation();
  const formId = useId();
  const isLeavingRef = useRef(false);
  const setGuard = useRequiredContext(
    SetLeaveGuardContext,
    'SetLeaveGuardContext',
  );

  useEffect(() => {
    setGuard(
      <LeaveGuard key={formId} control={control} isLeavingRef={isLeavingRef} />,
    );
    return () => setGuard(null);
  }, [control, formId, setGuard]);

  return (navigate = navigation.goBack) => {
    // A second call, from a double tap, would also pop the screen below.
    if (!isLeavingRef.current) {
      isLeavingRef.current = true;
      navigate();
    }
  };
}
