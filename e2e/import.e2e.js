const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { button } = require('./support/owner');
const { expect, test } = require('./support/test');

/** Runs in the page. Notes the progress that each drawn frame shows. */
function watchFrames() {
  window.progressDrawn = new Set();
  (function look() {
    const [step] = /[A-Z][a-z ]+, \d+%/.exec(document.body.textContent) ?? [];
    window.progressDrawn.add(step);
    requestAnimationFrame(look);
  })();
}

test('a month is imported while the screens keep drawing, after one try was cancelled', async ({
  page,
}, testInfo) => {
  const folder = testInfo.outputPath('samples');
  execFileSync('npm', ['run', '-s', 'samples:import', '--', folder]);
  await page.goto('/');
  await button(page, 'Import history').click();
  await page.evaluate(watchFrames);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (
    await choosing
  ).setFiles(
    ['TeslaFi.csv', 'Tesla_Charging_History.csv'].map(name =>
      path.join(folder, name),
    ),
  );
  await expect(
    page.getByLabel('Dates, Mar 3, 2025 to Apr 1, 2025'),
  ).toBeVisible();

  await button(page, 'Import').click();
  await button(page, 'Cancel').dispatchEvent('click');
  await expect(button(page, 'Cancel')).toBeHidden();
  await button(page, 'Import').click();
  await expect(page.getByText('History imported')).toBeVisible();

  const drawn = await page.evaluate(() => [...window.progressDrawn]);
  for (const step of ['Reading the files', 'Storing your history']) {
    expect(drawn.filter(text => text?.startsWith(step)).length).toBeGreaterThan(
      5,
    );
  }
  await page.reload();
  await expect(page.getByLabel(/^Bills added, \d/)).toBeVisible();
  await button(page, 'Show this car').click();
  await expect(page.getByLabel(/^Range /).first()).toBeVisible();
});
