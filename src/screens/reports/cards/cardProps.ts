import type { ReportSection } from '../../../services/reports/readReport';

export interface ReportCardProps {
  section: ReportSection;
}
