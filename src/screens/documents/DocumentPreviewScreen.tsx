import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { usePrintedDocument } from '../../state/documents';
import { useDeviceViews } from '../../state/services';
import type { ScreenProps } from '../navigation';
import { InvoicePreviewFooter } from './InvoicePreviewFooter';
import { ShareStatementButton } from './ShareStatementButton';

export function DocumentPreviewScreen({
  route,
}: ScreenProps<'DocumentPreview'>) {
  const { t } = useTranslation();
  const { PdfView } = useDeviceViews();
  const { request } = route.params;
  const query = usePrintedDocument(request);
  return (
    <StackScreen
      title={t('documents.preview.title')}
      subtitle={query.data?.name}
      footer={
        request.kind === 'statement' ? (
          <ShareStatementButton request={request} />
        ) : (
          <InvoicePreviewFooter id={request.id} />
        )
      }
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
