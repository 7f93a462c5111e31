import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../../i18n/describeError';
import type { NoticeProps } from '../ui/Notice';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export function showToast(
  message: string,
  { tone = 'positive', action }: Pick<NoticeProps, 'tone' | 'action'> = {},
) {
  const hasShortDuration = tone === 'positive' && !action;
  Toast.show({
    type: 'notice',
    // At the bottom an error would cover the fields of an open sheet.
    // At the top a toast with an action would block the header's buttons.
    position: tone === 'negative' && !action ? 'top' : 'bottom',
    props: { message, tone, action } satisfies NoticeProps,
    visibilityTime: hasShortDuration ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}

export function showErrorToast(error: unknown) {
  showToast(describeError(error), { tone: 'negative' });
}

/** Turns an async action into an event handler that shows its failure. */
export function withErrorToast<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  return (...args: Args) => {
    action(...args).catch(showErrorToast);
  };
}
