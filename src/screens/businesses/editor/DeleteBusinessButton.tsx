import { useTranslation } from 'react-i18next';
import { ConfirmedDeleteButton } from '../../../components/modals/ConfirmedDeleteButton';
import { showToast } from '../../../components/modals/toast';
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
  const deleteBusiness = useDeleteBusiness();
  const isOnlyBusiness = useBusinesses().length === 1;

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

  async function handleDelete() {
    await deleteBusiness({ id: business.id });
    showToast(t('businesses.delete.done'));
    onDeleted();
  }

  return (
    <ConfirmedDeleteButton
      label={t('businesses.delete.action')}
      busyLabel={t('businesses.delete.inProgress')}
      title={t('common.deleteRecord.title', { name: business.name })}
      message={describeDeletion()}
      onDelete={handleDelete}
    />
  );
}
