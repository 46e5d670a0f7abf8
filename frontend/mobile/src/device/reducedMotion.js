import { AccessibilityInfo } from 'react-native';

/** Tells `listener` whether the owner wants less motion, now and on each change. */
export function watchReducedMotion(listener) {
  AccessibilityInfo.isReduceMotionEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    listener,
  );
  return () => subscription.remove();
}
