import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { joinDetails } from '../../../components/lists/joinDetails';
import { withErrorToast } from '../../../components/modals/toast';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { isPastDue } from '../../../domain/dates/overdue';
import type { Milestone } from '../../../domain/project';
import { useSaveMilestone } from '../../../state/projects';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import { sizes, spacing } from '../../../theme/scales';

interface MilestoneRowProps {
  milestone: Milestone;
  onEdit: () => void;
}

export function MilestoneRow({ milestone, onEdit }: MilestoneRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const saveMilestone = useSaveMilestone();
  const { title, dueDate, isDone } = milestone;
  const isOverdue = !isDone && isPastDue(dueDate, today);
  const handleToggle = withErrorToast(() =>
    saveMilestone({ ...milestone, isDone: !isDone }),
  );

  return (
    <Row>
      <Checkbox role="checkbox" aria-checked={isDone} onPress={handleToggle}>
        <Icon
          name={isDone ? 'check-circle' : 'circle-outline'}
          size={26}
          color={isDone ? 'positive' : 'textMuted'}
        />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" color={isDone ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          {dueDate !== null && (
            <Text
              variant="caption"
              color={isOverdue ? 'negative' : 'textSecondary'}
            >
              {joinDetails([
                isOverdue && t('projects.overdue'),
                formatDate(dueDate),
              ])}
            </Text>
          )}
        </Column>
      </Checkbox>
      <IconButton
        icon="pencil-outline"
        color="textMuted"
        label={t('projects.milestones.editNamed', { title })}
        onPress={onEdit}
      />
    </Row>
  );
}

const Checkbox = styled(Touchable)`
  flex: 1;
  min-height: ${sizes.control}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
