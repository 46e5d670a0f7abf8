import { phoneState } from '../phoneState';

/** `groups` is the app groups' storage; `shown` is that storage as the widgets last loaded it. */
export const widgetKit = phoneState('widgetKit', () => ({
  groups: {},
  shown: {},
}));

export async function setItem(key, value, group) {
  widgetKit.groups[group] = { ...widgetKit.groups[group], [key]: value };
}

export function reloadAllTimelines() {
  widgetKit.shown = { ...widgetKit.groups };
}
