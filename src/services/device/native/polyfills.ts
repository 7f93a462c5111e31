// uuid needs crypto.getRandomValues, and i18next needs Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// @streamparser/json uses the global TextDecoder.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, { TextDecoder });
}
