const { button } = require('./support/owner');
const { expect, test } = require('./support/test');

const GRAVITY_MPS2 = 9.81;
const LAUNCH_MPS2 = 6;
const GPS_LAG_S = 0.5;
const PLACE = { latitude: 52, longitude: 13, accuracy: 4 };

test.use({ permissions: ['geolocation'] });

/**
 * Returns a function that drives a flat phone for some seconds. The page's clock moves only with
 * the drive, so a busy machine cannot bend the result.
 */
async function takeTheWheel(page) {
  const devtools = await page.context().newCDPSession(page);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await page.evaluate(z => {
    window.car = { mps2: 0 };
    setInterval(() => {
      const accelerationIncludingGravity = { x: 0, y: window.car.mps2, z };
      dispatchEvent(
        new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }),
      );
    }, 20);
    // The browser stamps fixes by the real clock, on which they would be milliseconds apart.
    Object.defineProperty(GeolocationPosition.prototype, 'timestamp', {
      get: () => Date.now(),
    });
    navigator.geolocation.watchPosition(({ coords }) => {
      window.car.altitude = coords.altitude;
    });
  }, GRAVITY_MPS2);

  let speedMps = 0;
  // Each fix has an altitude of its own, by which its arrival in the page is known.
  let altitude = 0;
  return async (mps2, seconds) => {
    await page.evaluate(value => (window.car.mps2 = value), mps2);
    for (let second = 0; second < seconds; second++) {
      await page.clock.runFor(1000);
      speedMps += mps2;
      altitude += 1;
      await devtools.send('Emulation.setGeolocationOverride', {
        ...PLACE,
        altitude,
        speed: speedMps - mps2 * GPS_LAG_S,
      });
      await expect
        .poll(() => page.evaluate(() => window.car.altitude))
        .toBe(altitude);
    }
  };
}

test('times a launch from the browser’s sensors in landscape, and keeps it', async ({
  page,
}) => {
  await page.clock.install();
  await page.setViewportSize({ width: 568, height: 320 });
  await page.goto('/launch');
  await expect(button(page, 'Arm')).toBeInViewport({ ratio: 1 });
  const drive = await takeTheWheel(page);
  await button(page, 'Arm').dblclick();

  await drive(0, 3);
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  await drive(LAUNCH_MPS2, 5);
  await drive(-1, 3);
  await page.clock.resume();

  const savedRun = page.getByRole('button', {
    name: /^0–60 mph, 4\.[45]\d s, Best/,
  });
  await expect(savedRun).toBeVisible();
  await page.reload();
  await savedRun.click();
  await expect(page.getByRole('img', { name: /^Speed trace/ })).toBeVisible();
});
