import { render } from '@testing-library/react-native';
import { camera } from 'react-native-vision-camera';
import FrameCamera from './FrameCamera';

const SIDE = 8;

function openCamera() {
  const onReady = jest.fn();
  render(<FrameCamera frame={{ share: 0.5, side: SIDE }} onReady={onReady} />);
  return onReady.mock.lastCall[0];
}

function paintRedOverBlueInTheMiddle(context) {
  const { width, height } = context.canvas;
  context.fillStyle = 'red';
  context.fillRect(width / 4, height / 2, width / 2, -width / 4);
  context.fillStyle = 'blue';
  context.fillRect(width / 4, height / 2, width / 2, width / 4);
}

test.each(['BGRA', 'RGBA', 'ARGB'])(
  'takes the middle of the view, upright and in RGBA, from %s pixels',
  async pixelFormat => {
    Object.assign(camera, { pixelFormat, paint: paintRedOverBlueInTheMiddle });
    const { width, height, data } = await openCamera()();

    expect([width, height]).toEqual([SIDE, SIDE]);
    expect([...data.slice(0, 4)]).toEqual([255, 0, 0, 255]);
    expect([...data.slice(-4)]).toEqual([0, 0, 255, 255]);
    expect(camera.undisposedPictures).toBe(0);
  },
);

test('a frame that cannot be read is a failure, and does not stall the camera', async () => {
  const takeFrame = openCamera();
  camera.paint = () => {
    throw new Error('Out of memory');
  };
  await expect(takeFrame()).rejects.toThrow('Out of memory');

  camera.paint = paintRedOverBlueInTheMiddle;
  expect(await takeFrame()).toMatchObject({ width: SIDE });
});
