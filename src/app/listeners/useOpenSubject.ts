import { StackActions } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { useSheetStack } from '../../components/modals/sheetContexts';
import type { Business } from '../../domain/business';
import { getWeekEndingOn } from '../../domain/dates/intervals';
import type { IsoDate } from '../../domain/dates/isoDate';
import { i18n } from '../../i18n/i18n';
import type { RouteParams } from '../../screens/navigation';
import type { Subject } from '../../services/reminders/notification';
import { useToday } from '../../state/today';
import { navigationRef } from '../navigation/navigationRef';
import { type ScreenName, useCurrentScreenName } from './useCurrentScreenName';

type Route = { [Name in ScreenName]: [Name, RouteParams[Name]] }[ScreenName];

function toRoute(
  { kind, recordId: id = '' }: Subject,
  businessIds: string[],
  today: IsoDate,
): Route {
  switch (kind) {
    case 'dailyLog':
      return ['TransactionEditor', {}];
    case 'weeklyCheckIn': {
      const range = getWeekEndingOn(today);
      const title = i18n.t('reminders.weeklyCheckIn.screenTitle');
      return [
        'TransactionResults',
        { title, filter: { businessIds, type: 'income', range } },
      ];
    }
    case 'overdueInvoices': {
      const title = i18n.t('reminders.overdueInvoices.screenTitle');
      return ['InvoiceResults', { title, businessIds, status: 'overdue' }];
    }
    case 'invoice':
      return ['InvoiceDetail', { id }];
    case 'item':
      return ['ItemDetail', { id }];
    case 'transaction':
      return ['TransactionEditor', { id }];
    case 'inventory':
      return ['Inventory', undefined];
    case 'recurrences':
      return ['Recurrences', undefined];
  }
}

/**
 * Returns a function that pushes a subject's screen onto the active stack, so
 * an unsaved form stays beneath it. It waits for an open sheet to close.
 */
export function useOpenSubject(
  businesses: Business[],
): (subject: Subject) => void {
  const [subject, setSubject] = useState<Subject | null>(null);
  const today = useToday();
  const { topSheetId } = useSheetStack();
  const canNavigate =
    useCurrentScreenName() !== null && topSheetId === undefined;

  useEffect(() => {
    if (subject === null || !canNavigate) {
      return;
    }
    setSubject(null);
    const businessIds = businesses.map(business => business.id);
    const [name, params] = toRoute(subject, businessIds, today);
    const currentRoute = navigationRef.getCurrentRoute();
    if (currentRoute?.name !== name || !isEqual(currentRoute.params, params)) {
      navigationRef.dispatch(StackActions.push(name, params));
    }
  }, [subject, canNavigate, businesses, today]);

  return setSubject;
}
