const fs = require('node:fs');
const { chromium } = require('@playwright/test');
const { unzipSync } = require('fflate');
const { launchOptions } = require('./support/chromium');
const { button, connectCar } = require('./support/owner');
const { expect, test, watchForFaults } = require('./support/test');

const PHONE_BACKUP =
  require.resolve('../frontend/mobile/test/version1/backup.zip');

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function connectAndRead(page) {
  await connectCar(page);
  await expect(page.getByText(/^Just now · as of/).first()).toBeVisible();
}

async function backUp(page) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Back up now').click();
  return (await downloading).path();
}

async function restore(page, file, holding) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Restore a backup').click();
  await (await choosing).setFiles(file);
  await expect(page.getByLabel(holding)).toBeVisible();
  await button(page, 'Replace').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
}

const jsonIn = (backup, file) => JSON.parse(Buffer.from(backup[file]));

function snapshotsIn(backup) {
  const { columns } = jsonIn(backup, 'ev-telemetry-backup.json').tables.find(
    ({ name }) => name === 'snapshot',
  );
  return jsonIn(backup, 'records/snapshot-1.json').map(row =>
    Object.fromEntries(columns.map((column, index) => [column, row[index]])),
  );
}

test('acceptance check 10: Backup round trip', async ({ page }) => {
  const amounts = ['11.10', '22.20', '33.30'];
  const expenses = button(page, /^Other, \$/);
  await connectAndRead(page);
  await page.goto('/expenses');
  for (const amount of amounts) {
    await button(page, 'Add expense').click();
    await page.getByLabel('Amount').fill(amount);
    await button(page, 'Save expense').click();
  }
  await expect(expenses).toHaveCount(3);
  await openTab(page, 'Settings');
  await page.getByText('Backup and restore').click();
  const zip = await backUp(page);

  await openTab(page, 'Toolkit');
  for (const amount of amounts) {
    await expenses.filter({ hasText: amount }).click();
    await button(page, 'Delete expense').click();
    await button(page, 'Delete').click();
  }
  await openTab(page, 'Settings');
  await restore(page, zip, 'Expenses, 3 (now 0)');

  await openTab(page, 'Toolkit');
  for (const amount of amounts) {
    await expect(expenses.filter({ hasText: amount })).toBeVisible();
  }
});

test('acceptance check 12: Lifetime purchase', async ({
  baseURL,
  viewport,
}, testInfo) => {
  async function inChromium(work) {
    const context = await chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      { ...launchOptions, baseURL, viewport },
    );
    const faults = watchForFaults(context, baseURL);
    await work(context.pages()[0]).finally(() => context.close());
    expect(faults).toEqual([]);
  }
  const trend = (page, days) =>
    page.getByRole('heading', { name: `Pressure, ${days} days` });

  await inChromium(async page => {
    await connectAndRead(page);
    await page.goto('/tires');
    await expect(trend(page, 7)).toBeVisible();
    await button(page, 'Upgrade').click();
    await button(page, 'Buy lifetime').click();
    await expect(page.getByText('Your plan: Pro, lifetime')).toBeVisible();
    await button(page, 'Back').click();
    await expect(trend(page, 30)).toBeVisible();
  });
  await inChromium(async page => {
    await page.goto('/tires');
    await expect(trend(page, 30)).toBeVisible();
  });
});

test('the browser restores a phone’s backup, backs up the same files, and exports them', async ({
  page,
}) => {
  await page.goto('/backup');
  await restore(page, PHONE_BACKUP, 'Photos, 1 (now 0)');
  const [phone, browser] = [PHONE_BACKUP, await backUp(page)].map(file =>
    unzipSync(fs.readFileSync(file)),
  );
  // Version 2 adds the shown range and the price away from home.
  expect(snapshotsIn(browser)).toEqual(
    snapshotsIn(phone).map(row => ({ ...row, shownRangeKm: null })),
  );
  expect(jsonIn(browser, 'settings.json')).toEqual({
    ...jsonIn(phone, 'settings.json'),
    awayPrice: null,
  });
  expect(browser['photos/scratch.png']).toEqual(phone['photos/scratch.png']);

  const downloads = new Map();
  page.on('download', download =>
    downloads.set(download.suggestedFilename(), download),
  );
  await page.goto('/export');
  await button(page, 'Export CSV').click();
  await expect.poll(() => downloads.size).toBe(10);
  const snapshots = fs.readFileSync(
    await downloads.get('snapshots.csv').path(),
    'utf8',
  );
  expect(snapshots).toMatch(
    /^\uFEFFcar,vin,taken_utc,.*\r\nJuniper,.*,-7\.5,.*,42\.1,/,
  );
});
