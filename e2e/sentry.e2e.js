const {
  manyEvents,
  removeDrives,
  segmentFiles,
  SIX_CAMERAS,
  writeDrive,
} = require('../frontend/mobile/test/clipDrive');
const { chooseFolder, filmClip } = require('./support/clips');
const { button } = require('./support/owner');
const { expect, test } = require('./support/test');

const EVENT = 'TeslaCam/SentryClips/2025-03-08_18-42-10';
const FIRST = `${EVENT}/2025-03-08_18-40-00`;
const SECOND = `${EVENT}/2025-03-08_18-41-00`;

const ofVideos = (page, property) =>
  page
    .locator('video')
    .evaluateAll((videos, name) => videos.map(video => video[name]), property);

const untilAt = (page, positions) =>
  expect.poll(() => ofVideos(page, 'currentTime')).toEqual(positions);

/** Waits until `count` angles have played past `seconds` and are within 0.3 s of each other. */
const untilInStepPast = (page, seconds, count) =>
  page.waitForFunction(
    ([least, wanted]) => {
      const past = [...document.querySelectorAll('video')]
        .map(video => video.currentTime)
        .filter(time => time > least);
      return (
        past.length === wanted && Math.max(...past) - Math.min(...past) <= 0.3
      );
    },
    [seconds, count],
  );

test.afterAll(removeDrives);

test('plays real clips offline and in step, across segments and past bad files', async ({
  context,
  page,
}) => {
  const minute = filmClip(60);
  const drive = writeDrive({
    ...segmentFiles(FIRST, minute, SIX_CAMERAS),
    ...segmentFiles(SECOND, minute),
    [`${SECOND}-back.mp4`]: '',
    [`${SECOND}-left_repeater.mp4`]: filmClip(1, {
      flags: ['-movflags', 'faststart'],
    }),
    [`${SECOND}-left_pillar.mp4`]: minute.subarray(0, 50_000),
    [`${EVENT}/notes.txt`]: 'Grey van',
  });
  const seekBar = page.getByRole('slider', { name: 'Position' });
  const choice = name => page.getByRole('radio', { name, exact: true });
  await page.goto('/sentry');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await chooseFolder(page, drive);
  await button(page, /^Sentry event, 6:42\sPM/).click();
  await untilInStepPast(page, 0.5, 4);
  expect(await ofVideos(page, 'videoWidth')).toEqual([160, 160, 160, 160]);

  await test.step('pause and seek move all four', async () => {
    await button(page, 'Pause').click();
    await seekBar.fill('10');
    await untilAt(page, [10, 10, 10, 10]);
    await expect(page.getByText('0:10 of 2:00')).toBeVisible();
  });

  await test.step('a tap enlarges an angle', async () => {
    const widthOf = async name =>
      (await button(page, name).boundingBox()).width;
    await button(page, 'Rear camera').click();
    await expect.poll(() => widthOf('Rear camera')).toBe(390);
    expect(await widthOf('Front camera')).toBeCloseTo(130, 0);
  });

  await test.step('an angle that gets ahead waits for the rest', async () => {
    await page
      .locator('video')
      .first()
      .evaluate(video => (video.currentTime = 11));
    await button(page, 'Play').click();
    await untilInStepPast(page, 11.5, 4);
    await button(page, 'Pause').click();
  });

  await test.step('the next segment follows at the same speed', async () => {
    await choice('0.5×').click();
    await seekBar.fill('59.7');
    await button(page, 'Play').click();
    await expect(button(page, 'Rear, Empty file')).toBeVisible();
    await untilInStepPast(page, 1.2, 2);
    await expect(button(page, 'Left, Ended early')).toBeVisible();
    expect(await ofVideos(page, 'playbackRate')).toEqual([0.5, 0.5, 0.5]);
  });

  await test.step('the pillar cameras swap in', async () => {
    await button(page, 'Pause').click();
    await choice('Pillar cameras').click();
    await expect(button(page, 'Left pillar, Damaged file')).toBeVisible();
    await expect(button(page, 'Right pillar, Not recorded')).toBeVisible();
    await seekBar.fill('30');
    await untilAt(page, [30, 30, 30, 30]);
  });
});

test('lists 5,000 clips, drawing the screen as it reads them', async ({
  page,
}) => {
  await page.goto('/sentry');
  const progressShown = await page.evaluateHandle(() => {
    const shown = new Set();
    new MutationObserver(() =>
      document.body.textContent
        .match(/[\d,]+ files read/g)
        ?.forEach(text => shown.add(text)),
    ).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return shown;
  });
  await chooseFolder(page, writeDrive(manyEvents(125, '')));

  await expect(page.getByText('125 events · 5,000 clips')).toBeVisible({
    timeout: 60_000,
  });
  expect(await progressShown.evaluate(shown => shown.size)).toBeGreaterThan(1);
  const rows = button(page, /^Car jolted/);
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByText('Wed, Jan 1, 2025')).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
});
