const { button, tryDemo } = require('./support/owner');
const { expect, test } = require('./support/test');

test.use({ hasTouch: true });

const chart = (page, title) =>
  page.getByRole('img', { name: new RegExp(`^${title} chart`) });

/** Drags a finger from the middle of `target`. Playwright's own touchscreen can only tap. */
async function swipe(page, target, { right = 0, down = 0 }) {
  const { x, y, width, height } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...shares) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: shares.map(share => ({
        x: x + width / 2 + share * right,
        y: y + height / 2 + share * down,
      })),
    });
  await touch('touchStart', 0);
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
    await touch('touchMove', share);
  }
  await touch('touchEnd');
}

test('the demo’s history can be scrubbed, scrolled and followed to its sources', async ({
  page,
}) => {
  await tryDemo(page);
  await page
    .getByRole('button', { name: /^Parked drain, 0\.\d% a day/ })
    .click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await button(page, 'Previous week').waitFor();
  const charge = chart(page, 'Charge');
  const readout = page.getByTestId('chart-readout').first();
  const latest = await readout.textContent();
  const topOfChart = async () => (await charge.boundingBox()).y;

  await test.step('a mouse reads the chart while it hovers', async () => {
    await charge.hover({ position: { x: 60, y: 50 } });
    await charge.hover({ position: { x: 80, y: 50 } });
    await expect(readout).not.toHaveText(latest);
    await page.mouse.move(0, 0);
    await expect(readout).toHaveText(latest);
  });

  await test.step('a sideways drag scrubs, and an upward one scrolls', async () => {
    const top = await topOfChart();
    await swipe(page, charge, { right: -80 });
    await expect(readout).not.toHaveText(latest);
    expect(await topOfChart()).toBe(top);

    await swipe(page, charge, { down: -120 });
    await expect.poll(topOfChart).toBeLessThan(top - 50);
  });

  await test.step('the days are listed, and can be stepped through', async () => {
    await expect(page.getByText('Parked at Home').first()).toBeVisible();
    await page.getByRole('radio', { name: 'Day', exact: true }).click();
    await button(page, 'Previous day').click();
    await expect(
      page.getByRole('heading', { name: 'Yesterday', level: 2 }),
    ).toBeVisible();
    await page.getByRole('radio', { name: '7 days' }).click();
    await expect(button(page, 'Next week')).toBeDisabled();
  });

  await test.step('a longer period covers more', async () => {
    const week = await charge.getAttribute('aria-label');
    await page.getByRole('radio', { name: 'All' }).click();
    await expect(page.getByText('Parked drain, 30 days')).toBeVisible();
    await expect(charge).not.toHaveAttribute('aria-label', week);
  });

  await test.step('battery health has its margin and its trend', async () => {
    await page.getByText('Range at 100% over the long term').click();
    await expect(page.getByText(/^Give or take \d mi/)).toBeVisible();
    await expect(chart(page, 'Range at 100% over time')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('the snapshot list loads further pages', async () => {
    await page.getByRole('button', { name: /Snapshots/ }).click();
    const rows = page.getByRole('button', { name: /^\d+:\d\d\s[AP]M, / });
    const seen = new Set();
    await rows.first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 900);
      (await rows.allTextContents()).forEach(row => seen.add(row));
      expect(seen.size).toBeGreaterThan(50);
    }).toPass({ intervals: [100] });
  });
});
