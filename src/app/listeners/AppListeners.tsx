import { useEffect } from 'react';
import type { Business } from '../../domain/business';
import { parseNotificationId } from '../../services/reminders/notification';
import { useDiagnostics } from '../../state/diagnostics';
import { useServices } from '../../state/services';
import { useBooksCheck } from './useBooksCheck';
import { useOpenSubject } from './useOpenSubject';
import { useRefetchOnNavigation } from './useRefetchOnNavigation';
import { useScreenEvents } from './useScreenEvents';

interface AppListenersProps {
  businesses: Business[];
}

/** A leaf component, so that the state of these hooks re-renders no screen. */
export function AppListeners({ businesses }: AppListenersProps) {
  const { notifier } = useServices();
  const { trackEvent } = useDiagnostics();
  const openSubject = useOpenSubject(businesses);

  useBooksCheck(openSubject);
  useRefetchOnNavigation();
  useScreenEvents();
  useEffect(
    () =>
      notifier.subscribeToPresses(id => {
        const subject = parseNotificationId(id);
        if (subject) {
          void trackEvent('notificationOpened');
          openSubject(subject);
        }
      }),
    [notifier, openSubject, trackEvent],
  );

  return null;
}
