import { screen } from '@testing-library/react-native';
import { guideById } from '@/models/handbook/guides';
import { setConnected } from '@test/natives/@react-native-community/netinfo';
import { button, openApp } from '@test/openApp';

test('acceptance check 9: Offline', async () => {
  setConnected(false);
  const user = await openApp('toolkit');
  await user.press(await screen.findByText('Handbook'));
  await user.paste(await screen.findByLabelText('Search the handbook'), 'tire');

  expect(await screen.findByText(/^\d+ guides found$/)).toBeVisible();
  await user.press(screen.getByText('Rotating the tires'));
  expect(await screen.findByText(/every 6,250 miles/)).toBeVisible();
  expect(screen.getByText(/Model 3.*follow the manual/)).toBeVisible();
});

test('leads from a fruitless search to a section, a guide and a related one', async () => {
  const user = await openApp('handbook');
  await user.paste(await screen.findByLabelText('Search the handbook'), 'zzqq');
  await user.press(await button('Browse the sections'));
  await user.press(await screen.findByText('Emergencies'));
  await user.press(await screen.findByText('After a crash'));
  await user.press(await screen.findByText('Saving dashcam footage'));
  expect(await screen.findByText(/Sound the horn/)).toBeVisible();
});

test('offers its index for a link to no guide', async () => {
  const user = await openApp('handbook/no-such-guide');
  await user.press(await button('Open the handbook'));
  expect(await screen.findByText('Warning lamps')).toBeVisible();
});

test('the jump-start guide links to opening a dead car’s hood at that step, as well as at its end', async () => {
  await openApp('handbook/jump-starting');
  expect(
    await screen.findAllByText(guideById('hood-without-power').title),
  ).toHaveLength(2);
});
