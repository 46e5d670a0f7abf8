import { trigger } from 'react-native-haptic-feedback';

const EFFECTS = {
  nudge: 'impactMedium',
  thump: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  failure: 'notificationError',
};

export const playHaptic = effect => trigger(EFFECTS[effect]);
