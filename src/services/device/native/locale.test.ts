import { startNativeRuntime } from '../../../../test/nativeModules/nativeRuntime';

test('the region setting overrides the region of the language', () => {
  startNativeRuntime('ios', {
    RNLocalize: {
      getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }],
      getCountry: () => 'DE',
      getCurrencies: () => ['EUR', 'GBP'],
    },
  });

  expect(require('./locale').getDeviceLocale()).toEqual({
    languageTag: 'en-DE',
    countryCode: 'DE',
    currencyCodes: ['EUR', 'GBP'],
  });
});
