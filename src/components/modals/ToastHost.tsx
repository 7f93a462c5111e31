import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { radii, shadows, sizes, spacing } from '../../theme/scales';
import { Notice, type NoticeProps } from '../ui/Notice';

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
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

// The side margins keep the header's buttons in reach.
const Surface = styled.View<{ $isInteractive: boolean }>`
  align-self: stretch;
  margin: 0 ${sizes.touchTarget + spacing.sm}px;
  border-radius: ${radii.control}px;
  pointer-events: ${({ $isInteractive }) => ($isInteractive ? 'auto' : 'none')};
`;
