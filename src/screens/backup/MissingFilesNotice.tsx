import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';

const MAX_LISTED_NAMES = 5;

interface MissingFilesNoticeProps {
  fileNames: string[];
}

export function MissingFilesNotice({ fileNames }: MissingFilesNoticeProps) {
  const { t } = useTranslation();
  if (fileNames.length === 0) {
    return null;
  }
  const names = fileNames.slice(0, MAX_LISTED_NAMES).join(', ');
  return (
    <Notice
      tone="warning"
      message={t('backup.missingFiles', { count: fileNames.length, names })}
    />
  );
}
