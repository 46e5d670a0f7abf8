import { VIN } from '@test/fixtures';
import { billsTable, teslaFiTable } from '@test/imports/exportFiles';
import { offerFiles } from '@test/imports/importing';
import { sampleReadings } from '@test/imports/sampleHour';
import { documentPicker } from '@test/natives/@react-native-documents/picker';
import { replayFiles } from './replay';

const OTHER_VIN = '5YJ3E1EA0PF731052';
const TWO_CARS = teslaFiTable([
  ...sampleReadings({ vehicleId: OTHER_VIN, odometerKm: 80_000 }).slice(0, 10),
  ...sampleReadings(),
]);

function replay(files, car, warn = () => {}) {
  offerFiles(files);
  const answers = { zone: 'UTC', currency: 'USD', dateOrder: null };
  return replayFiles(documentPicker.file, answers, car, warn);
}

test('of two cars in a file, the one with most readings is taken, with the bills of another file', async () => {
  const warn = jest.fn();
  const fee = {
    at: '2025-05-16T12:15:00Z',
    vin: 'cut out',
    site: 'Ulm',
    quantity: '31 kwh',
    total: '12.40',
  };

  const { latest, totals } = await replay(
    { 'log.csv': TWO_CARS, 'bills.csv': billsTable([fee]) },
    undefined,
    warn,
  );

  expect(latest.vehicleId).toBe(VIN);
  expect(totals).toEqual({ distanceKm: 20, kwh: 31, cost: 12.4 });
  expect(warn.mock.calls).toEqual([[expect.stringContaining(OTHER_VIN)]]);
});

test('the other car can be asked for', async () => {
  expect(
    (await replay({ 'log.csv': TWO_CARS }, OTHER_VIN)).totals.distanceKm,
  ).toBe(7);
});

test('dates that read both ways stop the replay, and it names the option', async () => {
  const log = teslaFiTable(sampleReadings(), {
    writeTime: () => '5/4/2025 9:00',
  });

  await expect(replay({ 'log.csv': log })).rejects.toThrow(
    /log.csv.*“5\/4\/2025”.*--dates/,
  );
});
