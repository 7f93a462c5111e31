import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteParams } from '../../screens/navigation';

/** For navigation that starts outside a screen. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
