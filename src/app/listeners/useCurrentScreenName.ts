import { useEffect, useState } from 'react';
import type { RouteParams } from '../../screens/navigation';
import { navigationRef } from '../navigation/navigationRef';
import { SCREENS } from '../navigation/screens';

export type ScreenName = keyof RouteParams;

function getCurrentScreenName(): ScreenName | null {
  const name = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name;
  return name && name in SCREENS ? name : null;
}

/** Null until the stack of the active tab has mounted. */
export function useCurrentScreenName(): ScreenName | null {
  const [screenName, setScreenName] = useState<ScreenName | null>(null);
  useEffect(() => {
    const updateScreenName = () => setScreenName(getCurrentScreenName());
    updateScreenName();
    return navigationRef.addListener('state', updateScreenName);
  }, []);
  return screenName;
}
