import noop from 'lodash/noop';
import { createContext } from 'react';

/** Scrolls the focused field and its message into view. It does nothing outside a `ScrollBody`. */
export const RevealInputContext = createContext<() => void>(noop);
