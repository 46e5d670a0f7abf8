import { cachePath, writeFile } from '@/device/files';
import { filesIn, inApp, read } from './projectFiles';
import { unsafeCapturesIn } from './worklets';

test('a plain function or an unknown global in a worklet is found', async () => {
  const file = cachePath('sample.js');
  await writeFile(
    file,
    `import dayjs from 'dayjs';
     import { formatAge, HOUR_MS } from '@/utils/time';
     const plain = () => 1;
     const table = { plain };
     function sound(x) { 'worklet'; return Math.min(x, HOUR_MS); }
     useDerivedValue(() => [sound(1), plain(), table.plain(), formatAge(), dayjs(), alert()]);`,
    'utf8',
  );
  expect(unsafeCapturesIn(file)).toEqual([
    'plain',
    'table',
    'formatAge',
    'dayjs',
    'alert',
  ]);
});

test.each(
  [...filesIn('src', '.js'), ...filesIn('src', '.jsx')].filter(file =>
    /'worklet'|react-native-reanimated/.test(read(file)),
  ),
)('the worklets of %s can run on another thread', file => {
  expect(unsafeCapturesIn(inApp(file))).toEqual([]);
});
