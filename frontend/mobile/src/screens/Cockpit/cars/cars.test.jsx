import { screen, waitFor } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import { unlinkedVehicle } from '@/models/garage/following';
import { ownerDatabase } from '@/repositories/core/database';
import { loadHoldings } from '@/services/backup/backupService';
import { addVehicles, newVehicleWrites } from '@/services/garage/garageService';
import { billing, sandboxStore } from '@/services/plan/billingService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/utils/time';
import { aReading, givenOwner, givenPaidPlan } from '@test/fixtures';
import { givenLinkedOwner, VINS, withStandIn } from '@test/linkedOwner';
import {
  button,
  openApp,
  radio,
  restartApp,
  seeLabel,
  seeText,
  untilGone,
} from '@test/openApp';

const NOW_MS = new Date(2026, 5, 3, 17, 2).getTime();
const COMET = {
  id: VINS.model3,
  displayName: 'Comet',
  model: 'Model 3',
  year: 2022,
};

const standIn = withStandIn();

const setNow = ms => jest.spyOn(clock, 'now').mockReturnValue(ms);

beforeEach(async () => {
  setNow(NOW_MS);
  await standIn.reset({ nowMs: NOW_MS });
});

describe('with two cars', () => {
  test('both are checked on opening, and one again when it is shown', async () => {
    await givenPaidPlan();
    await givenLinkedOwner();
    setNow(NOW_MS + SECOND_MS);
    await addVehicles([COMET]);
    const owner = await openApp();
    await seeText('62%');
    await owner.press(await button('Juniper'));
    await owner.press(screen.getByRole('radio', { name: /Comet/ }));
    await seeText('Asleep');
    const kindsFor = async car =>
      (await standIn.log())
        .filter(({ vin }) => vin === car)
        .map(({ kind }) => kind);
    await waitFor(async () =>
      expect(await kindsFor(VINS.model3)).toEqual(['state', 'state']),
    );
    expect(await kindsFor(VINS.juniper)).toEqual(['state', 'data']);
  });

  test('the owner of a lapsed plan picks one, and the other waits for an upgrade', async () => {
    sandboxStore.delayMs = 0;
    await billing.purchase('monthly');
    await givenOwner();
    await addVehicles([COMET]);
    setNow(NOW_MS + 40 * DAY_MS);

    const owner = await openApp();
    await owner.press(await button('Pick a car'));
    await owner.press(screen.getByRole('radio', { name: /Comet/ }));
    await seeText(/This locks Juniper until you upgrade/);
    await owner.press(await button('Cancel'));
    expect(screen.queryByLabelText(/Upgrade to open/)).toBeNull();

    await owner.press(screen.getByRole('radio', { name: /Comet/ }));
    await owner.press(await button('Follow Comet'));
    await untilGone(() => screen.queryByText('Pick your active car'));
    await owner.press(await button('Comet'));
    await seeLabel(/Juniper.*Upgrade to open/);
  });
});

test('the switcher gives another car’s charge, age, lock, plug and alerts', async () => {
  await givenPaidPlan();
  await givenOwner();
  setNow(NOW_MS + SECOND_MS);
  await addVehicles([COMET]);
  await saveReading(
    aReading(NOW_MS - HOUR_MS, {
      vehicleId: COMET.id,
      socPct: 14,
      locked: false,
      tirePsi: { fl: 35, fr: 42, rl: 42, rr: 42 },
    }),
  );
  const owner = await openApp();
  await seeText('2024 Model Y · Comet was at 14%');
  await owner.press(await button('Juniper'));
  await seeLabel(
    'Comet, 2022 Model 3 · 207356, 14%, 1 h ago, Unlocked · Not plugged in, Low charge, Left unlocked, Tire: low',
  );
});

test('another car that was left charging is named with its probable charge', async () => {
  await givenPaidPlan();
  await givenOwner();
  setNow(NOW_MS + SECOND_MS);
  await addVehicles([COMET]);
  await saveReading(
    aReading(NOW_MS - 2 * HOUR_MS, {
      vehicleId: COMET.id,
      chargingState: 'Charging',
      minutesToLimit: 60,
    }),
  );
  await openApp();
  await seeText('2024 Model Y · Comet is probably at 80%');
});

describe('on the free plan', () => {
  test('a sold car keeps its records and is no longer asked about', async () => {
    await givenLinkedOwner();
    let owner = await openApp();
    await seeText('62%');
    owner = await restartApp('settings');
    await owner.press(await screen.findByText('Juniper'));
    await owner.press(await button('Stop following'));
    await owner.press(await button('Stop'));
    await seeText('Not followed');

    await standIn.clearLog();
    owner = await restartApp();
    await seeText('62%');
    await owner.press(await button('Connect car'));
    await owner.press(await radio(/Comet/));
    await owner.press(await button('Continue'));
    await seeText('Asleep');
    expect((await standIn.log()).map(({ vin }) => vin)).not.toContain(
      VINS.juniper,
    );
    expect(await loadHoldings()).toMatchObject({ cars: 2, snapshots: 1 });
  });

  test('picking a second car asks before it takes the first one’s place', async () => {
    await givenLinkedOwner();
    const owner = await openApp('connect');
    await owner.press(await radio(/Comet/));
    await owner.press(await button('Continue'));
    await seeText(/stops following Juniper/);
    await owner.press(await button('Follow instead'));
    await seeText('Asleep');
  });

  test('a car imported without its VIN becomes the one that is connected', async () => {
    const car = unlinkedVehicle({ vin: null, displayName: 'Mine' }, NOW_MS);
    await ownerDatabase.commit(() => newVehicleWrites([car]));
    await saveReading(aReading(NOW_MS - DAY_MS, { vehicleId: car.id }));
    const owner = await openApp();
    await seeText('72%');
    await owner.press(await button('Connect car'));
    await owner.press(await button('Sign in'));
    await owner.press(await button('Continue'));
    await owner.press(await button('Same car'));
    await seeText('62%');
    expect(await loadHoldings()).toMatchObject({ cars: 1, snapshots: 2 });
  });
});
