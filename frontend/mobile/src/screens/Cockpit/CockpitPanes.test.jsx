import { screen } from '@testing-library/react-native';
import { Linking, StyleSheet } from 'react-native';
import { clock } from '@/device/clock';
import { loadGeofences } from '@/services/ledger/geofenceService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { aReading, givenOwner, ownerScope } from '@test/fixtures';
import { givenLinkedOwner, withStandIn } from '@test/linkedOwner';
import { button, openApp, seeLabel, seeText, untilGone } from '@test/openApp';

const NOW_MS = new Date(2026, 5, 3, 17, 2).getTime();

const standIn = withStandIn();

const setNow = ms => jest.spyOn(clock, 'now').mockReturnValue(ms);

beforeEach(async () => {
  setNow(NOW_MS);
  await standIn.reset({ nowMs: NOW_MS });
});

const mainActions = () =>
  ['Speed HUD', 'Refresh', 'Wake car'].filter(
    name =>
      StyleSheet.flatten(screen.queryByLabelText(name)?.props.style)
        ?.backgroundColor,
  );

async function openAsleepAfter(reading) {
  await givenLinkedOwner();
  await standIn.car().sleep();
  await saveReading(reading);
  const owner = await openApp();
  await seeText('Asleep');
  return owner;
}

test('linking a sleeping car leads to a wake, to home with its tariff, and to how history grows', async () => {
  await standIn.car().sleep();
  await standIn.car().adjust({ wakeDelayS: 0 });
  const owner = await openApp();
  await owner.press(await button('Connect car'));
  await owner.press(await button('Continue'));
  await seeText(/Or open one of its doors/);
  expect(mainActions()).toEqual(['Wake car']);

  await owner.press(await button('Wake car'));
  await owner.press(await button('Wake'));
  await owner.press(await screen.findByText('Yes, this is home'));
  await owner.paste(await screen.findByLabelText('Price per kWh'), '0,15');
  await owner.press(await button('Save home'));
  await seeText('Parked at Home');
  expect(await loadGeofences(ownerScope)).toMatchObject([
    { type: 'home', pricePerKwh: 0.15, radiusM: 100 },
  ]);

  await seeText('How your history grows');
  await owner.press(screen.getByText('Got it'));
  await untilGone(() => screen.queryByText('How your history grows'));
});

describe('the headline', () => {
  test('stays the measured charge, with the estimate beside it', async () => {
    await openAsleepAfter(
      aReading(NOW_MS - 2 * HOUR_MS, {
        chargingState: 'Charging',
        chargerKw: 11,
        minutesToLimit: 60,
      }),
    );
    await seeText('72%');
    await seeText('Probably 80% now, 379 km');
    await seeLabel('Charge 72%, probably 80% now, limit 80%');
    expect(screen.getByTestId('range-older')).toBeTruthy();
    expect(mainActions()).toEqual(['Speed HUD']);
  });

  test('in doubt makes Wake the main action, and a refused wake is counted apart', async () => {
    const owner = await openAsleepAfter(
      aReading(NOW_MS - 3 * DAY_MS, { sentryOn: true }),
    );
    expect(screen.getByTestId('range-doubtful')).toBeTruthy();
    expect(mainActions()).toEqual(['Wake car']);
    await seeText('Catch it awake');
    await seeLabel('Sentry then, On');

    await standIn.fail({ kind: 'wake', status: 403 });
    await owner.press(await button('Wake car'));
    await owner.press(await button('Wake'));
    await seeText('No wakes from this app today · 1 try refused');
  });

  test('gives the range that the car shows, and Sentry’s drain is named', async () => {
    const guarded = { sentryOn: true, rangeKm: 336, shownRangeKm: 269 };
    await givenOwner();
    await saveReading(
      aReading(NOW_MS - DAY_MS, {
        ...guarded,
        socPct: 78,
        rangeKm: 364,
        shownRangeKm: 291,
      }),
    );
    await saveReading(aReading(NOW_MS, guarded));
    await openApp();
    await seeLabel('Range 269 km');
    await seeLabel(/^Sentry drain, 6.0% a day/);
    expect(screen.getByTestId('range-fresh')).toBeTruthy();
  });
});

test('a slow answer shows as a reading under way, and a withdrawn location is told', async () => {
  await givenLinkedOwner();
  const owner = await openApp();
  await seeText('Where it is parked');
  setNow(NOW_MS + MINUTE_MS);
  await standIn.withdrawLocation();
  await standIn.fail({ kind: 'data', delayMs: 1000 });
  await owner.press(await button('Refresh'));
  await seeText('Reading…');
  expect(screen.queryByText(/did not arrive/)).toBeNull();
  await seeText('Location is not shared');
  await seeText('Where it was last seen');
});

test('the parked place opens in Maps', async () => {
  Linking.openURL.mockResolvedValue(true);
  await givenOwner();
  await saveReading(aReading(NOW_MS, { lat: 52.52, lng: -1.5 }));
  const owner = await openApp();
  await owner.press(await screen.findByText('Where it is parked'));
  await owner.press(await button('Open in Maps'));
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('52.52,-1.5'),
  );
});
