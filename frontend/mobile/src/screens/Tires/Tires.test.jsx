import { act, screen, waitFor } from '@testing-library/react-native';
import { readingFromReply } from '@/api/readingFromReply';
import { clock } from '@/device/clock';
import {
  addVehicles,
  chooseVehicle,
  loadGarage,
  updateVehicle,
} from '@/services/garage/garageService';
import { chooseWrap } from '@/services/garage/wrapService';
import { saveSettings } from '@/services/settings/settingsService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { setAppState } from '@test/appState';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope,
  VIN,
} from '@test/fixtures';
import {
  AuthorizationStatus,
  notifications,
  tapNotification,
} from '@test/natives/@notifee/react-native';
import { permissions } from '@test/natives/react-native-permissions';
import { openApp, untilGone } from '@test/openApp';

const NOW_MS = Date.UTC(2026, 2, 9, 12);

const readFrontLeft = (agoMs, fl, changes) =>
  saveReading(
    aReading(NOW_MS - agoMs, {
      tirePsi: { fl, fr: 42, rl: 42, rr: 42 },
      ...changes,
    }),
  );

beforeEach(() => {
  jest.spyOn(clock, 'now').mockReturnValue(NOW_MS);
  return givenOwner();
});

test('acceptance check 4: Slow leak', async () => {
  await openApp('tires');
  expect(await screen.findByText(/^No data yet; open the app/)).toBeVisible();

  for (let day = 0; day <= 6; day++) {
    await act(() => readFrontLeft((6 - day) * DAY_MS, 42 - (2.5 * day) / 6));
  }

  expect(await screen.findByText(/^Down 2.5 psi in 6 days/)).toBeVisible();
  expect(screen.getByText('Slow leak, front left')).toBeVisible();
  expect(
    screen.getByLabelText('Front left, 39.5 psi, slow leak'),
  ).toBeVisible();
  expect(screen.getByLabelText('Front right, 42.0 psi')).toBeVisible();
  expect(
    await screen.findByLabelText(/Front left: from 42.0 psi to 39.5 psi/),
  ).toBeVisible();
});

test('a dismissed alert keeps its badge and stays dismissed after a restart', async () => {
  await readFrontLeft(0, 36);
  const user = await openApp('tires');
  await user.press(await screen.findByText('Dismiss'));
  await untilGone(() => screen.queryByText('Dismiss'));

  screen.unmount();
  await openApp('tires');
  expect(
    await screen.findByLabelText('Front left, 36.0 psi, low'),
  ).toBeVisible();
  expect(screen.queryByText('Low pressure, front left')).toBeNull();
});

test('tires at null or 0.0 have no value, no alert and no point in the trend', async () => {
  const response = {
    vehicle_state: {
      tpms_pressure_fl: null,
      tpms_pressure_fr: 0,
      tpms_pressure_rl: 0,
      tpms_pressure_rr: 0,
    },
  };
  await saveReading(readingFromReply({ response }, VIN, NOW_MS));
  await openApp('tires');

  expect(await screen.findByText(/^No tire readings/)).toBeVisible();
  expect(screen.getAllByLabelText(/^(Front|Rear) \w+, unknown$/)).toHaveLength(
    4,
  );
  expect(screen.getByLabelText('Doors, Unknown')).toBeVisible();
  expect(screen.queryByText('Dismiss')).toBeNull();
});

test('shows the cabin, what stands open and the age of a carried value, in the owner’s units', async () => {
  await saveSettings({
    units: { distance: 'mi', temperature: 'F', pressure: 'bar' },
  });
  await readFrontLeft(3 * HOUR_MS, 42);
  await readFrontLeft(0, null, {
    climateOn: true,
    sentryOn: true,
    openings: ['driver door', 'trunk'],
    recommendedFrontPsi: 42,
    recommendedRearPsi: 45,
  });
  await openApp('tires');

  expect(
    await screen.findByLabelText('Front left, 2.90 bar, 3 h ago'),
  ).toBeVisible();
  expect(
    screen.getByText('Recommended 2.90 bar front, 3.10 bar rear'),
  ).toBeVisible();
  expect(screen.getByText(/driver door.* trunk/i)).toBeVisible();
  for (const label of [
    /^Cabin, 71 °F/,
    'Climate, On',
    'Doors, Locked',
    'Sentry, On',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('the trend grows from 7 days to 30 with a paid plan', async () => {
  await readFrontLeft(20 * DAY_MS, 43);
  await readFrontLeft(0, 42);
  await openApp('tires');
  expect(
    await screen.findByLabelText(/^Pressure, 7 days.*Front left: from 42.0/),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeVisible();

  await act(givenPaidPlan);
  expect(
    await screen.findByLabelText(/^Pressure, 30 days.*Front left: from 43.0/),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

describe('notifications', () => {
  test('a tap opens the tires of the car that it is about', async () => {
    const comet = {
      id: '5YJ3E1EA0PF000001',
      displayName: 'Comet',
      model: 'Model 3',
    };
    await givenPaidPlan();
    await addVehicles([comet]);
    await readFrontLeft(0, 36);
    await chooseVehicle(comet);
    await openApp('cockpit');

    await act(async () => tapNotification(notifications.shown[0]));
    expect(await screen.findByText('Pressure, 30 days')).toBeVisible();
    expect(screen.getByLabelText('Juniper from above')).toBeVisible();
  });

  test('a tap that starts the app opens the tires too', async () => {
    await readFrontLeft(0, 36);
    await waitFor(() => expect(notifications.shown).toHaveLength(1));
    tapNotification(notifications.shown[0]);

    await openApp();
    expect(await screen.findByText('Pressure, 7 days')).toBeVisible();
  });

  test('a refusal leads to the system settings, and the offer goes once they are allowed', async () => {
    notifications.answer = AuthorizationStatus.DENIED;
    await readFrontLeft(0, 42);
    const user = await openApp('tires');
    await user.press(await screen.findByText('Turn on notifications'));
    await user.press(await screen.findByText('Notifications are blocked'));
    expect(permissions.settingsOpened).toBe(1);

    notifications.status = AuthorizationStatus.AUTHORIZED;
    await act(async () => setAppState('active'));
    expect(screen.queryByText(/notifications/i)).toBeNull();
  });
});

describe('wraps', () => {
  test('a paid plan puts one on the car', async () => {
    await givenPaidPlan();
    await readFrontLeft(0, 42);
    const user = await openApp('tires');
    await user.press(await screen.findByText('Custom wrap'));
    await user.press(await screen.findByRole('radio', { name: 'Honeycomb' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Pressure, 30 days')).toBeVisible();
    expect(await screen.findByLabelText(/wrapped in Honeycomb$/)).toBeVisible();
    await expect(chooseWrap(ownerScope, 'tartan')).rejects.toThrow('no wrap');
  });

  test('the free plan previews one, but neither saves nor shows it', async () => {
    await updateVehicle({ id: VIN, isDemo: false, wrapId: 'dune' });
    const user = await openApp('wrap');
    expect(await screen.findByLabelText('Juniper from above')).toBeVisible();

    await user.press(screen.getByRole('radio', { name: 'Carbon' }));
    expect(screen.getByLabelText(/wrapped in Carbon$/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    await expect(chooseWrap(ownerScope, 'carbon')).rejects.toThrow('paid plan');
    expect((await loadGarage()).vehicle.wrapId).toBe('dune');
  });
});
