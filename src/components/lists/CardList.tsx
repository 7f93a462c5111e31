import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { sizes, spacing } from '../../theme/scales';
import { ItemCountContext, ListCell } from './ListCell';

interface CardListProps<Item> extends FlashListProps<Item> {
  /** Leaves room below the last row for a floating add button. */
  hasFloatingButton?: boolean;
  /** The list scrolls to the top when this changes, as it should for a new filter. */
  scrollResetKey?: string;
}

/** A virtualized list of card rows. */
export function CardList<Item>({
  hasFloatingButton = false,
  scrollResetKey,
  ...listProps
}: CardListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  // Set during render, which is also when FlashList drops the removed layouts.
  const itemCountRef = useRef(0);
  itemCountRef.current = listProps.data?.length ?? 0;
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        // Otherwise a row that is added at the top stays scrolled out of view.
        maintainVisibleContentPosition={POSITION_OPTIONS}
        contentContainerStyle={
          hasFloatingButton ? floatingButtonPadding : padding
        }
        ListHeaderComponentStyle={headerStyle}
        {...listProps}
      />
    </ItemCountContext>
  );
}

// FlashList's default on a phone. In a browser it would draw twice as far.
const DRAW_DISTANCE = 250;

const POSITION_OPTIONS = { disabled: true };

const padding = {
  paddingHorizontal: sizes.gutter,
  paddingTop: spacing.md,
  paddingBottom: spacing.sm,
};

const floatingButtonPadding = {
  ...padding,
  paddingBottom: sizes.floatingButton + sizes.gutter + spacing.sm,
};

const headerStyle = { paddingBottom: spacing.md };
