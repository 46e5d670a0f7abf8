import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { AppRegistry } from 'react-native';
import bold from '@/assets/fonts/Inter-Bold.ttf';
import medium from '@/assets/fonts/Inter-Medium.ttf';
import regular from '@/assets/fonts/Inter-Regular.ttf';
import semiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import angular from '@/assets/fonts/Oxanium-SemiBold.ttf';
import { startLog } from '@/services/log/logService';
import app from '../app.json';

// The first screen comes before the copy for offline use.
const OFFLINE_COPY_DELAY_MS = 1000;

const FONTS = {
  MaterialDesignIcons: icons,
  'Inter-Regular': regular,
  'Inter-Medium': medium,
  'Inter-SemiBold': semiBold,
  'Inter-Bold': bold,
  'Oxanium-SemiBold': angular,
};

async function loadFont([family, url]) {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

async function start() {
  // Skia binds to CanvasKit when it is first imported, so the app loads second.
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKit }),
    ...Object.entries(FONTS).map(loadFont),
  ]);
  const { default: App } = await import('../App');
  AppRegistry.registerComponent(app.name, () => App);
  AppRegistry.runApplication(app.name, {
    rootTag: document.getElementById('root'),
  });
  import('./background');
  setTimeout(
    () => navigator.serviceWorker.register('/sw.js'),
    OFFLINE_COPY_DELAY_MS,
  );
}

startLog();
start();
