import { screen, waitFor, within } from '@testing-library/react-native';
import { pdfPrinter } from 'react-native-html-to-pdf';
import { permissions } from 'react-native-permissions';
import { shareSheet } from 'react-native-share';
import { photoStore } from '@/device/photoStore';
import { enterDemo, leaveDemo } from '@/services/demo/demoService';
import { startInspection } from '@/services/inspection/inspectionService';
import { givenOwner } from '@test/fixtures';
import { button, openApp } from '@test/openApp';
import { sqliteDisk } from '@test/sqliteModule';

const item = async itemNo =>
  within(await screen.findByLabelText(`Item ${itemNo}`));

async function mark(user, itemNo, name) {
  const card = await item(itemNo);
  await user.press(card.getByRole('radio', { name }));
  await card.findByRole('radio', { name, checked: true });
}

async function openNewReport(page = '') {
  const path = `inspections/${await startInspection({ carName: 'Model Y' })}`;
  return { path, user: await openApp(path + page) };
}

test('acceptance check 8: Inspection PDF', async () => {
  const { user } = await openNewReport();
  await user.press(await button('Start checking'));
  await mark(user, 1, 'Pass');
  await mark(user, 2, 'Fail');
  await mark(user, 5, 'Fail');
  await user.press(screen.getByLabelText('Back'));
  expect(await screen.findByText('2 failed items')).toBeVisible();
  await user.press(await button('Export PDF'));
  await waitFor(() => expect(shareSheet.opened).toHaveLength(1));

  const [{ html, ...page }] = pdfPrinter.jobs;
  const [summary, list] = html.split('All 136 items');
  expect(page).toMatchObject({ width: 595, height: 842 });
  expect(summary.match(/<tr class="fail">/g)).toHaveLength(2);
  expect(list.match(/<tr class=/g)).toHaveLength(136);
  expect(list.match(/<tr class="fail">/g)).toHaveLength(2);
  expect(list.match(/Not checked/g)).toHaveLength(133);
});

test('resumes after a restart with its marks, note and photo', async () => {
  const { user, path } = await openNewReport('/sections/papers');
  const card = await item(2);
  await user.press(card.getByText('Add note'));
  await user.type(card.getByLabelText('Note'), 'Torn');
  await user.press(card.getByText('Add photo'));
  await user.press(await button('Take photo'));
  await card.findByLabelText('Photo of item 2');
  await user.press(await button('Pass the 7 unchecked'));
  await screen.findByText('7 of 8 checked');
  await mark(user, 2, 'Pass');
  await screen.findByText('8 of 8 checked');
  screen.unmount();

  await openApp(path);
  await user.press(await button('Continue checking'));
  expect(await screen.findByText(/Section 2 of 13/)).toBeVisible();
  await user.press(screen.getByLabelText('Back'));
  await user.press(await screen.findByText('Papers and identity'));
  expect(await screen.findByLabelText('Photo of item 2')).toBeVisible();
  expect(screen.getByDisplayValue('Torn')).toBeVisible();
});

test('enlarges a photo, and asks before deleting it', async () => {
  const { user } = await openNewReport('/sections/charging');
  const card = await item(118);
  await user.press(card.getByText('Add photo'));
  await user.press(await button('Take photo'));
  await user.press(await button('Photo of item 118'));
  await user.press(await button('Close the photo'));

  await user.press(card.getByText('Change photo'));
  await user.press(await button('Delete photo'));
  expect(await screen.findByText('Delete this photo?')).toBeOnTheScreen();
  expect(await photoStore.list()).toHaveLength(1);
  await user.press(await button('Delete'));
  expect(await card.findByText('Add photo')).toBeVisible();
});

test('takes a mark back on a second tap', async () => {
  const { user } = await openNewReport('/sections/charging');
  await mark(user, 118, 'N/A');
  await user.press((await item(118)).getByText('N/A'));
  expect(await screen.findByText('0 of 6 checked')).toBeVisible();
});

test('shows a failed save and keeps the note for another try', async () => {
  const { user } = await openNewReport('/sections/drive');
  await mark(user, 131, 'Fail');
  sqliteDisk.beforeStatement = sql => {
    if (sql.startsWith('INSERT')) {
      throw new Error('database or disk is full');
    }
  };
  const card = await item(131);
  await user.press(card.getByText('Add note'));
  await user.paste(card.getByLabelText('Note'), 'Rolls back');
  expect(await card.findByText(/storage is full/)).toBeVisible();

  sqliteDisk.beforeStatement = null;
  await user.press(card.getByText('Try again'));
  await user.press(await button('Review and export'));
  expect(await screen.findByText('Rolls back')).toBeVisible();
});

test('points to settings when the camera is denied', async () => {
  permissions.status.camera = 'blocked';
  const { user } = await openNewReport('/sections/charging');
  await user.press((await item(118)).getByText('Add photo'));
  await user.press(await button('Take photo'));
  await user.press(await button('Open settings'));
  expect(permissions.settingsOpened).toBe(1);
});

test('starts from the owner’s car, and can be renamed and deleted', async () => {
  await givenOwner();
  const user = await openApp('inspections');
  await user.press(await button('New inspection'));
  await user.press(await button('Save details'));
  expect(await screen.findByText(/VIN ending 482913/)).toBeVisible();

  await user.press(await button('Edit car details'));
  await user.paste(await screen.findByDisplayValue('2024 Model Y'), 'Ours');
  await user.press(await button('Save details'));
  expect(await screen.findByText('Ours')).toBeVisible();

  await user.press(await button('Delete inspection'));
  await user.press(await button('Delete'));
  expect(await screen.findByText('No inspections yet')).toBeVisible();
});

test('made during the demo names no demo car, and is kept after it', async () => {
  await enterDemo();
  const user = await openApp('inspections/new');
  await user.press(await button('Save details'));
  expect(await screen.findByText(/^Name the car/)).toBeVisible();
  await user.paste(screen.getByLabelText('Car'), 'Red Model 3');
  await user.press(await button('Save details'));
  await button('Start checking');
  screen.unmount();

  await leaveDemo();
  await openApp('inspections');
  expect(await screen.findByText('Red Model 3')).toBeVisible();
});
