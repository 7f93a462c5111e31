import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../deviceServices';

export const keyValueStore: KeyValueStore = createAsyncStorage('settings');
