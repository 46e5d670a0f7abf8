/** One event with many listeners. `listen` returns the function that stops listening. */
export function createSignal() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
