const { execFileSync } = require('node:child_process');

const executablePath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

module.exports = {
  launchOptions: { executablePath, args: ['--disable-quic'] },
};
