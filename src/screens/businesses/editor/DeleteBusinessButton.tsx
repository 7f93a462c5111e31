import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, withErrorToast } from '../../../components/modals/toast';
import { useConfirm } from '../../../components/modals/useConfirm';
import { Button } from '../../../components/ui/Button';
import { DeleteButton } from '../../../components/ui/DeleteButton';
import {
  type BusinessDetails,
  COUNTED_RECORDS,
} from '../../../domain/business';
import { useDeleteBusiness } from '../../../state/businesses';
import { useBusinesses } from '../../../state/scope';

interface DeleteBusinessButtonProps {
  details: BusinessDetails;
  onDeleted: () => void;
}

export function DeleteBusinessButton({
  details: { business, recordCounts },
  onDeleted,
}: DeleteBusinessButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteBusiness = useDeleteBusiness();
  const isOnlyBusiness = useBusinesses().length === 1;
  const [isDeleting, setIsDeleting] = useState(false);

  function describeDeletion() {
    const countLines = COUNTED_RECORDS.filter(
      name => recordCounts[name] > 0,
    ).map(name =>
      t(`businesses.delete.counts.${name}`, { count: recordCounts[name] }),
    );
    const paragraphs =
      countLines.length > 0
        ? [
            t('businesses.delete.contents'),
            countLines.join('\n'),
            t('businesses.delete.warning'),
          ]
        : [t('businesses.delete.empty')];
    if (isOnlyBusiness) {
      paragraphs.push(t('businesses.delete.onlyBusiness'));
    }
    return paragraphs.join('\n\n');
  }

  const handleDelete = withErrorToast(async () => {
    const isConfirmed = await confirm({
      title: t('common.deleteRecord.title', { name: business.name }),
      message: describeDeletion(),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsDeleting(true);
      await deleteBusiness({ id: business.id }).finally(() =>
        setIsDeleting(false),
      );
      showToast(t('businesses.delete.done'));
      onDeleted();
    }
  });

  // Deleting hundreds of thousands of transactions takes several seconds.
  if (isDeleting) {
    return (
      <Button
        variant="soft"
        tone="negative"
        label={t('businesses.delete.inProgress')}
        onPress={handleDelete}
        isBusy
      />
    );
  }
  return (
    <DeleteButton
      label={t('businesses.delete.action')}
      onPress={handleDelete}
    />
  );
}
