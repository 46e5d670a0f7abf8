import { Platform } from 'react-native';
import {
  accelerometer,
  SensorTypes,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import { GRAVITY_MPS2 } from '@/utils/units';

const SAMPLE_MS = 20;

/**
 * Reports each `{atMs, x, y, z}` until the returned function is called: m/s² along the
 * phone's axes with gravity included, so that a phone lying face up reads z = +9.81.
 */
export function watchMotion(onSample) {
  // iOS measures in g, and with the opposite sign.
  const scale = Platform.select({ ios: -GRAVITY_MPS2, android: 1 });
  let running = false;
  let wanted = true;

  setUpdateIntervalForType(SensorTypes.accelerometer, SAMPLE_MS);
  const subscription = accelerometer.subscribe({
    next({ x, y, z, timestamp }) {
      running = true;
      if (wanted) {
        onSample({ atMs: timestamp, x: x * scale, y: y * scale, z: z * scale });
      } else {
        subscription.unsubscribe();
      }
    },
    // A phone with no accelerometer gives no samples, which every caller allows for.
    error() {},
  });

  return () => {
    wanted = false;
    // Unsubscribing while the sensor is still starting leaves it on, so that waits for a sample.
    if (running) {
      subscription.unsubscribe();
    }
  };
}
