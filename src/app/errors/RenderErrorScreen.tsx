import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Page } from '../../components/layout/Page';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';

interface RenderErrorScreenProps {
  onReset: () => void;
}

export function RenderErrorScreen({ onReset }: RenderErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <ScrollView contentContainerStyle={contentStyle}>
        <EmptyState
          icon="alert-circle-outline"
          tone="negative"
          title={t('settings.renderError.title')}
          message={t('settings.renderError.message')}
        >
          <Button label={t('settings.renderError.reset')} onPress={onReset} />
        </EmptyState>
      </ScrollView>
    </Page>
  );
}

const contentStyle = { flexGrow: 1, justifyContent: 'center' } as const;
