import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, withErrorToast } from '../../components/modals/toast';
import { Button } from '../../components/ui/Button';
import type { ReportRequest } from '../../services/reports/readReport';
import { useShareReport } from '../../state/reports';

interface ExportButtonProps {
  request: ReportRequest;
}

export function ExportButton({ request }: ExportButtonProps) {
  const { t } = useTranslation();
  const shareReport = useShareReport();
  const [isExporting, setIsExporting] = useState(false);

  const exportReport = withErrorToast(async () => {
    setIsExporting(true);
    const outcome = await shareReport(request).finally(() =>
      setIsExporting(false),
    );
    if (outcome === 'noTarget') {
      showToast(t('documents.errors.noShareTarget'), { tone: 'negative' });
    }
  });

  return (
    <Button
      variant="soft"
      icon="export-variant"
      label={t('reports.exportPdf')}
      isBusy={isExporting}
      onPress={exportReport}
    />
  );
}
