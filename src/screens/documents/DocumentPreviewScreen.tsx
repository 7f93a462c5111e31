import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { usePrintedDocument } from '../../state/documents';
import { useDeviceViews } from '../../state/services';
import type { ScreenProps } from '../navigation';

export function DocumentPreviewScreen({
  route,
}: ScreenProps<'DocumentPreview'>) {
  const { t } = useTranslation();
  const { PdfView } = useDeviceViews();
  const query = usePrintedDocument(route.params.request);
  return (
    <StackScreen
      title={t('documents.preview.title')}
      subtitle={query.data?.name}
    >
      <QueryContent query={query}>
        {({ name, path }) => (
          <PdfView
            path={path}
            accessibilityLabel={t('documents.preview.label', { name })}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
