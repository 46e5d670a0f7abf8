import { mdiCarLightHigh, mdiCoolantTemperature } from '@mdi/js';
import { GlobalFonts } from '@napi-rs/canvas';
import { paintedCanvas, paintIcon } from '@test/lampPictures';
import { withoutCaptions } from './captions';
import { locateLamp } from './locateLamp';
import { symbolIn } from './modelInput';

const SIDE = 200;

GlobalFonts.registerFromPath(
  require.resolve('../../assets/fonts/Inter-SemiBold.ttf'),
  'Caption',
);

/** `lines` maps a baseline to its words. */
const captioned = (icon, lines) =>
  paintedCanvas(SIDE, SIDE, context => {
    paintIcon(context, icon, { ink: 'black', ground: 'white', size: 110 });
    context.fillStyle = 'black';
    context.font = '16px Caption';
    context.textAlign = 'center';
    for (const [baseline, words] of Object.entries(lines)) {
      context.fillText(words, SIDE / 2, Number(baseline));
    }
  })
    .getContext('2d')
    .getImageData(0, 0, SIDE, SIDE);

test.each([
  ['under it', { 162: 'HIGH BEAM' }],
  ['over it', { 45: 'High beam headlights' }],
  ['in two lines', { 162: 'High beam headlights', 184: 'are switched on' }],
])('the model sees the same symbol with words %s', (_, lines) => {
  expect(symbolIn(captioned(mdiCarLightHigh, lines)).input).toEqual(
    symbolIn(captioned(mdiCarLightHigh, {})).input,
  );
});

test.each([
  ['a lamp’s own word', mdiCarLightHigh, { 162: 'OFF' }],
  ['a wave under a thermometer', mdiCoolantTemperature, {}],
])('%s is no caption', (_, icon, lines) => {
  const picture = captioned(icon, lines);
  expect(withoutCaptions(picture, locateLamp(picture))).toBeNull();
});
