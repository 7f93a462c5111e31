import { AppState } from 'react-native';

/** iOS mounts the whole app for a background fetch, with no screen visible. */
export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}
