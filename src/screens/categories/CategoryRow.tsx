import { useTranslation } from 'react-i18next';
import { CardRow } from '../../components/lists/CardRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { useBusinessLabel } from '../../components/lists/useBusinessLabel';
import type { Category } from '../../domain/category';
import { isOutsideProfit } from '../../domain/transactions/transaction';
import { useAppNavigation } from '../navigation';

interface CategoryRowProps {
  category: Category;
}

export function CategoryRow({ category }: CategoryRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const businessLabel = useBusinessLabel(category.businessId);

  return (
    <CardRow
      icon={category.icon}
      iconColor={category.color}
      title={category.name}
      subtitle={joinDetails([
        businessLabel,
        isOutsideProfit(category.treatment) &&
          t('transactions.row.outsideProfit'),
        category.isDeductibleByDefault && t('transactions.editor.deductible'),
      ])}
      hasChevron
      onPress={() => navigation.navigate('CategoryEditor', { id: category.id })}
    />
  );
}
