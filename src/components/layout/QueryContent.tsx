import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme/scales';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export interface QueryContentProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const theme = useTheme();
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title={t('common.errors.loadFailed')}
        message={describeError(query.error)}
      >
        <Button
          variant="soft"
          label={t('common.retry')}
          onPress={query.refetch}
        />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return (
      <Spinner
        aria-label={t('common.loading')}
        color={theme.colors.textMuted}
      />
    );
  }
  return children(query.data);
}

const Spinner = styled.ActivityIndicator`
  padding: ${spacing.xxxl}px;
`;
