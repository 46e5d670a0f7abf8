const { execFileSync } = require('node:child_process');
const { createCanvas } = require('@napi-rs/canvas');
const checklist = require('../frontend/mobile/src/assets/checklist/delivery.json');
const { button } = require('./support/owner');
const { expect, test } = require('./support/test');

const NOTE = '<img src=x> & a scuff';

const run = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8' });

const item = (page, itemNo) =>
  page.getByRole('group', { name: `Item ${itemNo}`, exact: true });

async function choosePhoto(page, itemNo, buffer) {
  await button(item(page, itemNo), 'Add photo').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  const chooser = await choosing;
  await chooser.setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer });
}

/** A headless browser has no print dialog, so the page that the app sends to it is printed from a tab. */
async function exportPdf(page, path) {
  await button(page, 'Export PDF').click();
  const html = await page.waitForFunction(() => window.printedHtml);
  const tab = await page.context().newPage();
  await tab.setContent(await html.jsonValue());
  await tab.pdf({ path, preferCSSPageSize: true });
}

function redLinesOf(pdf) {
  const xml = run('pdftohtml', '-xml', '-i', '-stdout', pdf);
  const redFonts = [...xml.matchAll(/<fontspec id="(\d+)".*"#c[34]2/g)].map(
    ([, id]) => id,
  );
  return [...xml.matchAll(/font="(\d+)"><b>(.*)<\/b>/g)]
    .filter(([, font]) => redFonts.includes(font))
    .map(([, , line]) => line.normalize('NFKC'));
}

async function startChecking(page) {
  await page.addInitScript(() => {
    window.print = () => {
      window.parent.printedHtml = window.frameElement.srcdoc;
    };
  });
  await page.goto('/inspections');
  await button(page, 'New inspection').click();
  await page.getByLabel('Car', { exact: true }).fill('White Model Y');
  await button(page, 'Save details').click();
  await button(page, 'Start checking').click();
}

test('acceptance check 8: Inspection PDF', async ({ page }, testInfo) => {
  await startChecking(page);
  await button(item(page, 2), 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await item(page, 2).getByRole('radio', { name: 'Fail' }).click();
  await item(page, 6).getByRole('radio', { name: 'Fail' }).click();
  await choosePhoto(page, 2, Buffer.from('not a picture'));
  await expect(page.getByText('could not be read as a picture')).toBeVisible();
  await choosePhoto(page, 2, createCanvas(4000, 3000).toBuffer('image/jpeg'));
  await expect(button(page, 'Photo of item 2')).toBeAttached();

  await button(page, 'Back').click();
  await expect(page).toHaveURL(/inspections\/[\w-]+$/);
  await page.reload();
  const pdf = testInfo.outputPath('report.pdf');
  await exportPdf(page, pdf);

  const texts = checklist.flatMap(({ items }) => items.map(({ text }) => text));
  const failed = [texts[1], texts[5]];
  const [summary, list] = run('pdftotext', '-layout', pdf, '-')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .split('All 136 items');
  expect(run('pdfinfo', pdf)).toMatch(/Page size:.*\(A4\)/);
  expect(texts.filter(text => list.includes(text))).toHaveLength(136);
  expect(list.match(/Not checked/g)).toHaveLength(134);
  expect(summary).toContain('2 failed items');
  expect(summary).toContain(NOTE);
  expect(texts.filter(text => summary.includes(text))).toEqual(failed);
  expect(redLinesOf(pdf).filter(line => texts.includes(line))).toEqual([
    ...failed,
    ...failed,
  ]);
  expect(run('pdfimages', '-list', pdf)).toMatch(/image +1280 +960/);
});

test('the second tap of a double tap does not land on the next screen', async ({
  page,
}) => {
  await startChecking(page);
  const { x, y, width, height } = await button(page, 'Back').boundingBox();
  await button(page, 'Back').hover();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 40 });

  await button(page, 'Start checking').click();
  for (let section = 1; section < 13; section++) {
    await expect(page.getByText(`Section ${section} of 13`)).toBeVisible();
    await button(page, /^Next: /).dblclick({ delay: 40 });
  }
  await button(page, 'Review and export').click();
  await expect(page.getByText('0 of 136 checked').last()).toBeVisible();
});

test('a failed item’s row leads to the item, and its long note starts on the first page', async ({
  page,
}, testInfo) => {
  await startChecking(page);
  await item(page, 8).getByRole('radio', { name: 'Fail' }).click();
  await button(item(page, 8), 'Add note').click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('A scuff\n'.repeat(120));
  await button(page, 'Back').click();
  const pdf = testInfo.outputPath('report.pdf');
  await exportPdf(page, pdf);
  expect(
    run('pdftotext', '-l', '1', pdf, '-').match(/A scu/g).length,
  ).toBeGreaterThan(30);

  await page.bringToFront();
  await button(page, /^8\. /).click();
  await expect(item(page, 8)).toBeInViewport();
});

test('acceptance check 9: Offline', async ({ page, context }) => {
  await page.goto('/toolkit');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Handbook' }).click();
  await page.getByLabel('Search the handbook').fill('tire');
  await expect(page.getByText(/^\d+ guides found$/)).toBeVisible();
  await page.getByText('Rotating the tires').click();
  await expect(page.getByText('every 6,250 miles')).toBeVisible();
});
