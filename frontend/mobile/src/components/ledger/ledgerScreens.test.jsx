import { screen } from '@testing-library/react-native';
import { enterDemo } from '@/services/demo/demoService';
import { saveSettings } from '@/services/settings/settingsService';
import { openApp, seeText } from '@test/openApp';

const LISTS = [
  ['trips', /Wh\//],
  ['charging', /^Total · /],
  ['expenses', /^Insurance, /],
  ['statement', /^Monthly average/],
];

test('the demo fills every screen and offers nothing to add', async () => {
  await enterDemo();
  for (const [path, figure] of LISTS) {
    await openApp(path);
    expect(await screen.findAllByLabelText(figure)).not.toEqual([]);
    expect(screen.queryByLabelText(/^Add /)).toBeNull();
    screen.unmount();
  }
});

test.each(['trips', 'charging', 'statement'])(
  '%s asks for a car when there is none',
  async path => {
    await saveSettings({ withoutCar: true });
    await openApp(path);
    await seeText('No car yet');
  },
);
