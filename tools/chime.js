// Writes the speed warning's sound: two bell notes, a fourth apart. Needs ffmpeg.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const FILE = path.join(
  __dirname,
  '../frontend/mobile/src/assets/sounds/chime.wav',
);
const SECONDS = 1;

function bell(hertz, fromS) {
  const t = `max(0,t-${fromS})`;
  const tone = `sin(2*PI*${hertz}*${t})+0.25*sin(4*PI*${hertz}*${t})`;
  return `0.55*(${tone})*(1-exp(-400*${t}))*exp(-7*${t})`;
}

execFileSync('ffmpeg', [
  ...['-y', '-loglevel', 'error', '-f', 'lavfi'],
  ...[
    '-i',
    `aevalsrc='${bell(1175, 0)}+${bell(880, 0.16)}':s=16000:d=${SECONDS}`,
  ],
  ...['-bitexact', FILE],
]);
