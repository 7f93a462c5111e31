import notifee, { type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

type PressListener = (id: string) => void;

// Android reports a launch press as an event and as the initial notification.
const DUPLICATE_INTERVAL_MS = 2000;

const listeners = new Set<PressListener>();
let pendingId: string | null = null;
let lastPress: { id: string; deliveredAt: number } | null = null;
let hasReadInitialNotification = false;

function isDuplicate(id: string): boolean {
  return (
    lastPress?.id === id &&
    performance.now() - lastPress.deliveredAt < DUPLICATE_INTERVAL_MS
  );
}

function deliverPress(id: string): void {
  if (listeners.size === 0) {
    pendingId = id;
    return;
  }
  pendingId = null;
  if (!isDuplicate(id)) {
    lastPress = { id, deliveredAt: performance.now() };
    listeners.forEach(listener => listener(id));
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification?.id) {
    deliverPress(detail.notification.id);
  }
}

/** iOS reports the launch press as an event only. */
async function deliverInitialPress(): Promise<void> {
  if (Platform.OS !== 'android' || hasReadInitialNotification) {
    return;
  }
  hasReadInitialNotification = true;
  const initial = await notifee.getInitialNotification();
  if (initial?.notification.id) {
    deliverPress(initial.notification.id);
  }
}

/** Call once from the entry point, because a press can precede the first render. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export function subscribeToPresses(listener: PressListener): () => void {
  listeners.add(listener);
  if (pendingId !== null) {
    deliverPress(pendingId);
  }
  void deliverInitialPress();
  return () => {
    listeners.delete(listener);
  };
}
