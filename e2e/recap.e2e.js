const { seriousFindings } = require('./support/axe');
const { closeHud, takeDrive } = require('./support/drive');
const { button, connectCar } = require('./support/owner');
const { expect, test } = require('./support/test');

test('a drive’s recap outlasts a restart, and its route stays with the trip', async ({
  page,
}) => {
  const route = page.getByRole('img', { name: /^Map of the route/ });
  await connectCar(page);
  await takeDrive(page);
  await closeHud(page);
  await expect(page.getByLabel('Distance, 4.6 mi')).toBeVisible();
  await expect(page.getByLabel('Time, 10 min')).toBeVisible();
  await expect(page.getByTestId('modal-surface')).toHaveCSS('opacity', '1');
  expect(await seriousFindings(page)).toEqual([]);

  await page.goto('/trips');
  await button(page, 'Keep trip').click();
  await expect(route).toBeHidden();
  await page.getByRole('button', { name: /4\.6 mi/ }).click();
  await expect(route).toBeVisible();
  await expect(page.getByLabel('Top speed, 62 mph')).toBeVisible();
});
