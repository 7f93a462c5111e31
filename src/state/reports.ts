import type { Business } from '../domain/business';
import type { DateRange } from '../domain/dates/isoDate';
import { shareDocument } from '../services/documents/printDocument';
import { renderReport } from '../services/documents/report/renderReport';
import { readComparison } from '../services/reports/readComparison';
import { readReport, type ReportRequest } from '../services/reports/readReport';
import { useServices } from './services';
import { useBooksQuery } from './useBooksQuery';

export function useReport(request: ReportRequest) {
  return useBooksQuery(['report', request], ({ db }) =>
    readReport(db, request),
  );
}

export function useComparison(businesses: Business[], range: DateRange) {
  return useBooksQuery(['comparison', businesses, range], ({ db }) =>
    readComparison(db, businesses, range),
  );
}

export function useShareReport(request: ReportRequest) {
  const services = useServices();
  return async () =>
    shareDocument(services, await renderReport(services, request));
}
