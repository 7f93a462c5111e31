import memoize from 'lodash/memoize';
import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';

/** Memoized, because constructing an `Intl` format is slow on Hermes. */
export const getFormatters = memoize((languageTag: string) => ({
  ...createNumberFormatters(languageTag),
  ...createDateFormatters(languageTag),
}));

export type Formatters = ReturnType<typeof getFormatters>;
