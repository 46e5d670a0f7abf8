import { clock } from '@/device/clock';
import { outlookAt } from '@/models/outlook/outlook';
import { demoDatabase, ownerDatabase } from '@/repositories/core/database';
import {
  chooseVehicle,
  loadGarage,
  updateVehicle,
} from '@/services/garage/garageService';
import { loadBatteryHealth } from '@/services/history/batteryHealthService';
import { loadOutlookFacts } from '@/services/outlook/outlookService';
import { saveSettings } from '@/services/settings/settingsService';
import { saveReading } from '@/services/status/readingService';
import { loadStoredStatus } from '@/services/status/storedStatusService';
import { DAY_MS, MINUTE_MS } from '@/utils/time';
import { aReading, givenOwner, VIN } from '@test/fixtures';
import { sqliteDisk } from '@test/sqliteModule';
import { enterDemo, freshenDemo, leaveDemo } from './demoService';

const NOW_MS = new Date(2026, 5, 20, 18).getTime();

const setNow = ms => jest.spyOn(clock, 'now').mockReturnValue(ms);
const snapshotsIn = async db =>
  (await db.first('SELECT COUNT(*) AS count FROM snapshot')).count;
const checkedAtMs = async () =>
  (await loadStoredStatus((await loadGarage()).scope)).state.checkedAtMs;

function fillDisk() {
  sqliteDisk.beforeStatement = sql => {
    if (sql.includes('INTO trip')) {
      throw new Error('database or disk is full');
    }
  };
}

beforeEach(async () => {
  setNow(NOW_MS);
  await givenOwner();
});

test('the demo is read-only, apart from the owner’s data, and gone after leaving', async () => {
  await saveReading(aReading(NOW_MS));
  await enterDemo();
  const { vehicle, vehicles, entitlement } = await loadGarage();
  expect(vehicle).toMatchObject({ displayName: 'Juniper', isDemo: true });
  expect(new Set(vehicles.map(({ wrapId }) => wrapId)).size).toBe(4);
  expect(entitlement.tier).toBe('free');
  await expect(
    updateVehicle({ ...vehicle, displayName: 'Mine' }),
  ).rejects.toThrow('read-only');

  await leaveDemo();
  expect((await loadGarage()).vehicles).toMatchObject([{ id: VIN }]);
  expect(await snapshotsIn(demoDatabase)).toBe(0);
  expect(await snapshotsIn(ownerDatabase)).toBe(1);
});

test('battery health finds the ageing that was simulated', async () => {
  await enterDemo();
  const { estimate } = await loadBatteryHealth((await loadGarage()).scope);
  // Juniper starts at 77.9 kWh and loses 5.5% a year; the two estimates centre on days 7 and 113.
  const firstKwh = (100 * estimate.capacityKwh) / estimate.retention.pct;
  expect(firstKwh).toBeCloseTo(77.8, 0);
  expect(estimate.capacityKwh).toBeCloseTo(76.6, 0);
});

test.each([3, 8, 13, 19])(
  'opened at %d o’clock, it shows an estimate, fresh readings and doubt',
  async hour => {
    const nowMs = new Date(2026, 5, 15 + (hour % 7), hour).getTime();
    setNow(nowMs);
    await enterDemo();
    const { vehicles } = await loadGarage();
    const facts = await Promise.all(
      vehicles.map(({ id }) =>
        loadOutlookFacts({ vehicleId: id, isDemo: true }),
      ),
    );
    expect(facts.map(each => outlookAt(each, nowMs))).toMatchObject([
      { freshness: 'older', estimated: true, socPct: 80 },
      { freshness: 'fresh', basis: 'charge' },
      { freshness: 'fresh' },
      { freshness: 'doubtful' },
    ]);
  },
);

test('a demo is made again only once it is stale, and keeps its chosen car', async () => {
  await enterDemo();
  await chooseVehicle((await loadGarage()).vehicles[2]);
  setNow(NOW_MS + 10 * MINUTE_MS);
  await freshenDemo();
  expect(await checkedAtMs()).toBe(NOW_MS);

  setNow(NOW_MS + 200 * DAY_MS);
  await freshenDemo();
  expect(await checkedAtMs()).toBe(NOW_MS + 200 * DAY_MS);
  expect((await loadGarage()).vehicle.displayName).toBe('Atlas');
  expect(
    await demoDatabase.query('SELECT id FROM trip WHERE startAtMs < ?', [
      NOW_MS,
    ]),
  ).toEqual([]);
});

test('a demo follows a change of currency', async () => {
  await enterDemo();
  await saveSettings({ currency: 'NOK' });
  await freshenDemo();
  expect(
    await demoDatabase.query(
      "SELECT currency FROM charge_session WHERE costMinor IS NOT NULL UNION SELECT currency FROM ledger_total WHERE currency != ''",
    ),
  ).toEqual([{ currency: 'NOK' }]);
});

test('a demo whose file was lost is filled again, but none is made unasked', async () => {
  await freshenDemo();
  expect(await snapshotsIn(demoDatabase)).toBe(0);

  await enterDemo();
  await demoDatabase.erase();
  await freshenDemo();
  expect((await loadGarage()).vehicles).toHaveLength(4);
});

test('a full disk is reported and leaves the owner outside the demo', async () => {
  fillDisk();
  await expect(enterDemo()).rejects.toThrow('storage is full');
  expect((await loadGarage()).scope.isDemo).toBe(false);
  expect(await snapshotsIn(demoDatabase)).toBe(0);
});

test('an old demo stays if a new one cannot be stored', async () => {
  await enterDemo();
  fillDisk();
  setNow(NOW_MS + DAY_MS);
  await freshenDemo();
  expect(await checkedAtMs()).toBe(NOW_MS);
});
