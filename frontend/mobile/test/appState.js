import { phoneState } from './phoneState';

const app = phoneState('appState', () => ({
  current: 'active',
  listeners: new Set(),
}));

export const AppState = {
  get currentState() {
    return app.current;
  },
  addEventListener(event, listener) {
    if (event === 'change') {
      app.listeners.add(listener);
    }
    return { remove: () => app.listeners.delete(listener) };
  },
};

/** Plays the owner leaving ('background') or returning to ('active') the app. */
export function setAppState(next) {
  app.current = next;
  [...app.listeners].forEach(listener => listener(next));
}
