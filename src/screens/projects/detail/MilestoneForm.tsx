import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { useSheetForm } from '../../../components/forms/useSheetForm';
import { useSubmit } from '../../../components/forms/useSubmit';
import { showToast, withErrorToast } from '../../../components/modals/toast';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { DeleteButton } from '../../../components/ui/DeleteButton';
import { createId } from '../../../domain/ids';
import type { Milestone } from '../../../domain/project';
import { useDeleteMilestone, useSaveMilestone } from '../../../state/projects';

interface MilestoneFormProps {
  projectId: string;
  /** Null for a new milestone. */
  saved: Milestone | null;
  onDone: () => void;
}

export function MilestoneForm({
  projectId,
  saved,
  onDone,
}: MilestoneFormProps) {
  const { t } = useTranslation();
  const saveMilestone = useSaveMilestone();
  const deleteMilestone = useDeleteMilestone();
  const form = useSheetForm<Milestone>(
    saved ?? {
      id: createId(),
      projectId,
      title: '',
      dueDate: null,
      isDone: false,
    },
  );

  const handleSave = useSubmit(form, async values => {
    await saveMilestone(values);
    onDone();
  });

  const handleDelete = withErrorToast(async (milestone: Milestone) => {
    await deleteMilestone(milestone);
    onDone();
    showToast(t('projects.milestones.deleted'), {
      action: {
        label: t('common.undo'),
        onPress: withErrorToast(() => saveMilestone(milestone)),
      },
    });
  });

  return (
    <>
      <TextField
        control={form.control}
        name="title"
        label={t('projects.milestones.titleField')}
        autoFocus={!saved}
      />
      <DateField
        control={form.control}
        name="dueDate"
        label={t('projects.milestones.dueDate')}
        isClearable
      />
      <ButtonRow>
        {saved && <DeleteButton onPress={() => handleDelete(saved)} />}
        <Button label={t('common.save')} onPress={handleSave} />
      </ButtonRow>
    </>
  );
}
