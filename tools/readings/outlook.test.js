import { outlookReportOf, readTime } from './outlook';
import { replayReplies } from './replay';

const vin = '5YJSA1E20JF264180';

// A synthetic reply.
const charging = {
  vin,
  charge_state: {
    timestamp: new Date(2027, 0, 11, 18, 8).getTime(),
    battery_level: 63,
    battery_range: 200,
    ideal_battery_range: 160,
    charge_limit_soc: 80,
    charging_state: 'Charging',
    minutes_to_full_charge: 80,
  },
  gui_settings: { gui_range_display: 'Ideal' },
};

test('a replayed car is carried forward to the time asked for', async () => {
  const { latest } = await replayReplies([charging], () => {});
  const outlookAt = time => outlookReportOf(vin, readTime(time));

  expect(latest.shownRangeKm).toBeCloseTo(257.5, 1);
  expect(await outlookAt('2027-01-12T07:00')).toEqual({
    socPct: 80,
    mayHaveChanged: false,
  });
  expect(await outlookAt('2027-01-15')).toEqual({
    socPct: 80,
    mayHaveChanged: true,
  });
  await expect(outlookAt('2027-01-11T12:00')).rejects.toThrow(
    'before the last reading',
  );
});

test.each([
  '2027-01-07T07:00:00.000Z',
  ' 2027-01-07t07:00z ',
  '2027-01-07 08:00+01:00',
  '2027-01-06T23:00:00-0800',
])('reads "%s" as 07:00 UTC', text => {
  expect(readTime(text)).toBe(Date.UTC(2027, 0, 7, 7));
});

test.each([
  '',
  'tomorrow',
  '07/01/2027',
  '2027-02-30T07:00Z',
  '2027-01-07T25:00',
])('refuses "%s" as a time', text =>
  expect(() => readTime(text)).toThrow('--at takes an ISO time'),
);
