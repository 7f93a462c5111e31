import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// In points. A longer movement is a scroll gesture.
const MAX_TAP_DISTANCE = 12;

interface TapSurfaceProps
  extends PropsWithChildren, Pick<ViewProps, 'style' | 'onLayout'> {
  /** The text alternative of the drawing. */
  description: string;
  onTap: (x: number, y: number) => void;
}

/** One touch target for a whole chart, whose marks are too small to press. */
export function TapSurface({
  description,
  onTap,
  ...viewProps
}: TapSurfaceProps) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => onTap(x, y));
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={description}
        collapsable={false}
        {...viewProps}
      />
    </GestureDetector>
  );
}
