const { button, connectCar } = require('./support/owner');
const { standInAt, VINS } = require('./support/standIn');
const { expect, test } = require('./support/test');

const DAY_MS = 24 * 60 * 60 * 1000;

const replyWith = (frontLeftBar, timestamp) =>
  JSON.stringify({
    response: {
      vin: VINS.juniper,
      state: 'online',
      vehicle_state: {
        timestamp,
        tpms_pressure_fl: frontLeftBar,
        tpms_pressure_fr: 2.9,
        tpms_pressure_rl: 2.9,
        tpms_pressure_rr: 2.9,
      },
    },
  });

const isPainted = picture =>
  picture
    .locator('canvas')
    .evaluate(canvas => canvas.toDataURL() !== canvas.cloneNode().toDataURL());

test('acceptance check 4: Slow leak', async ({ page, server }) => {
  const standIn = standInAt(server.origin);
  await standIn.reset();
  await standIn.play(replyWith(2.9, Date.now() - 6 * DAY_MS));
  await connectCar(page);
  await expect(page.getByLabel('Front left, 42.1 psi')).toBeVisible();

  await standIn.play(replyWith(2.725, Date.now()));
  await button(page, 'Refresh').click();
  const alert = page
    .getByRole('alert')
    .filter({ hasText: 'Slow leak, front left' });
  await expect(alert).toContainText('Down 2.5 psi in 6 days');

  const car = page.getByRole('img', { name: 'Juniper from above' });
  const wheel = page.getByRole('group', {
    name: 'Front left, 39.5 psi, slow leak',
  });
  const trend = page.getByRole('img', {
    name: /^Pressure, 7 days.*Front left: from 42.1 psi to 39.5 psi/,
  });

  await test.step('unfolded, the trend stands beside the car', async () => {
    await page.getByRole('button', { name: /Cabin & Tires/ }).click();
    await expect(trend).toBeVisible();
    await page.setViewportSize({ width: 840, height: 844 });
    await expect
      .poll(async () => (await trend.boundingBox()).x)
      .toBeGreaterThan(420);
    await expect(wheel).toBeInViewport();
    for (const picture of [car, trend]) {
      await expect.poll(() => isPainted(picture)).toBe(true);
    }
  });

  await test.step('dismissal outlasts a restart, and the badge stays', async () => {
    await alert.getByRole('button', { name: /^Dismiss/ }).click();
    await expect(alert).toHaveCount(0);
    await page.reload();
    await expect(wheel).toBeVisible();
    await expect(alert).toHaveCount(0);
  });
});
