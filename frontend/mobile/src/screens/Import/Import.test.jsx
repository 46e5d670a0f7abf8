import { screen } from '@testing-library/react-native';
import { loadOwnVehicles } from '@/services/garage/garageService';
import { givenOwner, VIN } from '@test/fixtures';
import { billsTable, teslaFiTable, tessieSet } from '@test/imports/exportFiles';
import { firstCarsReport, offerFiles } from '@test/imports/importing';
import { sampleReadings } from '@test/imports/sampleHour';
import {
  button,
  openApp,
  radio,
  seeLabel,
  seeText,
  untilGone,
} from '@test/openApp';

test('from Welcome, an owner answers what the files lack, imports them and undoes it', async () => {
  const log = teslaFiTable(sampleReadings(), {
    writeTime: ms => `05/04/2025 ${new Date(ms).toISOString().slice(11, 16)}`,
  });
  log[3][1] = 'noon';
  const fee = {
    at: '2025-04-20T09:00:00+02:00',
    vin: VIN,
    site: 'Ulm',
    quantity: '20 kwh',
    total: '80.00',
  };
  offerFiles({ 'log.csv': log, 'bills.csv': billsTable([fee]) });
  const user = await openApp();
  await user.press(await button('Import history'));
  await user.press(await button('Choose files'));

  await seeLabel('Readings, 59');
  await seeLabel('Goes to, A new car');
  await seeText('log.csv, line 4: Date “noon” is not a date and time.');
  await user.press(await button('Import'));
  await seeText('Choose how the dates are written first.');

  await user.press(await radio('5 Apr 2025'));
  await seeLabel('Dates, 5 Apr 2025 to 20 Apr 2025');
  await user.press(await button(/^Time zone/));
  await user.paste(await screen.findByLabelText('City or country'), 'bergen');
  await user.press(await button(/^Europe\/Oslo/));
  await user.press(await button(/^Currency of/));
  await user.paste(await screen.findByLabelText('Code or country'), 'nok');
  await user.press(await button(/^NOK/));
  await user.press(await button('Import'));

  await seeText('History imported');
  const { snapshots, chargeSessions } = await firstCarsReport();
  expect(snapshots[0].takenAt).toBe('2025-04-05T09:50:00.000Z');
  expect(chargeSessions[1]).toMatchObject({ cost: 80, currency: 'NOK' });

  await user.press(await button('Undo this import'));
  await user.press(await button('Undo'));
  await untilGone(() => screen.queryByText(/^Last import/));
  expect(await loadOwnVehicles()).toEqual([]);
});

test('a CSV given to Restore opens here, with no question that it answers itself, and half a set is held back', async () => {
  await givenOwner();
  offerFiles({
    'driving_states.csv': tessieSet(sampleReadings())['driving_states.csv'],
  });
  const user = await openApp('backup');

  await user.press(await button('Restore a backup'));

  await seeLabel('From, Tessie');
  await seeText(/Choose all the files of the set together/);
  expect(await radio('Juniper')).toBeChecked();
  expect(screen.queryByText(/^(Time zone|Currency) of/)).toBeNull();
  await user.press(await button('Import'));
  await seeText('Start over, and choose the whole set.');
});
