import { type Business, BUSINESS_DEFAULTS } from '../../../domain/business';
import { getFormatters } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { readComparison } from '../../reports/readComparison';
import { readReport, type ReportRequest } from '../../reports/readReport';
import { describeRange } from '../../reports/reportLabels';
import type { Services } from '../../services';
import { listBusinesses } from '../../storage/repositories/businesses';
import { renderPage } from '../pageFrame';
import type { RenderedDocument } from '../printDocument';
import { readLogoUri } from '../readLogoUri';
import { REPORT_STYLES, REPORT_TEMPLATE } from './reportTemplate';
import { buildSectionView } from './sectionView';

/** A report on several businesses carries the branding of none of them. */
function getBranding([business, ...others]: Business[]) {
  return business && others.length === 0
    ? business
    : {
        name: i18n.t('common.allBusinesses'),
        brandColor: BUSINESS_DEFAULTS.brandColor,
        logoFileId: null,
      };
}

export async function renderReport(
  services: Services,
  request: ReportRequest,
): Promise<RenderedDocument> {
  const { db, locale } = services;
  const { groups, period, today } = request;
  const formatters = getFormatters(locale.languageTag);
  // The PDF is shared, so it must name no business outside `request.groups`.
  const businesses = (await listBusinesses(db)).filter(({ id }) =>
    groups.some(({ businessIds }) => businessIds.includes(id)),
  );
  const sections = await readReport(db, request);
  const comparisons = await readComparison(db, businesses, period);
  const source = {
    businesses,
    comparisons,
    formatters,
    today,
    countryCode: locale.countryCode,
  };
  const seller = getBranding(businesses);

  const frame = {
    title: i18n.t('reports.pdf.title'),
    subtitle: describeRange(period, formatters),
    seller,
    logoUri: await readLogoUri(services, seller.logoFileId),
  };
  const view = {
    basisNote: i18n.t('reports.pdf.basisNote', {
      date: formatters.formatDate(today),
    }),
    sections: sections.map((section, index) => ({
      ...buildSectionView(section, source),
      isOnNewPage: index > 0,
    })),
  };
  const name = i18n.t('reports.pdf.fileName', {
    business: seller.name,
    from: period.from,
    to: period.to,
  });
  return {
    name,
    subject: name,
    html: renderPage(frame, {
      template: REPORT_TEMPLATE,
      styles: REPORT_STYLES,
      view,
    }),
  };
}
