import { act } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import { saveSettings } from '@/services/settings/settingsService';
import { restoreFrom, takeBackup } from '@test/backups';
import { givenOwner } from '@test/fixtures';
import { add, fill, press } from '@test/formSteps';
import { openApp, seeLabel, seeText } from '@test/openApp';

const NOON_MS = new Date(2026, 9, 15, 12).getTime();

beforeEach(() => {
  jest.spyOn(clock, 'now').mockReturnValue(NOON_MS);
});

test('adds, filters, edits and deletes expenses, with a subtotal for each currency', async () => {
  await givenOwner();
  await openApp('expenses');
  await add(
    'expense',
    {
      Amount: ' 1 234,50 ',
      'Note (optional)': "Bob's; DROP TABLE",
      Date: new Date(2026, 8, 30),
    },
    'Service',
  );
  await add('expense', { Amount: '€20', Currency: 'eur' }, 'Parking');
  await seeLabel('All time, €20.00 + $1,234.50');
  await seeLabel('This month, €20.00');

  await press('Service');
  await seeLabel('All time, $1,234.50');
  await press("Service, $1,234.50, 30 Sept 2026, Bob's; DROP TABLE");
  await fill({ Amount: '$12' });
  await press('Save expense');
  await press(/^Service, \$12\.00, 30 Sept 2026/);
  await press('Delete expense');
  await press('Delete');
  await seeText('Nothing under Service');

  await add('expense', { Amount: '9' });
  await seeText('$9.00 is listed under Other, on 15 Oct 2026.');
});

test('keeps expenses with no car, also in a backup, and gives them to the first car', async () => {
  await saveSettings({ withoutCar: true, currency: 'USD' });
  await openApp('expenses');
  await add('expense', { Amount: '200' }, 'Insurance');
  await press(/^Insurance, \$200\.00/);
  await fill({ Amount: '250' });
  await press('Save expense');
  await seeLabel('All time, $250.00');

  await act(async () => {
    await restoreFrom(await takeBackup());
    await givenOwner();
  });
  await seeText('Juniper');
  await seeLabel('All time, $250.00');
  await seeLabel(/^Insurance, \$250\.00/);
});
