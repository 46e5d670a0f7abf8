import { clock } from '@/device/clock';
import { ownerDatabase as db } from '@/repositories/core/database';
import { at, editFirst, HOME, read, sessions } from '@test/chargeLog';
import { givenOwner, ownerScope as scope, VIN } from '@test/fixtures';
import { billRemovalWrites, billWrites } from './billService';
import { deleteSession } from './chargeLogService';
import { saveGeofence } from './geofenceService';

const STOP = {
  lat: 53,
  lng: 13,
  odometerKm: 12_200,
  fastCharger: true,
  chargerKw: 100,
};
const BILL = {
  startAtMs: at(3),
  kwh: 42,
  costMinor: 1890,
  currency: 'USD',
  stationName: 'Herzsprung',
};

const bill = changes =>
  db.commit(() => billWrites(db, VIN, [{ ...BILL, ...changes }]));
const watchStop = async () => {
  await read(3.3, 'Charging', 30, 380, STOP);
  await read(3.5, 'Complete', 40, 447, STOP);
};
const comeHome = () => read(30, 'Disconnected', 0, 400, { odometerKm: 12_500 });
const totalKwh = async () =>
  (await sessions()).reduce((total, { kwh }) => total + kwh, 0);

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(at(100));
  await givenOwner();
  await saveGeofence(scope, HOME);
  await read(0, 'Disconnected', 0, 400);
});

test.each([
  ['before', [bill, watchStop, bill]],
  ['after', [watchStop, bill, bill]],
])(
  'a bill that comes %s the readings stands in for their session, once',
  async (_, steps) => {
    for (const step of steps) {
      await step();
    }
    expect(await sessions()).toMatchObject([
      { ...BILL, source: 'billed', siteType: 'public', lat: 53 },
    ]);
  },
);

test('a bill takes its share of an estimate, and gives it back', async () => {
  await comeHome();
  const [before, kwh] = [await sessions(), await totalKwh()];
  await bill({ kwh: 30 });
  expect(await totalKwh()).toBeCloseTo(kwh);

  const { id } = (await sessions()).at(-1);
  await db.commit(() => billRemovalWrites(db, VIN, [id]));
  expect(await sessions()).toEqual(before);
});

test('a bill by the minute takes the car’s energy, and leaves a cost that the owner entered', async () => {
  await watchStop();
  await editFirst({ cost: 5 });
  await bill({ kwh: null });
  expect(await sessions()).toMatchObject([
    { kwh: 40, costMinor: 500, stationName: 'Herzsprung' },
  ]);
});

test('a deleted bill stays deleted', async () => {
  await bill();
  await deleteSession(scope, (await sessions())[0].id);
  await bill();
  expect(await sessions()).toEqual([]);
});
