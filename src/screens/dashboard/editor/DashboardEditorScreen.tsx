import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { StackScreen } from '../../../components/layout/StackScreen';
import { withErrorToast } from '../../../components/modals/toast';
import { Text } from '../../../components/ui/Text';
import {
  type DashboardCard,
  moveCard,
  setCardVisibility,
} from '../../../domain/dashboardCards';
import type { DashboardCardKey } from '../../../domain/settings';
import { useSetting, useUpdateSettings } from '../../../state/settings';
import { sizes, spacing } from '../../../theme/scales';
import { CardSettingRow } from './CardSettingRow';

const ACTIVE_ROW_SCALE = 1.03;

/** Each change is stored at once, so the screen has no Save. */
export function DashboardEditorScreen() {
  const { t } = useTranslation();
  const cards = useSetting('dashboardCards');
  const updateSettings = useUpdateSettings();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const updateCards = withErrorToast(
    (update: (cards: DashboardCard[]) => DashboardCard[]) =>
      updateSettings(({ dashboardCards }) => ({
        dashboardCards: update(dashboardCards),
      })),
  );

  function handleMove(key: DashboardCardKey, toIndex: number) {
    updateCards(current => moveCard(current, key, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('dashboard.editor.position', {
        position: toIndex + 1,
        total: cards.length,
      }),
    );
  }

  return (
    <StackScreen title={t('dashboard.editor.title')}>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={contentStyle}>
        <Text variant="caption" color="textSecondary">
          {t('dashboard.editor.hint')}
        </Text>
        <Sortable.Grid
          customHandle
          data={cards}
          keyExtractor={card => card.key}
          rowGap={spacing.sm}
          overDrag="vertical"
          dragActivationDelay={0}
          dragActivationFailOffset={sizes.control}
          activeItemScale={ACTIVE_ROW_SCALE}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          scrollableRef={scrollRef}
          onDragEnd={({ data }) => updateCards(() => data)}
          renderItem={({ item: card, index }) => (
            <CardSettingRow
              card={card}
              canMoveUp={index > 0}
              canMoveDown={index < cards.length - 1}
              onMove={direction => handleMove(card.key, index + direction)}
              onToggle={isVisible =>
                updateCards(current =>
                  setCardVisibility(current, card.key, isVisible),
                )
              }
            />
          )}
        />
      </Animated.ScrollView>
    </StackScreen>
  );
}

const contentStyle = { gap: spacing.md, padding: sizes.gutter };
