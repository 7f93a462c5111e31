import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { BackupRoutes } from './backup/routes';
import type { BusinessRoutes } from './businesses/routes';
import type { CategoryRoutes } from './categories/routes';
import type { ContactRoutes } from './contacts/routes';
import type { DashboardRoutes } from './dashboard/routes';
import type { DocumentRoutes } from './documents/routes';
import type { InventoryRoutes } from './inventory/routes';
import type { InvoiceRoutes } from './invoices/routes';
import type { MoreRoutes } from './more/routes';
import type { ProjectRoutes } from './projects/routes';
import type { ReceivableRoutes } from './receivables/routes';
import type { RecurrenceRoutes } from './recurrences/routes';
import type { ReportRoutes } from './reports/routes';
import type { SettingsRoutes } from './settings/routes';
import type { StatementRoutes } from './statements/routes';
import type { TransactionRoutes } from './transactions/routes';

export type RouteParams = BackupRoutes &
  BusinessRoutes &
  CategoryRoutes &
  ContactRoutes &
  DashboardRoutes &
  DocumentRoutes &
  InventoryRoutes &
  InvoiceRoutes &
  MoreRoutes &
  ProjectRoutes &
  ReceivableRoutes &
  RecurrenceRoutes &
  ReportRoutes &
  SettingsRoutes &
  StatementRoutes &
  TransactionRoutes;

export interface ScreenProps<Name extends keyof RouteParams> {
  route: { params: RouteParams[Name] };
}

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
