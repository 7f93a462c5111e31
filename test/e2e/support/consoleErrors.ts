import type { BrowserContext } from '@playwright/test';

const LIBRARY_NOTICES = [
  // react-native-web deprecates props that are current in React Native.
  /props\.pointerEvents is deprecated/,
  /"(shadow|textShadow)\*" style props are deprecated/,
  // react-native-modal renders its backdrop with this component.
  /TouchableWithoutFeedback is deprecated/,
  // A browser has no native animation driver; the animation runs in JavaScript.
  /`useNativeDriver` is not supported/,
  // react-native-web reads `element.ref` in TouchableWithoutFeedback.
  /Accessing element\.ref was removed in React 19/,
  // Victory passes this React Native prop to SVG elements.
  /React does not recognize .* accessibilityHint/,
  // The bottom sheet reports this on the web for content that does not scroll.
  /could not find scrollable ref/,
];

/** Returns an array that grows with each page error, console error and warning. */
export function collectConsoleErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', webError => {
    const error = webError.error();
    errors.push(error.stack || String(error));
  });
  context.on('console', message => {
    const text = message.text();
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !LIBRARY_NOTICES.some(notice => notice.test(text))) {
      errors.push(text);
    }
  });
  return errors;
}
