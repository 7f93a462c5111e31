import type { Business } from '../../domain/business';
import type { Category } from '../../domain/category';
import {
  type TransactionType,
  TRANSACTION_TYPES,
  isOutsideProfit,
} from '../../domain/transactions/transaction';
import { i18n } from '../../i18n/i18n';
import type { Option } from '../ui/option';

/** The option value that selects every business. */
export const ALL_BUSINESSES = 'all';

export function toNamedOption({
  id,
  name,
}: {
  id: string;
  name: string;
}): Option {
  return { value: id, label: name };
}

export function toBusinessOption(business: Business): Option {
  return {
    ...toNamedOption(business),
    description: business.baseCurrency,
    icon: 'storefront-outline',
  };
}

export function toCategoryOption(category: Category): Option {
  return {
    ...toNamedOption(category),
    description: isOutsideProfit(category.treatment)
      ? i18n.t('transactions.row.outsideProfit')
      : undefined,
    icon: category.icon,
    color: category.color,
  };
}

export function createAllBusinessesOption(): Option {
  return {
    value: ALL_BUSINESSES,
    label: i18n.t('common.allBusinesses'),
    icon: 'view-grid-outline',
  };
}

export function listTransactionTypeOptions(): Option<TransactionType>[] {
  return TRANSACTION_TYPES.map(value => ({
    value,
    label: i18n.t(`common.${value}`),
  }));
}
