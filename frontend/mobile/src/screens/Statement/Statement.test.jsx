import { act } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import { saveSettings } from '@/services/settings/settingsService';
import { givenOwner, givenPaidPlan } from '@test/fixtures';
import { add, fill, press } from '@test/formSteps';
import { openApp, seeLabel, seeText } from '@test/openApp';

const NOON_MS = new Date(2026, 9, 15, 12).getTime();

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOON_MS);
  await givenOwner();
});

test('acceptance check 6: Statement', async () => {
  await openApp('trips');
  await add('trip', { 'Distance (km)': '1,000' });
  await seeLabel(/^1,000\.0 km/);
  await press('Charging');
  await add('session', { 'Energy (kWh)': '150', Cost: '30' });
  await press('Statement');
  await press('Set up comparison');
  await fill({
    'Gasoline price (USD/L)': '1,80',
    'Fuel economy (L/100 km)': '7',
    'Price premium (USD)': '4 800',
  });
  await press('Save comparison');

  await seeLabel('Gasoline cost, $126.00');
  await seeLabel('Savings with Juniper, $96.00');
  await seeText(/Upgrade to see when your savings repay/);
  await press('Previous month');
  await seeText('Earlier months are kept');

  await act(givenPaidPlan);
  await seeText('50 months (4.2 years)');
});

test('sees "No payback" without savings, with inputs in gallons and mpg', async () => {
  await givenPaidPlan();
  await saveSettings({
    units: { distance: 'mi', temperature: 'F', pressure: 'psi' },
  });
  await openApp('statement');
  await press('Set up comparison');
  await fill({
    'Gasoline price (USD/gal)': '$3.499',
    'Fuel economy (mpg)': '30',
    'Price premium (USD)': '5000',
  });
  await press('Save comparison');
  await seeText('No payback');
  await seeText('30 mpg at $3.499 a gallon');
});

test('says how much is unpriced, also before a comparison is set up', async () => {
  await openApp('charging');
  await add('session', { 'Energy (kWh)': '5' });
  await press('Statement');
  await seeText('Unpriced: 5.0 kWh.');
});
