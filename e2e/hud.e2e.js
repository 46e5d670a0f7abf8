const { seriousFindings } = require('./support/axe');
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
  await button(page, 'Close the HUD').click();
  await expect(page.getByText('Location is not allowed')).toBeHidden();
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

test('a long press sets the warning to the speed on show', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await page.goto('/hud');
  driveNorth(context, 57);
  await expect(speedometer(page)).toHaveAccessibleName(/^Speed 5[678] mph$/);
  await page.mouse.move(195, 400);
  await page.mouse.down();
  await expect(page.getByText(/^Warn over\s5\d mph$/)).toBeAttached();
});

test('on the smallest phone in landscape, the controls leave the speed readable and every figure in reach', async ({
  page,
}) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await page.goto('/hud?demo=1');
  const warning = page.getByRole('switch', { name: 'Speed warning' });
  await warning.dispatchEvent('click');
  // Focus brings the controls up, and keeps them up for a while.
  await expect(async () => {
    await warning.focus();
    await button(page, 'Raise the warning').focus();
    const [numerals, top, bottom] = await Promise.all(
      [page.locator('canvas').last(), themeTab(page, 'Wing'), warning].map(
        part => part.boundingBox(),
      ),
    );
    // Narrower than the screen, the instrument has made room.
    expect(numerals.width).toBeLessThan(540);
    expect(numerals.height).toBeGreaterThan(100);
    expect(numerals.y).toBeGreaterThan(top.y + top.height);
    expect(numerals.y + numerals.height).toBeLessThan(bottom.y);
  }).toPass({ timeout: 20_000 });

  await button(page, 'Choose the large figures').dispatchEvent('click');
  const lastFigure = page.getByRole('radio', { name: 'Driving time' });
  await expect(lastFigure).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('modal-surface')).toHaveCSS('opacity', '1');
  expect(await seriousFindings(page)).toEqual([]);
  await lastFigure.click();
  await button(page, 'Done').click();
  await expect(page.getByLabel(/, range$/)).toBeHidden();
});
