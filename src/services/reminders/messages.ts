import sumBy from 'lodash/sumBy';
import type { RecurrenceAddition } from '../../domain/recurrences/recurrence';
import type { Formatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type {
  LowStockItem,
  UnpaidInvoice,
} from '../storage/repositories/reminders';
import {
  MAX_SEPARATE_MESSAGE_COUNT,
  type Message,
  type Subject,
} from './notification';

interface FollowUp {
  invoice: UnpaidInvoice;
  overdueDayCount: number;
}

export function buildPeriodicMessage(
  kind: 'dailyLog' | 'weeklyCheckIn',
): Message {
  return {
    subject: { kind },
    title: i18n.t(`reminders.${kind}.title`),
    body: i18n.t(`reminders.${kind}.body`),
  };
}

/** `followUps` all fall on one day. */
export function buildFollowUpMessages(
  followUps: FollowUp[],
  { formatMoney }: Formatters,
): Message[] {
  if (followUps.length > MAX_SEPARATE_MESSAGE_COUNT) {
    return [
      {
        subject: { kind: 'overdueInvoices' },
        title: i18n.t('reminders.overdueInvoices.title', {
          count: followUps.length,
        }),
        body: i18n.t('reminders.overdueInvoices.body'),
      },
    ];
  }
  return followUps.map(({ invoice, overdueDayCount }) => ({
    subject: { kind: 'invoice', recordId: invoice.id },
    title: i18n.t('reminders.invoice.title', {
      number: invoice.number,
      count: overdueDayCount,
    }),
    body: i18n.t('reminders.invoice.body', {
      client: invoice.clientName,
      amount: formatMoney(invoice.balance, invoice.currency),
    }),
  }));
}

export function buildLowStockMessages(items: LowStockItem[]): Message[] {
  if (items.length > MAX_SEPARATE_MESSAGE_COUNT) {
    return [
      {
        subject: { kind: 'inventory' },
        title: i18n.t('reminders.inventory.title', { count: items.length }),
        body: i18n.t('reminders.inventory.body'),
      },
    ];
  }
  return items.map(({ id, name, quantity }) => ({
    subject: { kind: 'item', recordId: id },
    title: i18n.t('reminders.item.title', { name }),
    body:
      quantity > 0
        ? i18n.t('reminders.item.body', { count: quantity })
        : i18n.t('reminders.item.outOfStock'),
  }));
}

/** A single new record opens itself; several open the list of recurrences. */
function getAdditionsSubject(additions: RecurrenceAddition[]): Subject {
  const [first] = additions;
  if (sumBy(additions, 'unannouncedCount') > 1 || !first?.lastRecordId) {
    return { kind: 'recurrences' };
  }
  return {
    kind: first.kind === 'invoice' ? 'invoice' : 'transaction',
    recordId: first.lastRecordId,
  };
}

export function buildAdditionsMessage(
  additions: RecurrenceAddition[],
): Message {
  const phrases = (['expense', 'income', 'invoice'] as const).flatMap(kind => {
    const count = sumBy(
      additions.filter(addition => addition.kind === kind),
      'unannouncedCount',
    );
    return count > 0 ? [i18n.t(`reminders.additions.${kind}`, { count })] : [];
  });
  return {
    subject: getAdditionsSubject(additions),
    title: i18n.t('reminders.additions.title'),
    body: phrases.join(i18n.t('reminders.additions.separator')),
  };
}
