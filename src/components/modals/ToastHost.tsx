import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { radii, shadows, sizes, spacing } from '../../theme/scales';
import { Notice, type NoticeProps } from '../ui/Notice';

// Below the header, or above the tab bar with its floating button or pinned actions.
const TOP_OFFSET = sizes.touchTarget + spacing.xxl;
const BOTTOM_OFFSET = sizes.tabBar + sizes.floatingButton + spacing.xxl;

function renderNotice({
  props,
  isVisible,
  hide,
}: ToastConfigParams<NoticeProps>) {
  const { action } = props;
  const closingAction = action && {
    label: action.label,
    onPress() {
      hide();
      action.onPress();
    },
  };
  return (
    isVisible && (
      <Surface
        role="alert"
        $isInteractive={Boolean(action)}
        style={shadows.raised}
      >
        <Notice {...props} action={closingAction} />
      </Surface>
    )
  );
}

const TOAST_CONFIG = { notice: renderNotice };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    // The library's own keyboard avoidance works on iOS only.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom - sizes.tabBar}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View style={styles.viewport}>
        <Toast
          config={TOAST_CONFIG}

          avoidKeyboard={false}
          topOffset={insets.top + TOP_OFFSET}
          bottomOffset={insets.bottom + BOTTOM_OFFSET}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

// react-native-web supports `box-none` in a StyleSheet only.
const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  viewport: {
    flex: 1,
    marginHorizontal: sizes.gutter,
    pointerEvents: 'box-none',
  },
});

const Surface = styled.View<{ $isInteractive: boolean }>`
  max-width: 100%;
  border-radius: ${radii.control}px;
  pointer-events: ${({ $isInteractive }) => ($isInteractive ? 'auto' : 'none')};
`;
