import { clock } from '@/device/clock';
import { comparisonFrom } from '@/models/ledger/statement/comparison';
import { ownerDatabase as db } from '@/repositories/core/database';
import { removeVehicle } from '@/services/garage/garageService';
import { saveSettings } from '@/services/settings/settingsService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS } from '@/utils/time';
import { restoreFrom, takeBackup } from '@test/backups';
import { at, editFirst, HERE, HOME, typeSession } from '@test/chargeLog';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope as scope,
  VIN,
} from '@test/fixtures';
import { loadSessionPage, loadStationRanking } from './chargeLogService';
import { saveExpense } from './expenseService';
import { saveGeofence } from './geofenceService';
import { saveAwayPrice } from './priceService';
import {
  loadComparison,
  loadStatement,
  saveComparison,
} from './statementService';
import { addTrip } from './tripService';

const month = '2026-03';

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(at(100));
  await givenOwner();
});

describe('totals', () => {
  const comparison = {
    gasPricePerL: 1.8,
    compareLPer100km: 7,
    premiumMinor: 480_000,
    currency: 'USD',
  };
  const drive = distanceKm =>
    addTrip(scope, { startAtMs: at(0), endAtMs: at(1), distanceKm });

  test('20 EUR and 200 NOK are two subtotals, and neither is taken from dollar savings', async () => {
    const costs = [
      { currency: 'EUR', minor: 2000 },
      { currency: 'NOK', minor: 20_000 },
    ];
    await typeSession({ cost: 20, currency: 'EUR' });
    await typeSession({ cost: 200, currency: 'NOK' });
    await typeSession({ kwh: 5 });
    await saveComparison(comparison);
    expect(
      (await loadSessionPage({ scope, month }, null)).totals,
    ).toMatchObject({ kwh: 45, costs, unpricedCount: 1, unpricedKwh: 5 });
    expect((await loadStatement({ scope, month })).versus).toBeNull();

    await saveAwayPrice({ pricePerKwh: 0.4, currency: 'USD' });
    expect((await loadStatement({ scope, month })).versus).toMatchObject({
      savingsMinor: -200,
      leftOut: costs,
    });
  });

  test('stations rank by what priced energy cost, and by use', async () => {
    await typeSession({ stationName: 'Malmö', cost: 8 });
    await typeSession({ stationName: 'MALMÖ', cost: 1, kwh: 10 });
    await typeSession({ stationName: 'Malmö' });
    await typeSession({ stationName: 'Depot', cost: 5 });
    await typeSession({
      stationName: 'Oslo',
      cost: 1,
      currency: 'NOK',
      kwh: 30,
    });
    await typeSession({});
    expect(await loadStationRanking(scope)).toBeNull();

    await givenPaidPlan();
    const { byCost, byUse, unnamedCount } = await loadStationRanking(scope);
    expect(byCost).toMatchObject([
      { name: 'Depot', pricePerKwh: 0.25 },
      { name: expect.stringMatching(/^malmö$/i), pricePerKwh: 0.3 },
      { name: 'Oslo' },
    ]);
    expect(byUse).toMatchObject([
      { name: expect.stringMatching(/^malmö$/i), count: 3, kwh: 50 },
      { name: 'Oslo' },
      { name: 'Depot' },
    ]);
    expect(unnamedCount).toBe(1);
  });

  test('payback averages all recorded time, and only charging expenses count against it', async () => {
    await saveComparison(comparison);
    await drive(1000);
    await typeSession({ cost: 99 });
    await editFirst({ cost: 20 });
    for (const category of ['charging', 'insurance']) {
      await saveExpense(scope, {
        date: '2026-03-31',
        category,
        amountMinor: 1000,
        currency: 'USD',
      });
    }
    expect(await loadStatement({ scope, month })).toMatchObject({
      versus: { savingsMinor: 9600 },
      payback: null,
    });

    clock.now.mockReturnValue(at(0) + (365.25 / 4) * DAY_MS);
    expect(await loadStatement({ scope, month })).toBeNull();
    await givenPaidPlan();
    expect((await loadStatement({ scope, month })).payback).toMatchObject({
      monthlyMinor: 3200,
      months: 150,
    });
  });

  test.each([
    ['USD', 3.5, 14_000],
    ['GBP', 1, 18_184],
  ])(
    '1,000 miles at 25 mpg in %s, with fuel at %d',
    async (currency, gasPrice, gasolineMinor) => {
      const { compareLPer100km, gasPricePerL } = comparisonFrom(
        { gasPrice, economy: 25, premium: null },
        { units: { distance: 'mi' }, currency },
      );
      await saveComparison({ ...comparison, compareLPer100km, gasPricePerL });
      await drive(1609.344);
      expect(await loadStatement({ scope, month })).toMatchObject({
        versus: { gasolineMinor },
        lacksCharging: true,
      });
    },
  );

  test('an estimate across the turn of a month counts in each by its share of the time', async () => {
    const turnMs = new Date(2026, 2, 1).getTime();
    await saveGeofence(scope, HOME);
    await saveReading(aReading(turnMs - DAY_MS, HERE));
    await saveReading(
      aReading(turnMs + 3 * DAY_MS, {
        ...HERE,
        odometerKm: 12_120,
        chargingState: 'Complete',
        energyAddedKwh: 20.2,
      }),
    );
    expect((await loadSessionPage({ scope, month })).items).toMatchObject([
      { kwh: 20.2, costMinor: 303 },
    ]);
    expect(await loadStatement({ scope, month })).toMatchObject({
      distanceKm: 90,
      evCosts: [{ minor: 227 }],
    });
    await givenPaidPlan();
    expect(await loadStatement({ scope, month: '2026-02' })).toMatchObject({
      distanceKm: 30,
      evCosts: [{ minor: 76 }],
    });
  });

  test('each currency keeps its comparison, and each car its premium, also in a backup', async () => {
    const otherCar = { ...scope, vehicleId: 'other' };
    await saveComparison(comparison, scope);
    await saveComparison({ premiumMinor: 5, currency: 'USD' }, otherCar);
    await saveSettings({ currency: 'EUR' });
    expect(await loadComparison(scope)).toBeNull();

    await saveComparison(
      { ...comparison, gasPricePerL: 2, currency: 'EUR' },
      scope,
    );
    await restoreFrom(await takeBackup());
    await saveSettings({ currency: 'USD' });
    expect(await loadComparison(scope)).toEqual(comparison);
    expect(await loadComparison(otherCar)).toEqual({
      ...comparison,
      premiumMinor: 5,
    });
  });

  test('a removed car leaves no sums behind', async () => {
    await drive(10);
    await typeSession({ cost: 3 });
    await removeVehicle({ id: VIN, isDemo: false });
    expect(await db.query('SELECT * FROM ledger_total')).toEqual([]);
  });
});
