import fc from 'fast-check';
import { readingFromReply } from '@/api/readingFromReply';
import { clock } from '@/device/clock';
import { ownerDatabase as db } from '@/repositories/core/database';
import { saveReading } from '@/services/status/readingService';
import { ownerData, restoreFrom, takeBackup } from '@test/backups';
import { givenOwner, VIN } from '@test/fixtures';

const anyValue = fc.oneof(
  fc.integer({ min: 0, max: 100 }),
  fc.double(),
  fc.constantFrom(2 ** 64 - 1, 1e16, -1, null, '7', true),
);
const anyTime = fc.integer({ min: 0, max: Date.UTC(2300, 0) });
const section = (names, more) =>
  fc.record({
    timestamp: anyTime,
    ...Object.fromEntries(names.split(' ').map(name => [name, anyValue])),
    ...more,
  });

const anyReply = fc.record({
  response: fc.record({
    charge_state: section(
      'battery_range battery_level usable_battery_level charger_power minutes_to_full_charge charge_energy_added charge_miles_added_rated',
      {
        charging_state: fc.constantFrom('Charging', 'Complete', 'Disconnected'),
      },
    ),
    drive_state: section('latitude longitude', {
      shift_state: fc.constantFrom('D', null),
    }),
    vehicle_state: section(
      'odometer locked tpms_pressure_fl tpms_pressure_fr tpms_last_seen_pressure_time_fl tpms_rcp_front_value',
    ),
  }),
});

afterEach(() => jest.restoreAllMocks());

test('whatever the car answered and the clock showed, the backup restores', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyTime, anyReply), { minLength: 1, maxLength: 6 }),
      async answers => {
        await db.erase();
        await givenOwner();
        for (const [nowMs, reply] of answers) {
          jest.spyOn(clock, 'now').mockReturnValue(nowMs);
          await saveReading(readingFromReply(reply, VIN, nowMs));
        }
        const stored = await ownerData();

        expect(await restoreFrom(await takeBackup())).toBe(true);
        expect(await ownerData()).toEqual(stored);
      },
    ),
    { seed: 11, numRuns: 40 },
  ));
