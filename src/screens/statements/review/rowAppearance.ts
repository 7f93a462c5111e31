import type { IconName } from '../../../components/ui/Icon';
import { isOutsideProfit } from '../../../domain/transactions/transaction';
import { i18n } from '../../../i18n/i18n';
import type { PlannedRow } from '../../../services/statements/planning/types';
import type { Tone } from '../../../theme/colors';
import type { ThemeColor } from '../../../theme/theme';

interface RowAppearance {
  icon: IconName;
  iconColor: ThemeColor;
  detail?: string;
  badge?: { label: string; tone: Tone };
}

function getNewRowBadge({
  category,
  isRefund,
}: PlannedRow): RowAppearance['badge'] {
  if (category && isOutsideProfit(category.treatment)) {
    return { label: i18n.t('transactions.row.outsideProfit'), tone: 'neutral' };
  }
  return isRefund
    ? { label: i18n.t('transactions.row.refund'), tone: 'info' }
    : undefined;
}

export function getRowAppearance(row: PlannedRow): RowAppearance {
  const { outcome, match, category } = row;
  if (outcome !== 'new' && outcome !== 'matched') {
    return {
      icon: outcome === 'duplicate' ? 'check-all' : 'minus-circle-outline',
      iconColor: 'neutral',
      badge: {
        label: i18n.t(`statements.reasons.${outcome}`),
        tone: 'neutral',
      },
    };
  }
  if (match) {
    const { kind, invoiceNumber, description } = match;
    return {
      icon: 'link-variant',
      iconColor: 'positive',
      detail: description,
      badge: {
        label: i18n.t(`statements.matches.${kind}`, { invoiceNumber }),
        tone: 'positive',
      },
    };
  }
  return {
    icon: category?.icon ?? 'help',
    iconColor: category?.color ?? 'neutral',
    detail: category?.name ?? i18n.t('common.uncategorized'),
    badge: getNewRowBadge(row),
  };
}
