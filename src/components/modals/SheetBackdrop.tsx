import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { SCRIM_OPACITY } from '../../theme/scales';

interface SheetBackdropProps {
  /** -1 while the sheet is closed, 0 while it is open. */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps) {
  const backgroundColor = useTheme().colors.scrim;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      animatedIndex.value,
      [-1, 0],
      [0, SCRIM_OPACITY],
      'clamp',
    ),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor }, fadeStyle]}
    >
      <Pressable
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onPress}
      />
    </Animated.View>
  );
}
