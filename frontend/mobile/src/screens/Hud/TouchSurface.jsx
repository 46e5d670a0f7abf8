import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

const SWIPE_PX = 48;
const ACTIVATE = [{ name: 'activate' }];

/** The whole display as one target: a tap shows or hides the controls, and a swipe changes the theme. */
export default function TouchSurface({ controls, choices }) {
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

  return (
    <GestureDetector gesture={useCompetingGestures(swipe, tap)}>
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
