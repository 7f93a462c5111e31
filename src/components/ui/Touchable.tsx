import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of everything that can be pressed. It dims while it is held. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        props.disabled && disabledStyle,
      ]}
      {...props}
    />
  );
}

const pressedStyle = { opacity: 0.6 };
const disabledStyle = { opacity: 0.45 };
