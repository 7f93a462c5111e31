import compact from 'lodash/compact';
import { useCallback, useRef } from 'react';
import { showToast } from '../../components/modals/toast';
import { toIsoDate } from '../../domain/dates/isoDate';
import { i18n } from '../../i18n/i18n';
import type { RecurrenceOutcome } from '../../services/reminders/booksCheck';
import { buildAdditionsMessage } from '../../services/reminders/messages';
import type { Subject } from '../../services/reminders/notification';
import { useTakeAdditions } from '../../state/recurrences';
import { useServices } from '../../state/services';
import { isInBackground } from './isInBackground';

/** Returns a function that shows what was added and, once a day, what is blocked. */
export function useRecurrenceAnnouncer(
  openSubject: (subject: Subject) => void,
) {
  const { clock } = useServices();
  const takeAdditions = useTakeAdditions();
  const lastWarningDateRef = useRef('');

  return useCallback(
    async ({ blockedIds }: RecurrenceOutcome) => {
      if (isInBackground()) {
        return;
      }
      const additions = await takeAdditions();
      const message =
        additions.length > 0 ? buildAdditionsMessage(additions) : null;
      const today = toIsoDate(clock.now());
      const hasWarning =
        blockedIds.length > 0 && lastWarningDateRef.current !== today;
      if (hasWarning) {
        lastWarningDateRef.current = today;
      }
      const sentences = compact([
        message &&
          i18n.t('reminders.additions.toast', {
            title: message.title,
            body: message.body,
          }),
        hasWarning && i18n.t('reminders.blocked', { count: blockedIds.length }),
      ]);
      if (sentences.length === 0) {
        return;
      }
      const subject: Subject =
        message && !hasWarning ? message.subject : { kind: 'recurrences' };
      showToast(sentences.join(' '), {
        tone: hasWarning ? 'warning' : 'info',
        action: {
          label: i18n.t('reminders.view'),
          onPress: () => openSubject(subject),
        },
      });
    },
    [clock, openSubject, takeAdditions],
  );
}
