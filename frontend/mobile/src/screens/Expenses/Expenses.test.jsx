import { givenOwner } from '@test/fixtures';
import { add, fill, press } from '@test/formSteps';
import { openApp, seeLabel, seeText } from '@test/openApp';
import { clock } from '@/device/clock';

const NOON_MS = new Date(2026, 9, 15, 12).getTime();

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOON_MS);
  await givenOwner();
});

test('adds, filters, edits and deletes expenses, with a subtotal for each currency', async () => {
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
  await press("Service, $1,234.50, 30 Sep 2026, Bob's; DROP TABLE");
  await fill({ Amount: '$12' });
  await press('Save expense');
  await press(/^Service, \$12\.00, 30 Sep 2026/);
  await press('Delete expense');
  await press('Delete');
  await seeText('Nothing under Service');
});
