import type { DashboardSection } from '../../../services/reports/readDashboard';

export interface DashboardCardProps {
  /** One for each base currency. */
  sections: DashboardSection[];
}

/** How many records a card lists. */
export const PREVIEW_ROW_COUNT = 3;
