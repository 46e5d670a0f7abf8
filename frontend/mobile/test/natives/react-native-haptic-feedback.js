import { phoneState } from '../phoneState';

export const haptics = phoneState('haptics', () => ({ played: [] }));

export function trigger(type) {
  haptics.played.push(type);
}
