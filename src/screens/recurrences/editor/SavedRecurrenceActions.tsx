import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmedDeleteButton } from '../../../components/modals/ConfirmedDeleteButton';
import { showToast, withErrorToast } from '../../../components/modals/toast';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { RecurrenceDetails } from '../../../domain/recurrences/recurrence';
import type { ScheduleInput } from '../../../domain/recurrences/recurrenceInput';
import {
  useDeleteRecurrence,
  useSetRecurrencePaused,
} from '../../../state/recurrences';

interface SavedRecurrenceActionsProps {
  recurrence: RecurrenceDetails;
  onChange: (recurrence: RecurrenceDetails) => void;
  onDeleted: () => void;
}

/** Needs a `FormProvider`. */
export function SavedRecurrenceActions({
  recurrence: { id, isPaused, nextDate },
  onChange,
  onDeleted,
}: SavedRecurrenceActionsProps) {
  const { t } = useTranslation();
  const { resetField } = useFormContext<ScheduleInput>();
  const setRecurrencePaused = useSetRecurrencePaused();
  const deleteRecurrence = useDeleteRecurrence();

  const handlePauseToggle = withErrorToast(async () => {
    const changed = await setRecurrencePaused({ id, isPaused: !isPaused });
    // Saving the earlier date would add the occurrences that resuming skipped.
    if (changed.nextDate !== nextDate) {
      resetField('nextDate', { defaultValue: changed.nextDate });
    }
    onChange(changed);
    showToast(t(`recurrences.editor.${isPaused ? 'resumed' : 'paused'}`));
  });

  async function handleDelete() {
    await deleteRecurrence({ id });
    showToast(t('recurrences.editor.deleted'));
    onDeleted();
  }

  return (
    <ButtonRow>
      <Button
        variant="soft"
        tone={isPaused ? 'positive' : 'neutral'}
        icon={isPaused ? 'play-outline' : 'pause'}
        label={t(`recurrences.editor.${isPaused ? 'resume' : 'pause'}`)}
        onPress={handlePauseToggle}
      />
      <ConfirmedDeleteButton
        title={t('recurrences.editor.deleteTitle')}
        message={t('recurrences.editor.deleteMessage')}
        onDelete={handleDelete}
      />
    </ButtonRow>
  );
}
