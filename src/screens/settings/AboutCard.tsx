import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { Column } from '../../components/layout/Column';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { Text } from '../../components/ui/Text';
import { ValueRow } from '../../components/ui/ValueRow';
import { useServices } from '../../state/services';
import { useSetting } from '../../state/settings';

export function AboutCard() {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const isReporting =
    useSetting('isAnalyticsEnabled') && crashReporter.isConfigured();
  return (
    <Card title={t('settings.about.title')} gap="md">
      <ValueRow label={t('settings.about.version')} value={version} />
      <Divider />
      <Column gap="sm">
        <Text variant="bodyStrong">{t('settings.about.dataTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('settings.about.books')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`settings.about.${isReporting ? 'reportsOn' : 'reportsOff'}`)}
        </Text>
      </Column>
    </Card>
  );
}
