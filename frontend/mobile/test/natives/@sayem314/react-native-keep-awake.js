import { phoneState } from '../../phoneState';

export const display = phoneState('display', () => ({ keptAwake: false }));

export function activateKeepAwake() {
  display.keptAwake = true;
}

export function deactivateKeepAwake() {
  display.keptAwake = false;
}
