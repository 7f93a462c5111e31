import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { DeleteButton } from '../ui/DeleteButton';
import { withErrorToast } from './toast';
import { useConfirm } from './useConfirm';

interface ConfirmedDeleteButtonProps {
  label?: string;
  /** Shown with a spinner while a slow `onDelete` runs. */
  busyLabel?: string;
  title: string;
  message: string;
  onDelete: () => Promise<void>;
}

/** Runs `onDelete` once the owner confirms, and shows its failure. */
export function ConfirmedDeleteButton({
  label,
  busyLabel,
  title,
  message,
  onDelete,
}: ConfirmedDeleteButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isDeleting, setIsDeleting] = useState(false);

  const handlePress = withErrorToast(async () => {
    const confirmLabel = t('common.delete');
    if (await confirm({ title, message, confirmLabel, isDestructive: true })) {
      setIsDeleting(true);
      await onDelete().finally(() => setIsDeleting(false));
    }
  });

  return isDeleting && busyLabel ? (
    <Button
      variant="soft"
      tone="negative"
      label={busyLabel}
      onPress={handlePress}
      isBusy
    />
  ) : (
    <DeleteButton label={label} onPress={handlePress} />
  );
}
