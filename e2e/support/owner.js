const { expect } = require('@playwright/test');

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function tryDemo(page) {
  await page.goto('/');
  await button(page, 'Try demo').click();
  await expect(button(page, 'Refresh')).toBeVisible({ timeout: 60_000 });
}

/** Presses `opener`, then answers the stand-in's sign-in page. */
async function answerSignInPage(page, opener, answer = 'Allow') {
  const opening = page.waitForEvent('popup');
  await opener.click();
  const popup = await opening;
  await Promise.all([
    popup.waitForEvent('close'),
    button(popup, answer).dispatchEvent('click'),
  ]);
}

/** Links the stand-in's first car, or the one whose row holds `name`, and waits for its Cockpit. */
async function connectCar(page, name) {
  await page.goto('/');
  await answerSignInPage(page, button(page, 'Connect car'));
  if (name) {
    await page.getByRole('radio', { name }).click();
  }
  await button(page, 'Continue').click();
  await expect(
    page.getByLabel(/^Car state: (Online|Asleep|Offline)/),
  ).toBeVisible({ timeout: 60_000 });
}

module.exports = { answerSignInPage, button, connectCar, tryDemo };
