import type { IconName } from '../../components/ui/Icon';
import type { InvoiceStatus } from '../../domain/invoices/invoice';
import type { Tone } from '../../theme/colors';

export const STATUS_STYLES: Record<
  InvoiceStatus,
  { tone: Tone; icon: IconName }
> = {
  draft: { tone: 'neutral', icon: 'file-edit-outline' },
  sent: { tone: 'info', icon: 'send-outline' },
  overdue: { tone: 'negative', icon: 'clock-alert-outline' },
  paid: { tone: 'positive', icon: 'check' },
  credited: { tone: 'neutral', icon: 'cash-refund' },
  writtenOff: { tone: 'neutral', icon: 'cash-remove' },
  void: { tone: 'neutral', icon: 'cancel' },
  accepted: { tone: 'positive', icon: 'thumb-up-outline' },
  declined: { tone: 'neutral', icon: 'thumb-down-outline' },
  expired: { tone: 'warning', icon: 'timer-sand-complete' },
  issued: { tone: 'info', icon: 'cash-refund' },
};
