import { DAY_MS } from '@/utils/time';
import { applyPrices, PRICE_OPTIONS, readArguments } from './options';
import { replayReplies } from './replay';

const vin = '5YJ3E1EB0NF207356';
const START_MS = Date.UTC(2026, 5, 1);

// A synthetic reply.
const reply = (day, { miles, flBar, addedKwh }) => ({
  response: {
    vin,
    charge_state: {
      timestamp: START_MS + day * DAY_MS,
      battery_level: 50 + addedKwh,
      battery_range: 150 + 4 * addedKwh,
      charging_state: addedKwh ? 'Complete' : 'Disconnected',
      charge_energy_added: addedKwh,
    },
    drive_state: { shift_state: null, latitude: 10, longitude: -30 },
    vehicle_state: {
      odometer: miles,
      tpms_pressure_fl: flBar,
      tpms_pressure_fr: 2.9,
      tpms_pressure_rl: 2.9,
      tpms_pressure_rr: 2.9,
    },
  },
});
const first = reply(0, { miles: 1000, flBar: 2.9, addedKwh: 0 });

test('a report is replayed into snapshots, alerts, trips and charges', async () => {
  const onSkip = jest.fn();
  const result = await replayReplies(
    [
      first,
      { response: null, error: 'vehicle unavailable' },
      reply(6, { miles: 1010, flBar: 2.725, addedKwh: 20 }).response,
      reply(3, { miles: 1005, flBar: 2.8, addedKwh: 0 }),
    ],
    onSkip,
  );

  expect(onSkip.mock.calls).toEqual([
    [1, 'holds no reading'],
    [3, 'is older than one before it'],
  ]);
  expect(result).toMatchObject({
    latest: {
      vehicleId: vin,
      takenAt: '2026-06-07T00:00:00.000Z',
      socPct: 70,
      locked: null,
    },
    snapshots: [{ socPct: 50 }, { socPct: 70 }],
    tireAlerts: [
      { wheel: 'fl', kind: 'slowLeak', detectedAt: '2026-06-07T00:00:00.000Z' },
    ],
    trips: [
      {
        distanceKm: expect.closeTo(16.09, 1),
        endLatLng: { lat: 10, lng: -30 },
        manual: false,
      },
    ],
    chargeSessions: [{ kwh: 20, cost: null, siteType: 'unknown' }],
  });
});

const applyArguments = (...argv) =>
  applyPrices(readArguments(argv, PRICE_OPTIONS).values);

test.each([
  [[], null],
  [['--home', '10,-30,0.15'], 3],
  [['--home', '-10,-30,0.15', '--away-price', '0.4'], 8],
])('with %j the totals cost %s', async (argv, cost) => {
  await applyArguments(...argv);
  const { totals } = await replayReplies(
    [first, reply(1, { miles: 1000, addedKwh: 20 })],
    () => {},
  );
  expect(totals).toEqual({ distanceKm: 0, kwh: 20, cost });
});

test.each(['10,-30', '100,0,1', '1,2,0,15', '1,,2'])(
  '--home %s is refused',
  home =>
    expect(applyArguments('--home', home)).rejects.toThrow(/LAT,LNG,PRICE/),
);

test.each([
  [
    'two cars',
    [first, { response: { ...first.response, vin: 'other' } }],
    /2 cars/,
  ],
  ['no reply', [{ hello: 1 }], /no vehicle_data reply/],
])('a file with %s is refused', async (name, entries, message) => {
  await expect(replayReplies(entries, () => {})).rejects.toThrow(message);
});
