import { createAsyncStorageModule } from '../../../../test/nativeModules/asyncStorageModule';
import { startNativeRuntime } from '../../../../test/nativeModules/nativeRuntime';

test('a value is readable until it is removed', async () => {
  startNativeRuntime('ios', { RNAsyncStorage: createAsyncStorageModule() });
  const { keyValueStore } = require('./keyValueStore');

  await keyValueStore.setItem('theme', 'dark');
  expect(await keyValueStore.getItem('theme')).toBe('dark');

  await keyValueStore.removeItem('theme');
  expect(await keyValueStore.getItem('theme')).toBeNull();
});
