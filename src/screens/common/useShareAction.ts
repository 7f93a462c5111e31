import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, withErrorToast } from '../../components/modals/toast';
import type { ShareOutcome } from '../../services/device/sharer';

/** The busy state and press handler of a button that shares a PDF. */
export function useShareAction(sharePdf: () => Promise<ShareOutcome>) {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  const handleShare = withErrorToast(async () => {
    setIsSharing(true);
    const outcome = await sharePdf().finally(() => setIsSharing(false));
    if (outcome === 'noTarget') {
      showToast(t('documents.errors.noShareTarget'), { tone: 'negative' });
    }
  });
  return { isSharing, handleShare };
}
