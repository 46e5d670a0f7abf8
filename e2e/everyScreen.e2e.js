const { seriousFindings } = require('./support/axe');
const { tryDemo } = require('./support/owner');
const { expect, test } = require('./support/test');

const SCREENS = {
  light: [
    'welcome',
    'cockpit',
    'home-form',
    'tires',
    'history',
    'snapshots',
    'trips',
    'trip-form',
    'statement',
    'toolkit',
    'inspections',
    'lamps/all',
    'sentry',
    'settings',
    'units',
    'backup',
    'widgets',
    'hud?demo=1',
  ],
  dark: [
    'connect',
    'cockpit',
    'requests',
    'position',
    'wrap',
    'battery',
    'new-range',
    'charging',
    'place-form',
    'statement/away-price',
    'expenses',
    'handbook',
    'handbook/slow-leak',
    'lamps',
    'launch',
    'plans',
    'export',
    'import',
    'about',
    'catch-awake',
    'log',
  ],
};

for (const [colorScheme, paths] of Object.entries(SCREENS)) {
  test(`${colorScheme} screens open by address with no fault and no serious axe finding`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tryDemo(page);
    for (const path of paths) {
      await page.goto(`/${path}`);
      await page.getByRole('button').first().waitFor();
      await expect(
        page.getByRole('progressbar', { name: 'Loading' }),
      ).toHaveCount(0);
      expect.soft(await seriousFindings(page), path).toEqual([]);
    }
  });
}

test('a cold start loads no guides, lamp model or video code', async ({
  page,
}) => {
  const loaded = [];
  page.on('request', request => loaded.push(request.url()));
  await tryDemo(page);

  expect(loaded.join()).toMatch(/Cockpit-/);
  expect(
    loaded.filter(url => /guide|handbook|lamp|litert|sentry/i.test(url)),
  ).toEqual([]);
});

test.describe('a screen that fails', () => {
  test.use({ serviceWorkers: 'block' });

  test('shows a way back', async ({ page, faults }) => {
    await page.route('**/assets/About-*', route =>
      route.fulfill({
        contentType: 'text/javascript',
        body: 'throw new Error("Broken screen")',
      }),
    );
    await page.goto('/about');
    await expect(
      page.getByText('This screen ran into a problem'),
    ).toBeVisible();
    await page.getByRole('button', { name: 'Go back' }).click();
    await expect(page.getByText('Backup and restore')).toBeVisible();
    await page.close();
    expect(faults.splice(0).join()).toContain('Broken screen');
  });
});
