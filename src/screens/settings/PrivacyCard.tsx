import { useTranslation } from 'react-i18next';
import { withErrorToast } from '../../components/modals/toast';
import { Card } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useSetting, useUpdateSettings } from '../../state/settings';

export function PrivacyCard() {
  const { t } = useTranslation();
  const updateSettings = withErrorToast(useUpdateSettings());
  return (
    <Card title={t('settings.privacy.title')} gap="md">
      <SwitchRow
        label={t('settings.privacy.analytics')}
        description={t('settings.privacy.analyticsHint')}
        value={useSetting('isAnalyticsEnabled')}
        onChange={isAnalyticsEnabled => updateSettings({ isAnalyticsEnabled })}
      />
      <Text variant="caption" color="textSecondary">
        {t('settings.privacy.optOutEffect')}
      </Text>
    </Card>
  );
}
