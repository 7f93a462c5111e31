import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TabScreen } from '../../components/layout/TabScreen';
import { MenuCard } from '../../components/lists/MenuCard';
import { MenuRow } from '../../components/lists/MenuRow';
import { useAppNavigation } from '../navigation';

const GROUPS = [
  {
    name: 'insights',
    color: 'positive',
    links: [
      { route: 'Reports', icon: 'chart-line' },
      { route: 'Receivables', icon: 'account-clock-outline' },
      { route: 'Forecast', icon: 'calendar-arrow-right' },
    ],
  },
  {
    name: 'records',
    color: 'info',
    links: [
      { route: 'Inventory', icon: 'package-variant-closed' },
      { route: 'Contacts', icon: 'account-multiple-outline' },
      { route: 'Recurrences', icon: 'repeat' },
      { route: 'StatementImports', icon: 'bank-transfer-in' },
    ],
  },
  {
    name: 'setup',
    color: 'neutral',
    links: [
      { route: 'Businesses', icon: 'storefront-outline' },
      { route: 'Categories', icon: 'tag-multiple-outline' },
      { route: 'Settings', icon: 'cog-outline' },
    ],
  },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TabScreen title={t('common.tabs.More')}>
      <ScrollBody>
        {GROUPS.map(({ name, color, links }) => (
          <MenuCard key={name} title={t(`more.groups.${name}`)}>
            {links.map(({ route, icon }) => (
              <MenuRow
                key={route}
                label={t(`more.${route}.title`)}
                description={t(`more.${route}.description`)}
                icon={icon}
                color={color}
                hasChevron
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </MenuCard>
        ))}
      </ScrollBody>
    </TabScreen>
  );
}
