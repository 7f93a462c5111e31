import { useTranslation } from 'react-i18next';
import { withErrorToast } from '../../components/modals/toast';
import { Card } from '../../components/ui/Card';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { APPEARANCES } from '../../domain/settings';
import { useSetting, useUpdateSettings } from '../../state/settings';

export function AppearanceCard() {
  const { t } = useTranslation();
  const updateSettings = withErrorToast(useUpdateSettings());
  return (
    <Card title={t('settings.appearance.title')} gap="md">
      <SegmentedControl
        label={t('settings.appearance.title')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={useSetting('appearance')}
        onChange={appearance => updateSettings({ appearance })}
      />
    </Card>
  );
}
