import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

interface OptionalTouchableProps extends PropsWithChildren {
  onPress?: () => void;
  /** Lets a screen reader read static content as one element. */
  groupLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button when it has `onPress`, and a plain container otherwise. */
export function OptionalTouchable({
  onPress,
  groupLabel,
  ...props
}: OptionalTouchableProps) {
  if (onPress) {
    return <Touchable onPress={onPress} {...props} />;
  }
  if (groupLabel) {
    return <View accessible role="group" aria-label={groupLabel} {...props} />;
  }
  return <View {...props} />;
}
