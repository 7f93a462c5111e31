import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { BusinessSwitcher } from '../../components/layout/BusinessSwitcher';
import { Row } from '../../components/layout/Row';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { useBusinesses, useScope } from '../../state/scope';
import { sizes, spacing } from '../../theme/scales';

interface ScopeToolbarProps {
  currency: string;
  onCurrencyChange: (currency: string) => void;
}

/** Chooses the business and the base currency, when there is more than one. */
export function ScopeToolbar({
  currency,
  onCurrencyChange,
}: ScopeToolbarProps) {
  const { t } = useTranslation();
  const businesses = useBusinesses();
  const { currencyGroups } = useScope();
  if (businesses.length === 1) {
    return null;
  }
  return (
    <Container canWrap>
      <BusinessSwitcher />
      {currencyGroups.length > 1 && (
        <ChipGroup
          label={t('money.currency')}
          options={currencyGroups.map(group => ({
            value: group.currency,
            label: group.currency,
          }))}
          value={currency}
          onChange={onCurrencyChange}
        />
      )}
    </Container>
  );
}

const Container = styled(Row)`
  justify-content: space-between;
  padding: ${spacing.xs}px ${sizes.gutter}px 0;
`;
