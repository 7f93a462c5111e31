import { useSyncExternalStore } from 'react';
import { getRatePairKey, type Settings } from '../domain/settings';
import { useServices } from './services';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  const { settings } = useServices();
  return useSyncExternalStore(
    settings.subscribe,
    () => settings.getSettings()[name],
  );
}

export function useUpdateSettings() {
  return useServices().settings.updateSettings;
}

/** Returns a lookup of the last rate used for a currency pair. */
export function useLastRates() {
  const exchangeRates = useSetting('exchangeRates');
  return (currency: string, baseCurrency: string) =>
    exchangeRates[getRatePairKey(currency, baseCurrency)] ?? null;
}
