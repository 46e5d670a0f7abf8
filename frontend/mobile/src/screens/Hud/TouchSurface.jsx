import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { canWarnAt } from '@/models/hud/choices';

const SWIPE_PX = 48;
const LONG_PRESS_MS = 700;
const ACTIVATE = [{ name: 'activate' }];

/**
 * The whole display as one target: a tap shows or hides the controls, a swipe changes the theme,
 * and a long press sets the warning to the speed on show.
 */
export default function TouchSurface({ controls, choices, gauge }) {
  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: controls.toggle,
  });
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-SWIPE_PX / 2, SWIPE_PX / 2],
    onDeactivate({ translationX }) {
      if (Math.abs(translationX) >= SWIPE_PX) {
        choices.cycle('themeId', -Math.sign(translationX));
      }
    },
  });
  const hold = useLongPressGesture({
    testID: 'hud-long-press',
    disableReanimated: true,
    minDuration: LONG_PRESS_MS,
    // A finger wanders in a moving car.
    maxDistance: SWIPE_PX / 2,
    onActivate() {
      const { speed } = gauge.get();
      if (canWarnAt(speed)) {
        choices.warnAt(speed);
      } else {
        controls.reveal();
      }
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(swipe, hold, tap)}>
      <View
        accessible
        role="button"
        aria-label="Show the controls"
        accessibilityActions={ACTIVATE}
        onAccessibilityAction={controls.pin}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
