import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from 'react';

export const SetLeaveGuardContext = createContext<
  ((guard: ReactElement | null) => void) | null
>(null);

/** Renders a form's guard beside its screen, so that the guard's updates re-render no field. */
export function LeaveGuardHost({ children }: PropsWithChildren) {
  const [guard, setGuard] = useState<ReactElement | null>(null);
  return (
    <SetLeaveGuardContext value={setGuard}>
      {children}
      {guard}
    </SetLeaveGuardContext>
  );
}
