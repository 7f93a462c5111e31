import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { DataMenuCard } from '../backup/DataMenuCard';
import { AboutCard } from './AboutCard';
import { AppearanceCard } from './AppearanceCard';
import { PrivacyCard } from './PrivacyCard';
import { RemindersCard } from './RemindersCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('more.Settings.title')}>
      <ScrollBody>
        <RemindersCard />
        <AppearanceCard />
        <DataMenuCard />
        <PrivacyCard />
        <AboutCard />
      </ScrollBody>
    </StackScreen>
  );
}
