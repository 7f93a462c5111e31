import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, withErrorToast } from '../../../components/modals/toast';
import type { Invoice } from '../../../domain/invoices/invoice';
import { useShareDocument } from '../../../state/documents';
import {
  useMarkInvoiceSent,
  useRecordReminderSent,
  useReturnInvoiceToDraft,
} from '../../../state/invoices';

/**
 * Neither platform reports a share reliably. Android returns `dismissed` for many
 * sent e-mails and iOS returns `completed` for Copy, so both can be overridden.
 */
export function useSendHandlers({ id, number }: Invoice, onSent?: () => void) {
  const { t } = useTranslation();
  const shareDocument = useShareDocument();
  const markInvoiceSent = useMarkInvoiceSent();
  const returnInvoiceToDraft = useReturnInvoiceToDraft();
  const recordReminderSent = useRecordReminderSent();
  const [isSendUnconfirmed, setIsSendUnconfirmed] = useState(false);

  async function markSent() {
    await markInvoiceSent({ id });
    setIsSendUnconfirmed(false);
    showToast(t('invoices.sending.sent', { number }), {
      action: {
        label: t('common.undo'),
        onPress: withErrorToast(() => returnInvoiceToDraft({ id })),
      },
    });
    onSent?.();
  }

  async function markReminded() {
    await recordReminderSent({ id });
    showToast(t('invoices.sending.reminded'));
  }

  async function sendDraft() {
    const outcome = await shareDocument({ kind: 'invoice', id });
    if (outcome === 'completed') {
      await markSent();
    } else {
      setIsSendUnconfirmed(true);
      showToast(t(`invoices.sending.draftFailures.${outcome}`), {
        tone: 'negative',
      });
    }
  }

  async function sendReminder() {
    const outcome = await shareDocument({ kind: 'reminder', id });
    if (outcome === 'completed') {
      await markReminded();
    } else {
      showToast(t(`invoices.sending.failures.${outcome}`), {
        tone: 'negative',
        action: {
          label: t('invoices.sending.markReminded'),
          onPress: withErrorToast(markReminded),
        },
      });
    }
  }

  async function shareCopy() {
    const outcome = await shareDocument({ kind: 'invoice', id });
    if (outcome !== 'completed') {
      showToast(t(`invoices.sending.failures.${outcome}`), {
        tone: 'negative',
      });
    }
  }

  return {
    isSendUnconfirmed,
    send: sendDraft,
    markSent,
    remind: sendReminder,
    share: shareCopy,
  };
}
