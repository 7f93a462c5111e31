import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { BusinessSwitcher } from '../../components/layout/BusinessSwitcher';
import { QueryContent } from '../../components/layout/QueryContent';
import { Row } from '../../components/layout/Row';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { Sheet } from '../../components/modals/Sheet';
import { useDisclosure } from '../../components/modals/useDisclosure';
import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { ReportSection } from '../../services/reports/readReport';
import { describeRange } from '../../services/reports/reportLabels';
import { useReport, useShareReport } from '../../state/reports';
import { useScope } from '../../state/scope';
import { useFormatters } from '../../state/services';
import { useToday } from '../../state/today';
import { useShareAction } from '../common/useShareAction';
import { PeriodStepper } from './period/PeriodStepper';
import { RangeForm } from './period/RangeForm';
import { usePeriodSelection } from './period/usePeriodSelection';
import { ReportCards } from './ReportCards';

const PERIOD_UNITS = ['month', 'quarter', 'year', 'custom'] as const;

export function ReportsScreen() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { currencyGroups: groups, yearStart } = useScope();
  const selection = usePeriodSelection();
  const rangeSheet = useDisclosure();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const { period } = selection;
  const request = { groups, period, yearStart, today: useToday() };
  const query = useReport(request);
  const { isSharing, handleShare } = useShareAction(useShareReport(request));

  function renderSections(sections: ReportSection[]) {
    const section =
      sections.find(({ group }) => group.currency === selectedCurrency) ??
      sections[0];
    return (
      section && (
        <>
          {sections.length > 1 && (
            <SegmentedControl
              label={t('money.baseCurrency')}
              options={sections.map(({ group }) => ({
                value: group.currency,
                label: group.currency,
              }))}
              value={section.group.currency}
              onChange={setSelectedCurrency}
            />
          )}
          <ReportCards section={section} />
        </>
      )
    );
  }

  return (
    <StackScreen
      title={t('reports.title')}
      subtitle={describeRange(period, formatters)}
    >
      <ScrollBody>
        <Controls gap="md">
          <BusinessSwitcher />
          <Button
            variant="soft"
            icon="export-variant"
            label={t('reports.exportPdf')}
            isBusy={isSharing}
            onPress={handleShare}
          />
        </Controls>
        <PeriodStepper
          selection={selection}
          units={PERIOD_UNITS}
          onEditRange={rangeSheet.open}
        />
        <QueryContent query={query}>{renderSections}</QueryContent>
      </ScrollBody>
      <Sheet
        title={t('reports.period.customTitle')}
        isOpen={rangeSheet.isOpen}
        onClose={rangeSheet.close}
      >
        <RangeForm
          range={period}
          onApply={range => {
            rangeSheet.close();
            selection.selectRange(range);
          }}
        />
      </Sheet>
    </StackScreen>
  );
}

const Controls = styled(Row)`
  justify-content: space-between;
`;
