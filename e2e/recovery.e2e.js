const path = require('node:path');
const { button } = require('./support/owner');
const { expect, test } = require('./support/test');

const BACKUP = path.join(
  __dirname,
  '../frontend/mobile/test/version1/backup.zip',
);

async function restore(page) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Restore a backup').click();
  await (await choosing).setFiles(BACKUP);
  await button(page, 'Replace').click();
}

/** Runs in a page without the app. SQLite keeps each database in a file that starts with its name. */
async function cutDatabaseInHalf() {
  async function* filesIn(folder) {
    for await (const entry of folder.values()) {
      yield* entry.kind === 'file' ? [entry] : filesIn(entry);
    }
  }
  for await (const entry of filesIn(await navigator.storage.getDirectory())) {
    const file = await entry.getFile();
    if ((await file.slice(0, 10).text()) === '/owner.db\0') {
      const writer = await entry.createWritable({ keepExistingData: true });
      await writer.truncate(file.size / 2);
      await writer.close();
    }
  }
}

test('a damaged database leads to a restore, which outlasts a restart', async ({
  page,
  faults,
}) => {
  await page.goto('/backup');
  await restore(page);
  await expect(page.getByText('Backup restored')).toBeVisible();

  await page.goto('/favicon.svg');
  await expect(() => page.evaluate(cutDatabaseInHalf)).toPass();
  await page.goto('/');
  await expect(page.getByText('Your records are damaged')).toBeVisible();
  await restore(page);
  await expect(page.getByText('Juniper').first()).toBeVisible();

  await page.goto('/expenses');
  await expect(page.getByText('Wiper blades')).toBeVisible();
  // SQLite reports the damage on the console too.
  expect(
    faults.splice(0).filter(fault => !/CORRUPT|malformed/.test(fault)),
  ).toEqual([]);
});
