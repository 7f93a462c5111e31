import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import type { CurrencyGroup } from '../../../domain/business';
import type { RankingContext } from '../../../services/reports/rankingView';
import { useBusinesses } from '../../../state/scope';
import { useFormatters } from '../../../state/services';

export function useRankingContext(group: CurrencyGroup): RankingContext {
  const businesses = useBusinesses();
  const formatters = useFormatters();
  const palette = useTheme();
  return useMemo(
    () => ({ group, businesses, formatters, palette }),
    [group, businesses, formatters, palette],
  );
}
