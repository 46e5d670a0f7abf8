const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { writeDrive } = require('../../frontend/mobile/test/clipDrive');

/** The bytes of an H.264 test picture with a running counter. */
function filmClip(
  seconds,
  { picture = 'size=160x120:rate=12', flags = [] } = {},
) {
  const file = path.join(writeDrive({ 'clip.mp4': '' }), 'clip.mp4');
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-y', '-f', 'lavfi'],
    ...['-i', `testsrc=duration=${seconds}:${picture}`],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '36'],
    ...['-pix_fmt', 'yuv420p', ...flags, file],
  ]);
  return fs.readFileSync(file);
}

async function chooseFolder(page, folder) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (another )?folder$/ }).click(),
  ]);
  await chooser.setFiles(folder);
}

module.exports = { chooseFolder, filmClip };
