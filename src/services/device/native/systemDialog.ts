import { Platform } from 'react-native';

// A dialog covers the app within this time, and then blocks further presses
// itself. The lock expires because a failed presentation never settles on iOS.
const LOCK_TIMEOUT_MS = 3000;

// The iOS libraries settle while their dialog is still closing, and UIKit drops
// a presentation that starts during that animation.
const IOS_DISMISSAL_MS = 600;

let lockedAt = -Infinity;
let settledAt = -Infinity;

async function waitForDismissal(): Promise<void> {
  const remainingMs = settledAt + IOS_DISMISSAL_MS - performance.now();
  if (Platform.OS === 'ios' && remainingMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, remainingMs));
  }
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
    await waitForDismissal();
    return await presentDialog();
  } finally {
    lockedAt = -Infinity;
    settledAt = performance.now();
  }
}
