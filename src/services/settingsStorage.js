import AsyncStorage from '@react-native-async-storage/async-storage';

export const settingsStorage = {
  getItem(key) {
    return AsyncStorage.getItem(key);
  },

  setItem(key, value) {
    return AsyncStorage.setItem(key, value);
  },
};
