import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns a function that resolves to true if unsaved input may be discarded. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.unsaved.discard'),
      cancelLabel: t('common.unsaved.keep'),
      isDestructive: true,
    });
}
