import {
  mdiAlert,
  mdiArrowLeftBold,
  mdiBluetooth,
  mdiCarBrakeAlert,
  mdiCarLightHigh,
  mdiCarTireAlert,
  mdiCoolantTemperature,
  mdiEngine,
  mdiOil,
  mdiSteering,
} from '@mdi/js';
import { clock } from '@/device/clock';
import { paintedCanvas, paintIcon } from '@test/lampPictures';
import { classifyLamp, scanForLamp } from './lampScanService';

const [RED, AMBER, BLUE] = ['#E82127', '#FFB000', '#2F6BFF'];

const picture = (width, height, paint) =>
  paintedCanvas(width, height, paint)
    .getContext('2d')
    .getImageData(0, 0, width, height);

const iconPicture = (icon, { side = 128, ...look }) =>
  picture(side, side, context =>
    paintIcon(context, icon, { size: 80, ...look }),
  );

const lampIn = async frame => (await classifyLamp(frame)).lampId;

describe('one picture', () => {
  test.each([
    ['on a dark screen', {}],
    ['on white', { ground: '#FFFFFF' }],
    ['on nothing', { ground: null }],
    ['cropped to its edges', { side: 67 }],
    ['24 pixels wide', { side: 24, size: 24 }],
    ['small and off centre', { side: 1200, offset: 300 }],
  ])('shows the tire lamp %s', async (_, look) => {
    expect(
      await lampIn(iconPicture(mdiCarTireAlert, { ink: AMBER, ...look })),
    ).toBe('tire_pressure');
  });

  test.each([
    ['brake_fault', RED, mdiCarBrakeAlert],
    ['brake_booster', AMBER, mdiCarBrakeAlert],
    ['autosteer_on', BLUE, mdiSteering],
    ['autosteer_ready', '#9A9A9A', mdiSteering],
  ])(
    'tells %s from its twin by the colour %s, even on a dark tile on a white page',
    async (lampId, ink, icon) => {
      const onTile = picture(200, 200, context => {
        context.fillStyle = '#FFFFFF';
        context.fillRect(0, 0, 200, 200);
        context.fillStyle = '#111111';
        context.fillRect(30, 30, 140, 140);
        paintIcon(context, icon, { ink, size: 80, ground: null });
      });
      expect(await lampIn(iconPicture(icon, { ink }))).toBe(lampId);
      expect(await lampIn(onTile)).toBe(lampId);
    },
  );

  test.each([
    ['a red warning triangle', mdiAlert, { ink: RED }, 'master_warning'],
    ['a red tire lamp', mdiCarTireAlert, { ink: RED }, 'tire_pressure'],
    [
      'a white tire lamp',
      mdiCarTireAlert,
      { ink: '#FFFFFF', ground: null },
      'tire_pressure',
    ],
    [
      'a black tire lamp',
      mdiCarTireAlert,
      { ink: '#000000', ground: null },
      'tire_pressure',
    ],
    [
      'a blue coolant lamp',
      mdiCoolantTemperature,
      { ink: BLUE },
      'coolant_temp',
    ],
    ['a grey arrow', mdiArrowLeftBold, { ink: '#9A9A9A' }, 'turn_left'],
  ])(
    'is not sure of %s, and offers the lamp of that shape',
    async (_, icon, look, lampId) => {
      expect(await classifyLamp(iconPicture(icon, look))).toMatchObject({
        lampId: null,
        lookalikeIds: [lampId],
      });
    },
  );

  test.each([BLUE, '#9A9A9A', '#FFFFFF'])(
    'is not sure of a Bluetooth sign in %s',
    async ink => {
      expect(await lampIn(iconPicture(mdiBluetooth, { ink }))).toBeNull();
    },
  );

  test('reads the middle lamp of a row', async () => {
    const row = picture(300, 120, context => {
      paintIcon(context, mdiCarLightHigh, { ink: BLUE, size: 60 });
      [-90, 90].forEach(offset =>
        paintIcon(context, mdiCarTireAlert, {
          ink: AMBER,
          size: 60,
          offset,
          ground: null,
        }),
      );
    });
    expect(await lampIn(row)).toBe('high_beam');
  });

  test.each([
    ['a check-engine lamp', mdiEngine],
    ['an oil lamp', mdiOil],
    ['a blank picture', 'M0 0'],
  ])('is not sure of %s', async (_, icon) => {
    expect(await lampIn(iconPicture(icon, { ink: AMBER }))).toBeNull();
  });
});

describe('a scan', () => {
  const tire = iconPicture(mdiCarTireAlert, { ink: AMBER });
  const brake = iconPicture(mdiCarBrakeAlert, { ink: RED });

  async function scanOf(frames) {
    jest.spyOn(clock, 'sleep').mockResolvedValue();
    const scan = new AbortController();
    const onUnsure = jest.fn();
    const takeFrame = () => {
      if (frames.length === 1) {
        scan.abort();
      }
      return frames.shift();
    };
    return {
      verdict: await scanForLamp(takeFrame, { signal: scan.signal, onUnsure }),
      onUnsure,
    };
  }

  test('passes over a lamp that the camera only sweeps across', async () => {
    const { verdict, onUnsure } = await scanOf([
      brake,
      brake,
      tire,
      tire,
      tire,
      brake,
    ]);
    expect(verdict.lampId).toBe('tire_pressure');
    expect(onUnsure).not.toHaveBeenCalled();
  });

  test('admits to being unsure while frames disagree, and keeps looking', async () => {
    const { verdict, onUnsure } = await scanOf([
      tire,
      brake,
      tire,
      brake,
      tire,
      brake,
      brake,
      brake,
      tire,
    ]);
    expect(onUnsure).toHaveBeenCalled();
    expect(verdict.lampId).toBe('brake_fault');
  });

  test('names nothing once it is stopped', async () => {
    expect((await scanOf([tire, tire, tire])).verdict).toBeNull();
  });
});
