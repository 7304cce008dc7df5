import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../device';

export function createSettingsStorageAdapter(): KeyValueStorage {
  return AsyncStorage;
}
