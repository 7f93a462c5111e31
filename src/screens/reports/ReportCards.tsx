import { memo, useDeferredValue } from 'react';
import type { ReportCardProps } from './cards/cardProps';
import { InsightsCard } from './cards/InsightsCard';
import { SummaryStrip } from './cards/SummaryStrip';
import { DetailCards } from './DetailCards';

export const ReportCards = memo(function ReportCards({
  section,
}: ReportCardProps) {
  // The figures in view do not wait for the charts below them.
  const deferredSection = useDeferredValue<ReportCardProps['section'] | null>(
    section,
    null,
  );
  return (
    <>
      <SummaryStrip section={section} />
      <InsightsCard section={section} />
      {deferredSection && <DetailCards section={deferredSection} />}
    </>
  );
});
