import { View } from 'react-native';
import { MenuRow, type MenuRowProps } from '../lists/MenuRow';
import { Sheet } from './Sheet';
import type { DisclosureProps } from './SheetSurface';

export type SheetAction = Omit<MenuRowProps, 'isSelected'>;

interface ActionSheetProps extends DisclosureProps {
  title: string;
  actions: SheetAction[];
}

/** A menu of the actions that do not fit on a screen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(action => (
          <MenuRow
            key={action.label}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
