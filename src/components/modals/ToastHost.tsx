import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { radii, shadows, sizes, spacing } from '../../theme/scales';
import { Notice, type NoticeProps } from '../ui/Notice';
import { useKeyboardHeight } from './useKeyboardHeight';

// Over the header, so that no field is covered.
const TOP_OFFSET = spacing.sm;
// Above a floating button or pinned actions.
const BOTTOM_OFFSET = sizes.floatingButton + spacing.xxl;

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
  // The library's own keyboard avoidance works on iOS only.
  const coveredHeight = Math.max(sizes.tabBar, useKeyboardHeight());
  return (
    <Toast
      config={TOAST_CONFIG}
      avoidKeyboard={false}
      topOffset={insets.top + TOP_OFFSET}
      bottomOffset={insets.bottom + coveredHeight + BOTTOM_OFFSET}
    />
  );
}

const Surface = styled.View<{ $isInteractive: boolean }>`
  margin: 0 ${sizes.gutter}px;
  border-radius: ${radii.control}px;
  pointer-events: ${({ $isInteractive }) => ($isInteractive ? 'auto' : 'none')};
`;
