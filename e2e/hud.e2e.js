const { button } = require('./support/owner');
const { expect, test } = require('./support/test');

const METRES_PER_DEGREE = 111_195;
const MPS_PER_MPH = 0.44704;

const speedometer = page => page.getByRole('img', { name: /^Speed / });
const themeTab = (page, name) => page.getByRole('radio', { name });

/** Moves the browser's own position north until the returned function is called. */
function driveNorth(context, mph) {
  const startMs = Date.now();
  const timer = setInterval(() => {
    const metres = (mph * MPS_PER_MPH * (Date.now() - startMs)) / 1000;
    context.setGeolocation({
      latitude: 52 + metres / METRES_PER_DEGREE,
      longitude: 13,
      accuracy: 5,
    });
  }, 1000);
  context.on('close', () => clearInterval(timer));
  return () => clearInterval(timer);
}

test('acceptance check 11: HUD permission', async ({ page, context }) => {
  // Granting an empty list refuses everything else.
  await context.grantPermissions([]);
  await page.goto('/hud');
  await expect(page.getByText('Location is not allowed')).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(page.getByText(/beside the address bar/)).toBeVisible();
});

test('reads the speed from the browser’s positions, and says when they stop', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await page.goto('/hud');
  await expect(page.getByText('Searching for GPS')).toBeVisible();
  const stop = driveNorth(context, 57);
  await expect(speedometer(page)).toHaveAccessibleName(/^Speed 5[678] mph$/);
  await expect(page.getByLabel(/, top$/).locator('input')).toHaveValue(
    /^\d\d+$/,
  );
  stop();
  await expect(speedometer(page)).toHaveAccessibleName('Speed unknown, No GPS');
});

test('a swipe changes the theme, and a tap brings back the faded controls', async ({
  page,
}) => {
  await page.goto('/hud');
  await button(page, 'Play demo drive').click();
  await expect(page.getByText('mph · Demo drive')).toBeVisible();
  for (const name of ['Mecha', 'G-Scope']) {
    await page.mouse.move(320, 400);
    await page.mouse.down();
    await page.mouse.move(60, 400, { steps: 6 });
    await page.mouse.up();
    await expect(themeTab(page, name)).toBeChecked();
  }
  await expect(speedometer(page)).toHaveAccessibleName(
    /^Speed [1-9].* peak 0\.[1-9]/,
  );

  const topBar = button(page, 'Close the HUD').locator('..');
  await expect(topBar).toHaveCSS('opacity', '0');
  await page.mouse.click(195, 400);
  await expect(topBar).toHaveCSS('opacity', '1');
  await themeTab(page, 'Wing').click();
  await expect(themeTab(page, 'Wing')).toBeChecked();
});
