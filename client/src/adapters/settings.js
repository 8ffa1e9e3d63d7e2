import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export function createSettings() {
  const storage = createAsyncStorage('settings');

  return {
    getItem: key => storage.getItem(key),
    setItem: (key, text) => storage.setItem(key, text),
    removeItem: key => storage.removeItem(key),
  };
}
