const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { mdiCarTireAlert, mdiSeatbelt } = require('@mdi/js');
const {
  paintedCanvas,
  paintIcon,
} = require('../frontend/mobile/test/lampPictures');
const { launchOptions } = require('./support/chromium');
const { expect, test } = require('./support/test');

const cameraFile = path.join(os.tmpdir(), `lamp-camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: [
    async ({}, provide) => {
      const dashboard = paintedCanvas(1280, 720, context => {
        paintIcon(context, mdiCarTireAlert, {
          ink: '#FFB000',
          size: 120,
          offset: 20,
        });
        paintIcon(context, mdiSeatbelt, {
          ink: '#E82127',
          size: 120,
          offset: -220,
          ground: null,
        });
      });
      fs.writeFileSync(cameraFile, dashboard.toBuffer('image/jpeg'));
      await provide({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile}`,
        ],
      });
      fs.rmSync(cameraFile);
    },
    { scope: 'worker' },
  ],
});

test('scans the lamp in the aiming box and opens its guide', async ({
  context,
  page,
}) => {
  await context.grantPermissions(['camera']);
  await page.goto('/lamps');

  await expect(
    page.getByRole('heading', { name: 'Tire pressure' }),
  ).toBeVisible();
  await expect(page.getByText('Check soon')).toBeVisible();
  await expect(page.getByText(/pressure is out of range/)).toBeVisible();

  await page.getByRole('button', { name: 'Read the guide' }).click();
  await expect(page).toHaveURL(/handbook\/tire-pressure-lamp$/);
});

test('a denied camera offers settings and the lamps by picture', async ({
  context,
  page,
}) => {
  await context.grantPermissions([]);
  await page.goto('/lamps');

  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Browse all 54 lamps' }).click();
  await page.getByRole('button', { name: 'Airbag fault' }).click();
  await expect(page.getByText(/airbags may not work/)).toBeVisible();
});
