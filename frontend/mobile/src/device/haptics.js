import { trigger } from 'react-native-haptic-feedback';

const EFFECTS = {
  nudge: 'impactMedium',
  thump: 'impactHeavy',
  success: 'notificationSuccess',
  failure: 'notificationError',
};

export const playHaptic = effect =>
  trigger(EFFECTS[effect], { enableVibrateFallback: true });
