const { button, connectCar } = require('./support/owner');
const { standInAt } = require('./support/standIn');
const { expect, test: base } = require('./support/test');

const test = base.extend({
  // An owner who has linked the first car and seen one reading.
  standIn: [
    async ({ page, server }, provide) => {
      const standIn = standInAt(server.origin);
      await standIn.reset();
      await connectCar(page);
      await expect(page.getByText('62%', { exact: true })).toBeVisible();
      await provide(standIn);
      await standIn.reset();
    },
    { auto: true },
  ],
});

async function reopenWhileAsleep(page, standIn) {
  await standIn.car().sleep();
  await standIn.clearLog();
  await page.reload();
  await expect(page.getByLabel('Car state: Asleep')).toBeVisible();
}

test('acceptance check 1: Sleeping car', async ({ page, standIn }) => {
  expect(await standIn.kinds()).toEqual([
    'authorize',
    'authorize',
    'token',
    'list',
    'state',
    'data',
  ]);
  await reopenWhileAsleep(page, standIn);

  await expect(page.getByLabel('Range 188 mi')).toBeVisible();
  await expect(page.getByText(/ · as of .*\d:\d\d\s[AP]M$/)).toBeVisible();
  expect(await standIn.kinds()).toEqual(['state']);
});

test('acceptance check 2: Wake confirmation', async ({ page, standIn }) => {
  await standIn.car().adjust({ wakeDelayS: 0, socPct: 55 });
  await reopenWhileAsleep(page, standIn);

  await button(page, 'Wake car').click();
  await button(page, 'Cancel').click();
  await expect(page.getByText('Wake Juniper?')).toBeHidden();
  expect(await standIn.kinds()).toEqual(['state']);

  await button(page, 'Wake car').click();
  await button(page, 'Wake').click();
  await expect(page.getByText('55%', { exact: true })).toBeVisible();
  expect(await standIn.kinds()).toEqual([
    'state',
    'state',
    'wake',
    'state',
    'data',
  ]);
});

test('the browser keeps tokens sealed, notices a lost network and allows one tab', async ({
  page,
  context,
}) => {
  const stored = await page.evaluate(async () => {
    const result = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const keychain = await result(indexedDB.open('keychain'));
    const [{ key, sealed }] = await result(
      keychain.transaction('secrets').objectStore('secrets').getAll(),
    );
    return {
      extractable: key.extractable,
      readable: new TextDecoder().decode(sealed) + JSON.stringify(localStorage),
    };
  });
  expect(stored.extractable).toBe(false);
  expect(stored.readable).not.toMatch(/eyJ\w{8}|refreshToken/);

  await context.setOffline(true);
  await expect(page.getByText('This phone has no connection.')).toBeVisible();
  await expect(button(page, 'Refresh')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Refresh')).toBeEnabled();

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText(/another tab/)).toBeVisible();
});
