import { extent, max } from 'd3-array';
import { Platform } from 'react-native';
import { DAY_MS } from '@/utils/time';
import {
  emitFix,
  emitLocationError,
  gps,
} from '@test/natives/@react-native-community/geolocation';
import { emitMotion, sensors } from '@test/natives/react-native-sensors';
import { createSpeedFeed } from './speedFeedService';

let readings;
let stop;

function start(demo = false) {
  readings = [];
  stop = createSpeedFeed()({ demo }, reading => readings.push(reading));
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  stop();
  jest.useRealTimers();
  Platform.OS = 'ios';
});

describe.each([
  ['ios', -1, 'PERMISSION_DENIED', 'POSITION_UNAVAILABLE'],
  ['android', 9.81, 'POSITION_UNAVAILABLE', 'TIMEOUT'],
])('on %s', (system, oneG, switchedOff, passingFault) => {
  function feel(seconds, { y, z }) {
    for (let sample = 0; sample < seconds * 50; sample++) {
      jest.advanceTimersByTime(20);
      emitMotion({ y: y * oneG, z: z * oneG });
    }
  }

  beforeEach(() => {
    Platform.OS = system;
    start();
  });

  test('a resting phone tilted by 20° reads 0.00 g', () => {
    feel(3, { y: 0.342, z: 0.94 });
    expect(
      max(readings, each => Math.hypot(each.forwardG, each.lateralG)),
    ).toBe(0);
  });

  test('an upright phone pushed ahead reads a positive g', () => {
    feel(1, { y: 1, z: 0 });
    feel(1.5, { y: 1, z: -0.3 });
    expect(readings.at(-1).forwardG).toBeCloseTo(0.3);
  });

  test('says when location is off, and watches afresh until it is back', () => {
    emitLocationError(passingFault);
    jest.advanceTimersByTime(100);
    expect(readings.at(-1).status).toBe('searching');

    const [deadWatch] = gps.watches.values();
    emitLocationError(switchedOff);
    jest.advanceTimersByTime(2000);
    expect(readings.at(-1).status).toBe('locationOff');
    expect([...gps.watches.values()]).not.toContain(deadWatch);

    jest.advanceTimersByTime(2000);
    expect(readings.at(-1).status).toBe('searching');
    emitFix({ speed: 10 });
    expect(readings.at(-1).status).toBe('good');
  });
});

test('a speed of -1 is unknown', () => {
  start();
  emitFix({ speed: -1, heading: -1 });
  expect(readings.at(-1)).toMatchObject({ speedMps: null, headingDeg: null });
});

test('reports at least ten times a second with no accelerometer', () => {
  sensors.available = false;
  start();
  jest.advanceTimersByTime(1000);
  expect(readings.length).toBeGreaterThanOrEqual(10);
});

test('two feeds share one precise watch, which ends with the last of them', () => {
  const stopOther = createSpeedFeed()({ demo: false }, () => {});
  start();
  stopOther();
  expect([...gps.watches.values()]).toMatchObject([
    { options: { enableHighAccuracy: true, distanceFilter: 0 } },
  ]);

  stop();
  emitMotion({ z: -1 });
  jest.advanceTimersByTime(1000);
  expect([gps.watches.size, sensors.observers.size, readings.length]).toEqual([
    0, 0, 0,
  ]);
});

test('the demo drive carries on after a month’s pause', () => {
  start(true);
  jest.setSystemTime(Date.now() + 30 * DAY_MS);
  jest.advanceTimersByTime(1000);
  expect(readings.at(-1).status).toBe('good');
});

test('the demo drive moves at once, corners, brakes and loops, with no sensor', () => {
  start(true);
  jest.advanceTimersByTime(2000);
  expect(readings.at(-1).speedMps).toBeGreaterThan(2);

  jest.advanceTimersByTime(79_500);
  expect(readings.at(-1).speedMps).toBe(0);
  jest.advanceTimersByTime(5500);
  expect(readings.at(-1).speedMps).toBeCloseTo(20, 0);

  expect(max(readings, each => each.speedMps)).toBeCloseTo(44, 0);
  for (const force of ['forwardG', 'lateralG']) {
    const [least, most] = extent(readings, each => each[force]);
    expect(Math.min(-least, most)).toBeGreaterThan(0.4);
  }
  expect(new Set(readings.map(each => each.status))).toEqual(new Set(['good']));
  expect([gps.watches.size, sensors.observers.size]).toEqual([0, 0]);
});
