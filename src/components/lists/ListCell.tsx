import { createContext, type Ref, type RefObject, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

export const ItemCountContext = createContext<RefObject<number>>({
  current: 0,
});

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** FlashList throws when a layout event arrives for an index that was just removed. */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps) {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (index < itemCountRef.current) {
          onLayout?.(event);
        }
      }}
    />
  );
}
