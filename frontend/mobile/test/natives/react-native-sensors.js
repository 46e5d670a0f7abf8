import { clock } from '@/device/clock';
import { phoneState } from '../phoneState';

export const sensors = phoneState('sensors', () => ({
  available: true,
  intervalMs: 0,
  observers: new Set(),
}));

/** Delivers a sample in the system's own units: a resting iPhone, face up, reads z = -1. */
export const emitMotion = ({ x = 0, y = 0, z = 0, timestamp = clock.now() }) =>
  [...sensors.observers].forEach(({ next }) => next({ x, y, z, timestamp }));

export const SensorTypes = { accelerometer: 'accelerometer' };

export function setUpdateIntervalForType(type, intervalMs) {
  sensors.intervalMs = intervalMs;
}

export const accelerometer = {
  subscribe(observer) {
    if (sensors.available) {
      sensors.observers.add(observer);
    } else {
      Promise.resolve('Sensor is not available').then(observer.error);
    }
    return { unsubscribe: () => sensors.observers.delete(observer) };
  },
};
