const { button, connectCar } = require('./support/owner');
const { standInAt } = require('./support/standIn');
const { expect, test } = require('./support/test');

test('the widget previews follow the plan, and lead where a real tap would', async ({
  page,
  server,
}) => {
  const standIn = standInAt(server.origin);
  await standIn.reset();
  await connectCar(page);
  await expect(page.getByLabel(/^Charge 62%/)).toBeVisible();
  await standIn.car().sleep();
  await standIn.clearLog();

  await page.goto('/widgets');
  await expect(page.getByTestId('small-widget')).toContainText(
    /Juniper62%Asleep · .*\d+ mi.*as of \w+ \d/,
  );
  const large = page.getByTestId('large-widget');
  await expect(large).toHaveCount(0);

  await button(page, 'Upgrade').click();
  await button(page, 'Buy lifetime').click();
  await expect(page.getByText('Everything is unlocked.')).toBeVisible();
  await page.goBack();
  await expect(large).toContainText(/Front left\d\d\.\d psi/);

  await button(large, 'Open Tires').click();
  await expect(page).toHaveURL(/\/tires$/);
  expect(new Set(await standIn.kinds())).toEqual(new Set(['state']));
});
