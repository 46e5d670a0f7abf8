const { button, connectCar } = require('./support/owner');
const { standInAt } = require('./support/standIn');
const { expect, test } = require('./support/test');

const reset = ({ server }) => standInAt(server.origin).reset();
test.beforeEach(reset);
test.afterEach(reset);

/** Runs in the page. A headless browser has nowhere to show a notification. */
function collectNotifications() {
  window.notices = [];
  window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';

    constructor(title, { silent }) {
      window.notices.push({ title, silent });
    }

    close() {}
  };
}

function hideTab() {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));
}

test('a hidden tab says that the car is awake, from a state check alone', async ({
  page,
  server,
}) => {
  const standIn = standInAt(server.origin);
  await standIn.car().sleep();
  await page.addInitScript(collectNotifications);
  await connectCar(page);
  await page.clock.install({ time: new Date(2026, 5, 1, 12) });
  await page.goto('/catch-awake');
  await button(page, 'Turn on notifications').click();
  await expect(page.getByText('Silent notifications are on')).toBeVisible();

  await page.evaluate(hideTab);
  await standIn.car().goOnline();
  await page.clock.fastForward('20:00');

  await expect
    .poll(() => page.evaluate(() => window.notices))
    .toEqual([{ title: 'Juniper is awake: tap to update', silent: true }]);
  expect(await standIn.kinds()).not.toContain('data');
});
