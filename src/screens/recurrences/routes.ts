import type { RecurrenceSourceIds } from '../../state/recurrences';
import type { ScreenRegistry } from '../screenRegistry';
import { RecurrenceEditorScreen } from './RecurrenceEditorScreen';
import { RecurrencesScreen } from './RecurrencesScreen';

export type RecurrenceRoutes = {
  Recurrences: undefined;
  RecurrenceEditor: RecurrenceSourceIds;
};

export const recurrenceScreens: ScreenRegistry<RecurrenceRoutes> = {
  Recurrences: { getComponent: () => RecurrencesScreen },
  RecurrenceEditor: {
    getComponent: () => RecurrenceEditorScreen,
    isTabBarHidden: true,
  },
};
