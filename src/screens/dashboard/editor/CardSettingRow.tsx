import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/modals/ActionSheet';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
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
  const menu = useDisclosure();
  const name = t(`dashboard.cards.${card.key}.title`);
  return (
    <Container style={shadows.card}>
      <Sortable.Handle>
        <Handle
          accessible
          role="img"
          aria-label={t('dashboard.editor.dragHandle', { name })}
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
      {/* For a screen reader, and anyone else who cannot drag. */}
      <IconButton
        icon="dots-vertical"
        label={t('dashboard.editor.move', { name })}
        onPress={menu.open}
      />
      <ActionSheet
        title={name}
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={compact<SheetAction>([
          canMoveUp && {
            label: t('dashboard.editor.moveUp'),
            icon: 'arrow-up',
            onPress: () => onMove(-1),
          },
          canMoveDown && {
            label: t('dashboard.editor.moveDown'),
            icon: 'arrow-down',
            onPress: () => onMove(1),
          },
        ])}
      />
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  padding: ${spacing.sm}px 0;
  border-radius: ${radii.control}px;
  background-color: ${getColor('card')};
`;

const Handle = styled.View`
  width: ${sizes.control}px;
  height: ${sizes.control}px;
  align-items: center;
  justify-content: center;
`;
