import AsyncStorage from '@react-native-async-storage/async-storage';

/** The stored JSON value, or null. */
export const readValue = async key =>
  JSON.parse(await AsyncStorage.getItem(key));
export const writeValue = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value));
