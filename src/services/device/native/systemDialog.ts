import { Platform } from 'react-native';

// A dialog covers the app within this time, and then blocks further presses
// itself. The lock expires because a failed presentation never settles on iOS.
const LOCK_TIMEOUT_MS = 3000;

// The iOS libraries settle while their dialog is still closing, and UIKit drops
// a presentation that starts during that animation.
const IOS_DISMISSAL_MS = 600;

// JavaScript reports a Modal as hidden a few frames before UIKit removes it,
// and a dialog presented on top of it would close with it.
const IOS_MODAL_REMOVAL_MS = 100;

let lockedAt = -Infinity;
let settledAt = -Infinity;

function waitForIosDismissal(): Promise<void> {
  const remainingMs = settledAt + IOS_DISMISSAL_MS - performance.now();
  const delayMs = Math.max(remainingMs, IOS_MODAL_REMOVAL_MS);
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/**
 * Presents one share sheet, picker or viewer at a time. An overlapping call
 * resolves to null, because it would replace the library's only callback.
 */
export async function presentSystemDialog<Result>(
  presentDialog: () => Promise<Result>,
): Promise<Result | null> {
  if (performance.now() - lockedAt < LOCK_TIMEOUT_MS) {
    return null;
  }
  lockedAt = performance.now();
  try {
    if (Platform.OS === 'ios') {
      await waitForIosDismissal();
    }
    return await presentDialog();
  } finally {
    lockedAt = -Infinity;
    settledAt = performance.now();
  }
}
