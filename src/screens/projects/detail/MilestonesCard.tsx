import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/modals/Sheet';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import type { Milestone } from '../../../domain/project';
import { MilestoneForm } from './MilestoneForm';
import { MilestoneRow } from './MilestoneRow';

interface MilestonesCardProps {
  projectId: string;
  milestones: Milestone[];
}

export function MilestonesCard({ projectId, milestones }: MilestonesCardProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [editedMilestone, setEditedMilestone] = useState<Milestone | null>(
    null,
  );
  const doneCount = milestones.filter(milestone => milestone.isDone).length;

  function openEditor(milestone: Milestone | null) {
    setEditedMilestone(milestone);
    sheet.open();
  }

  return (
    <Card
      title={t('projects.milestones.title')}
      subtitle={
        milestones.length > 0
          ? t('projects.milestones.progress', {
              doneCount,
              totalCount: milestones.length,
            })
          : t('projects.milestones.empty')
      }
      accessory={
        <IconButton
          icon="plus"
          color="positive"
          isFilled
          label={t('projects.milestones.add')}
          onPress={() => openEditor(null)}
        />
      }
      gap="xs"
    >
      {milestones.map(milestone => (
        <MilestoneRow
          key={milestone.id}
          milestone={milestone}
          onEdit={() => openEditor(milestone)}
        />
      ))}
      <Sheet
        title={t(`projects.milestones.${editedMilestone ? 'edit' : 'add'}`)}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <MilestoneForm
          projectId={projectId}
          saved={editedMilestone}
          onDone={sheet.close}
        />
      </Sheet>
    </Card>
  );
}
