import { useEffect, useMemo } from 'react';
import { createBooksCheck } from '../../services/reminders/booksCheck';
import type { Subject } from '../../services/reminders/notification';
import { useDiagnostics } from '../../state/diagnostics';
import { useRequestNotificationPermission } from '../../state/notifications';
import { useServices } from '../../state/services';
import { useToday } from '../../state/today';
import { useAfterCommand } from '../../state/useAfterCommand';
import { useForegroundEffect } from '../../state/useForegroundEffect';
import { isInBackground } from './isInBackground';
import { useRecurrenceAnnouncer } from './useRecurrenceAnnouncer';

/** Runs the check at launch, on a new day, on foreground, and after a command or settings change. */
export function useBooksCheck(openSubject: (subject: Subject) => void) {
  const services = useServices();
  const diagnostics = useDiagnostics();
  const today = useToday();
  const announceOutcome = useRecurrenceAnnouncer(openSubject);
  const requestPermission = useRequestNotificationPermission();
  const checkBooks = useMemo(
    () =>
      createBooksCheck(services, diagnostics, {
        requestPermission: async () =>
          isInBackground() ? 'undetermined' : requestPermission(),
        announceOutcome,
      }),
    [services, diagnostics, announceOutcome, requestPermission],
  );

  useEffect(() => {
    void checkBooks();
  }, [checkBooks, today]);
  useEffect(
    () => services.settings.subscribe(checkBooks),
    [services, checkBooks],
  );
  useForegroundEffect(checkBooks);
  useAfterCommand(checkBooks);
}
