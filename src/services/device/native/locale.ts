import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../deviceServices';

export function getDeviceLocale(): DeviceLocale {
  const languageCode = getLocales()[0]?.languageCode ?? 'en';
  // The region setting decides number and date formats. On iOS it can differ
  // from the region in the tag of the preferred language.
  const countryCode = getCountry();
  return {
    languageTag: `${languageCode}-${countryCode}`,
    countryCode,
    currencyCodes: getCurrencies(),
  };
}
