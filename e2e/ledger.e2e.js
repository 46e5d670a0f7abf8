const { button, connectCar } = require('./support/owner');
const { expect, test } = require('./support/test');

// Kilometres and euros.
test.use({
  locale: 'de-DE',
  permissions: ['geolocation'],
  geolocation: { latitude: 52.5, longitude: 13.4 },
});

const field = (page, label) => page.getByLabel(label, { exact: true });
const choose = (page, name) =>
  page.getByRole('tab', { name, exact: true }).click();

async function fill(page, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await field(page, label).fill(text);
  }
}

async function add(page, noun, fields) {
  await button(page, `Add ${noun}`).click();
  await fill(page, fields);
  await button(page, `Save ${noun}`).click();
  await expect(button(page, `Add ${noun}`)).toBeVisible();
}

test.beforeEach(({ page }) => connectCar(page));

test('acceptance check 5: Geofence classification', async ({ page }) => {
  await page.getByRole('tab', { name: 'Charging' }).click();
  await choose(page, 'Places');
  await button(page, 'Add place').click();
  await fill(page, { 'Price per kWh': '0,15', 'Radius (m)': '100' });
  await button(page, 'Use my position').click();
  await expect(field(page, 'Latitude')).toHaveValue('52.5');

  // The plane is 240 px for 360 m, so this is 60 m north of its centre.
  await page
    .getByRole('img', { name: /^Map of/ })
    .click({ position: { x: 179, y: 80 } });
  await expect(field(page, 'Latitude')).toHaveValue(/^52\.5005/);
  await button(page, 'Save place').click();

  await choose(page, 'Sessions');
  await add(page, 'session', {
    Latitude: '52.5012, 13.4001',
    'Energy (kWh)': '20',
  });
  await expect(button(page, /^Home, €3\.00, .*Home · 20\.0 kWh/)).toBeVisible();
});

test('acceptance check 6: Statement', async ({ page }) => {
  await page.getByRole('tab', { name: 'Trips' }).click();
  await add(page, 'trip', { 'Distance (km)': '1,000' });
  await page.getByRole('tab', { name: 'Charging' }).click();
  await add(page, 'session', { 'Energy (kWh)': '150', Cost: '30 €' });
  await button(page, 'Statement').click();
  await button(page, 'Set up comparison').click();
  await fill(page, {
    'Gasoline price (EUR/L)': '1.80',
    'Fuel economy (L/100 km)': '7',
  });
  await button(page, 'Save comparison').click();

  await expect(field(page, 'Gasoline cost, €126.00')).toBeVisible();
  await expect(field(page, 'Savings with Juniper, €96.00')).toBeVisible();
});

test('acceptance check 7: Free trip limit', async ({ page }) => {
  await page.getByRole('tab', { name: 'Trips' }).click();
  for (const day of [1, 2, 3, 4, 5]) {
    await add(page, 'trip', {
      'Distance (km)': `${day}0`,
      Start: `2025-03-0${day}T08:00`,
    });
  }
  await expect(button(page, /Added by hand/)).toHaveCount(3);
  await expect(button(page, /^[345]0\.0 km, 08:00 to /)).toHaveCount(3);
  await expect(
    page.getByRole('heading', { name: /^[345]\. März 2025$/ }),
  ).toHaveCount(3);
  await expect(button(page, 'Upgrade')).toBeVisible();
});
