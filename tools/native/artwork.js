// Writes the icons, the launch picture and the native colours, from one mark and the app's palette.
import fs from 'node:fs';
import path from 'node:path';
import { createCanvas, Path2D } from '@napi-rs/canvas';
import { PNG } from 'pngjs';
import { brand, darkColors, lightColors } from '@/config/palette';

const APP = path.join(__dirname, '../../frontend/mobile');

// A moon that holds a bolt: the car charges and sleeps. It fills a square of this side.
const SIDE = 48;
const MARK =
  'M19.5,2.6A22,22 0 1 0 45.4,28.5A18.6,18.6 0 0 1 19.5,2.6Z' +
  'M35,2.5L23.5,18H30.5L28.5,29L40.5,13H33.3Z';

// The share of an icon's side that the mark takes. Android's launcher crops a third away.
const ICON_SHARE = 0.6;
const ADAPTIVE_SHARE = (ICON_SHARE * 2) / 3;

function write(file, content) {
  fs.mkdirSync(path.dirname(path.join(APP, file)), { recursive: true });
  fs.writeFileSync(path.join(APP, file), content);
}

function frameFor(share) {
  const side = Math.round(SIDE / share);
  return { side, margin: (side - SIDE) / 2 };
}

function iconCanvas(sidePx, cornerShare) {
  const { side, margin } = frameFor(ICON_SHARE);
  const canvas = createCanvas(sidePx, sidePx);
  const pen = canvas.getContext('2d');
  pen.scale(sidePx / side, sidePx / side);
  pen.fillStyle = brand.forest;
  pen.roundRect(0, 0, side, side, side * cornerShare);
  pen.fill();
  pen.translate(margin, margin);
  pen.fillStyle = brand.cream;
  pen.fill(new Path2D(MARK));
  return canvas;
}

// The App Store refuses an icon that has an alpha channel, and the canvas always writes one.
const opaquePng = canvas =>
  PNG.sync.write(PNG.sync.read(canvas.toBuffer('image/png')), { colorType: 2 });

function vectorDrawable(sizeDp, share, color) {
  const { side, margin } = frameFor(share);
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:fillColor="${color}" android:pathData="${MARK}" />
    </group>
</vector>
`;
}

function writeColorResources(folder, colors, roles) {
  const lines = roles.map(
    role => `    <color name="${role}">${colors[role]}</color>\n`,
  );
  write(
    `android/${folder}/colors.xml`,
    `<resources>\n${lines.join('')}</resources>\n`,
  );
}

function writeAndroid() {
  const themeRoles = ['background', 'primary'];
  write(
    'android/brand/drawable/ic_launcher_mark.xml',
    vectorDrawable(108, ADAPTIVE_SHARE, brand.cream),
  );
  write(
    'android/app/src/main/res/drawable/ic_notification.xml',
    vectorDrawable(24, 0.92, '#FFFFFF'),
  );
  writeColorResources('brand/values', brand, ['forest']);
  writeColorResources('app/src/main/res/values', lightColors, themeRoles);
  writeColorResources('app/src/main/res/values-night', darkColors, themeRoles);
  writeColorResources('wear/src/main/res/values', darkColors, [
    'primary',
    'onSurface',
    'onSurfaceVariant',
    'warning',
  ]);
}

const writeContents = (folder, contents) =>
  write(
    `ios/${folder}/Contents.json`,
    `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`,
  );

function colorAsset(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(byte => `0x${byte}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

function writePicture(folder, png, traits) {
  const filename = 'picture.png';
  write(`ios/${folder}/${filename}`, png);
  writeContents(folder, {
    images: [{ filename, idiom: 'universal', ...traits }],
  });
}

function writeIos() {
  const icon = opaquePng(iconCanvas(1024, 0));
  for (const [target, platform] of [
    ['EvTelemetry', 'ios'],
    ['Watch', 'watchos'],
  ]) {
    writeContents(`${target}/Images.xcassets`);
    writePicture(`${target}/Images.xcassets/AppIcon.appiconset`, icon, {
      platform,
      size: '1024x1024',
    });
  }
  writePicture(
    'EvTelemetry/Images.xcassets/LaunchMark.imageset',
    iconCanvas(336, 0.5).toBuffer('image/png'),
    { scale: '3x' },
  );

  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  writeContents('Shared/Palette.xcassets');
  for (const role of [
    'background',
    'hero',
    'onHero',
    'onHeroVariant',
    'accent',
  ]) {
    writeContents(`Shared/Palette.xcassets/palette-${role}.colorset`, {
      colors: [
        colorAsset(lightColors[role]),
        { ...colorAsset(darkColors[role]), appearances },
      ],
    });
  }
}

function writeFavicon() {
  const { side, margin } = frameFor(0.75);
  write(
    'web/public/favicon.svg',
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">
  <rect width="${side}" height="${side}" rx="14" fill="${brand.forest}" />
  <path transform="translate(${margin} ${margin})" fill="${brand.cream}" d="${MARK}" />
</svg>
`,
  );
}

writeAndroid();
writeIos();
writeFavicon();
