import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import { Icon } from '../../../components/ui/Icon';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { DashboardCard } from '../../../domain/dashboardCards';
import { radii, shadows, sizes, spacing } from '../../../theme/scales';
import { getColor } from '../../../theme/theme';

interface CardSettingRowProps {
  card: DashboardCard;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (direction: -1 | 1) => void;
  onToggle: (isVisible: boolean) => void;
}

export function CardSettingRow({
  card,
  canMoveUp,
  canMoveDown,
  onMove,
  onToggle,
}: CardSettingRowProps) {
  const { t } = useTranslation();
  const name = t(`dashboard.cards.${card.key}.title`);
  return (
    <Container style={shadows.card}>
      <Sortable.Handle>
        <Handle
          accessible
          role="button"
          aria-label={t('dashboard.editor.reorder', { name })}
          // A screen reader cannot drag, so it offers these instead.
          accessibilityActions={compact([
            canMoveUp && {
              name: 'moveUp',
              label: t('dashboard.editor.moveUp'),
            },
            canMoveDown && {
              name: 'moveDown',
              label: t('dashboard.editor.moveDown'),
            },
          ])}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
        >
          <Icon name="drag" size={24} color="textMuted" />
        </Handle>
      </Sortable.Handle>
      <Column isFlexible>
        <SwitchRow
          label={name}
          description={t(`dashboard.cards.${card.key}.description`)}
          value={card.isVisible}
          onChange={onToggle}
        />
      </Column>
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  padding: ${spacing.sm}px ${spacing.lg}px ${spacing.sm}px 0;
  border-radius: ${radii.control}px;
  background-color: ${getColor('card')};
`;

const Handle = styled.View`
  width: ${sizes.control}px;
  height: ${sizes.control}px;
  align-items: center;
  justify-content: center;
`;
