// Steps for tests that drive with the HUD open, on a fake clock.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { sort } from 'd3-array';
import { scaled } from '@/models/hud/speed/vector';
import { GRAVITY_MPS2, KMH_PER_MPS } from '@/utils/units';
import { setAppState } from './appState';
import { placeAt } from './drives/straightRoad';
import { givenOwner } from './fixtures';
import { emitFix } from './natives/@react-native-community/geolocation';
import { emitMotion } from './natives/react-native-sensors';
import { openApp, untilGone } from './openApp';

/** How far north of the road's start the phone is. */
export const road = { metres: 0 };

/** Each test starts at noon UTC on 1 June, with an owner at the road's start. */
export const withOwnerOnTheRoad = () =>
  beforeEach(async () => {
    jest.useFakeTimers({
      now: Date.UTC(2026, 5, 1, 12),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    road.metres = 0;
    await givenOwner();
  });

/** Drives north with a fix a second, or none for null, and a phone that lies still, tilted by 20°. */
export const drive = (kmh, seconds, fix = {}) =>
  act(async () => {
    const speed = kmh / KMH_PER_MPS;
    for (let tick = 1; tick <= seconds * 10; tick++) {
      jest.advanceTimersByTime(100);
      road.metres += speed / 10;
      emitMotion({ y: -0.342, z: -0.94 });
      if (fix && tick % 10 === 0) {
        emitFix({ ...placeAt(road.metres), speed, heading: 0, ...fix });
      }
    }
  });

/** Gives an iPhone's sensors what `simulateDrive` recorded. */
export const replay = ({ samples, fixes }) =>
  act(async () => {
    const startMs = Date.now();
    for (const event of sort([...samples, ...fixes], ({ atMs }) => atMs)) {
      jest.advanceTimersByTime(startMs + Math.round(event.atMs) - Date.now());
      if ('speedMps' in event) {
        road.metres += event.speedMps;
        emitFix({ ...placeAt(road.metres), speed: event.speedMps });
      } else {
        emitMotion(scaled(event, -1 / GRAVITY_MPS2));
      }
    }
  });

export async function press(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export const switchTo = state => act(async () => setAppState(state));

export async function openHud() {
  await openApp('hud');
  await screen.findByText('Searching for GPS');
}

/** As with a screen reader, which keeps them up. */
export const showControls = () =>
  act(async () =>
    fireEvent(
      screen.getByLabelText('Show the controls'),
      'accessibilityAction',
    ),
  );

export async function closeHud() {
  await showControls();
  await press('Close the HUD');
}

export const untilClosed = () =>
  untilGone(() => screen.queryByTestId('hud-face'));
