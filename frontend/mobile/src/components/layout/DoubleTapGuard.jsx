import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSignal } from '@/utils/signal';

const DOUBLE_TAP_MS = 400;
const FINGER_RADIUS = 48;
// A change that comes later than this was not the tap's doing.
const LONGEST_RESPONSE_MS = 1500;

/** Emit it when another screen or a dialog takes the place of what was under the finger. */
export const screenChanged = createSignal();

/** Covers the spot of a tap that changed the screen for a moment, so that a second tap there lands on nothing. */
export default function DoubleTapGuard({ children }) {
  const lastTap = useRef(null);
  const [covered, setCovered] = useState(null);

  useEffect(
    () =>
      screenChanged.listen(() => {
        if (Date.now() - lastTap.current?.atMs < LONGEST_RESPONSE_MS) {
          setCovered(lastTap.current.spot);
        }
      }),
    [],
  );

  useEffect(() => {
    const timer = covered && setTimeout(setCovered, DOUBLE_TAP_MS, null);
    return () => clearTimeout(timer);
  }, [covered]);

  function noteTap({ nativeEvent: { pageX, pageY } }) {
    lastTap.current = {
      atMs: Date.now(),
      spot: { left: pageX - FINGER_RADIUS, top: pageY - FINGER_RADIUS },
    };
    return false;
  }

  return (
    <View style={styles.app} onStartShouldSetResponderCapture={noteTap}>
      {children}
      {covered && <View collapsable={false} style={[styles.cover, covered]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  cover: {
    position: 'absolute',
    width: 2 * FINGER_RADIUS,
    height: 2 * FINGER_RADIUS,
    userSelect: 'none',
  },
});
