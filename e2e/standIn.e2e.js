const path = require('node:path');
const { signInUrl } = require('../services/car-stand-in/test/signInUrl');
const { standInAt } = require('./support/standIn');
const { expect, test } = require('./support/test');

const reset = ({ server }) => standInAt(server.origin).reset();
test.beforeEach(reset);
test.afterEach(reset);

test('the control page drives, charges, punctures and rests a car', async ({
  page,
}) => {
  await page.goto('/stand-in');
  const car = page.getByRole('region', { name: 'Juniper' });
  const press = name => car.getByRole('button', { name }).click();

  await press('Drive');
  await expect(car).toContainText('Driving');
  await press('Skip 10 minutes');
  await expect(car).toContainText(/11,49\d\.\d mi/);
  await press('Fast charge');
  await expect(car).toContainText('Fast charging');
  await press('Puncture a tire');
  await expect(car).toContainText('33.4');
  await press('Repair tires');
  await expect(car).not.toContainText('33.4');
  await press('Unlock');
  await press('Start Sentry');
  await expect(car).toContainText('Unlocked · Sentry on');
  await press('Charge in 30 minutes');
  await expect(car).toContainText('Plugged in, charges in');
  await press('Sleep');
  await expect(car).toContainText('asleep');
});

test('a chosen recording joins the cars, with its name as text', async ({
  page,
}) => {
  const name = '<i>Pearl</i>';
  const response = {
    vin: '5YJXCAE40LF000777',
    vehicle_state: { vehicle_name: name },
  };
  await page.goto('/stand-in/');

  await page.getByLabel('A JSON file').setInputFiles({
    name: 'reply.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify({ response })),
  });

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await page.getByRole('button', { name: 'Stop serving recordings' }).click();
  await expect(page.getByRole('heading', { name })).toBeHidden();
});

test('the sign-in page returns the answer, and the log shows it', async ({
  page,
  server: { origin },
}) => {
  for (const [name, outcome] of [
    ['Deny', /signed-in\.html\?error=access_denied&state=the-state$/],
    ['Allow', /signed-in\.html\?code=.+&state=the-state$/],
  ]) {
    await page.goto(
      signInUrl(origin, { redirect_uri: `${origin}/signed-in.html` }),
    );
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveURL(outcome);
  }

  await page.goto('/stand-in/');
  await expect(page.getByRole('cell', { name: 'authorize' })).toHaveCount(4);
  await page.getByRole('button', { name: 'Clear log' }).click();
  await expect(page.getByText('None yet')).toBeVisible();
});

test("the publisher's callback page hands the answer to the app", async ({
  page,
  server,
}) => {
  await page.route('**/site/signed-in.html?*', route =>
    route.fulfill({
      path: path.join(__dirname, '../deployment/site/signed-in.html'),
    }),
  );

  await page.goto('/site/signed-in.html?code=a%2Bb&state=s', {
    waitUntil: 'commit',
  });

  await expect(
    page.getByRole('link', { name: 'Open EV Telemetry' }),
  ).toHaveAttribute('href', 'evtelemetry://signed-in?code=a%2Bb&state=s');
  await expect(page).toHaveURL(`${server.origin}/site/signed-in.html`);
});
