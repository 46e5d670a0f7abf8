import { phoneState } from '../phoneState';

export const appleWatch = phoneState('appleWatch', () => ({
  installed: true,
  context: null,
  activated: true,
  listeners: new Set(),
}));

export const getIsWatchAppInstalled = async () =>
  appleWatch.activated && appleWatch.installed;

export const watchEvents = {
  addListener(event, listener) {
    appleWatch.listeners.add(listener);
    return () => appleWatch.listeners.delete(listener);
  },
};

export function finishActivation() {
  appleWatch.activated = true;
  appleWatch.listeners.forEach(listener => listener(appleWatch.installed));
}

export function updateApplicationContext(context) {
  if (appleWatch.activated && appleWatch.installed) {
    appleWatch.context = context;
  }
}
