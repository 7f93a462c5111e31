import { backupScreens } from '../../screens/backup/routes';
import { businessScreens } from '../../screens/businesses/routes';
import { categoryScreens } from '../../screens/categories/routes';
import { contactScreens } from '../../screens/contacts/routes';
import { dashboardScreens } from '../../screens/dashboard/routes';
import { documentScreens } from '../../screens/documents/routes';
import { inventoryScreens } from '../../screens/inventory/routes';
import { invoiceScreens } from '../../screens/invoices/routes';
import { moreScreens } from '../../screens/more/routes';
import type { RouteParams } from '../../screens/navigation';
import { projectScreens } from '../../screens/projects/routes';
import { receivableScreens } from '../../screens/receivables/routes';
import { recurrenceScreens } from '../../screens/recurrences/routes';
import { reportScreens } from '../../screens/reports/routes';
import type { ScreenRegistry } from '../../screens/screenRegistry';
import { settingsScreens } from '../../screens/settings/routes';
import { statementScreens } from '../../screens/statements/routes';
import { transactionScreens } from '../../screens/transactions/routes';

export const SCREENS: ScreenRegistry<RouteParams> = {
  ...backupScreens,
  ...businessScreens,
  ...categoryScreens,
  ...contactScreens,
  ...dashboardScreens,
  ...documentScreens,
  ...inventoryScreens,
  ...invoiceScreens,
  ...moreScreens,
  ...projectScreens,
  ...receivableScreens,
  ...recurrenceScreens,
  ...reportScreens,
  ...settingsScreens,
  ...statementScreens,
  ...transactionScreens,
};

export function isTabBarHidden(routeName: string | undefined): boolean {
  return SCREENS[routeName as keyof RouteParams]?.isTabBarHidden ?? false;
}
