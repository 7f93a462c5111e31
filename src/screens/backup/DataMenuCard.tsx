import { useTranslation } from 'react-i18next';
import { MenuCard } from '../../components/lists/MenuCard';
import { MenuRow } from '../../components/lists/MenuRow';
import { useAppNavigation } from '../navigation';

const LINKS = [
  { route: 'ExportCsv', icon: 'file-delimited-outline', color: 'info' },
  { route: 'Backup', icon: 'content-save-outline', color: 'positive' },
  { route: 'Restore', icon: 'backup-restore', color: 'positive' },
  { route: 'DeleteAllData', icon: 'trash-can-outline', color: 'negative' },
] as const;

export function DataMenuCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuCard title={t('backup.menu.title')}>
      {LINKS.map(({ route, icon, color }) => (
        <MenuRow
          key={route}
          label={t(`backup.menu.${route}.title`)}
          description={t(`backup.menu.${route}.description`)}
          icon={icon}
          color={color}
          hasChevron
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </MenuCard>
  );
}
