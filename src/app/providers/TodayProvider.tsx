import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { toIsoDate } from '../../domain/dates/isoDate';
import { useServices } from '../../state/services';
import { TodayContext } from '../../state/today';
import { useForegroundEffect } from '../../state/useForegroundEffect';

// Polling also follows a change of time zone, which a midnight timer would miss.
const POLL_INTERVAL_MS = 5000;

export function TodayProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toIsoDate(clock.now()));
  const refreshToday = useCallback(
    () => setToday(toIsoDate(clock.now())),
    [clock],
  );

  useForegroundEffect(refreshToday);
  useEffect(() => {
    const timer = setInterval(refreshToday, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshToday]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
