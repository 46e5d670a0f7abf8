// Jest runs the library's web build, which has one thread and so no synchronizables.
export * from 'react-native-worklets/src';

export function createSynchronizable(value) {
  return {
    getBlocking: () => value,
    setBlocking(next) {
      value = next;
    },
  };
}
