import { phoneState } from '../phoneState';

export const appleWatch = phoneState('appleWatch', () => ({
  installed: true,
  context: null,
}));

export const getIsWatchAppInstalled = async () => appleWatch.installed;

export function updateApplicationContext(context) {
  appleWatch.context = context;
}
