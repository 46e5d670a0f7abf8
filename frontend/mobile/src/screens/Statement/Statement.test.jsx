import { act, screen } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import {
  loadComparison,
  saveComparison,
} from '@/services/ledger/statementService';
import { addTrip } from '@/services/ledger/tripService';
import { chooseUnit, saveSettings } from '@/services/settings/settingsService';
import { givenOwner, givenPaidPlan, ownerScope } from '@test/fixtures';
import { add, fill, fire, press } from '@test/formSteps';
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

const givenMonthOf1000Km = async () => {
  await saveComparison(
    { gasPricePerL: 1.8, compareLPer100km: 7, currency: 'USD' },
    ownerScope,
  );
  await addTrip(ownerScope, {
    startAtMs: NOON_MS - 1,
    endAtMs: NOON_MS,
    distanceKm: 1000,
  });
};

test('says how much is unpriced, claims no savings until it has a price, and then says "about"', async () => {
  await openApp('charging');
  await add('session', { 'Energy (kWh)': '50' });
  await press('Statement');
  await seeLabel('No price yet · 50.0 kWh, Unpriced');
  await act(givenMonthOf1000Km);
  await seeText(/savings cannot be worked out until 50.0 kWh/);
  expect(screen.queryByLabelText(/^Savings/)).toBeNull();

  await press('Enter your usual price');
  await fill({ 'Price per kWh': '0,40' });
  await press('Save price');
  await seeLabel('At your usual $0.40 · 50.0 kWh, About $20.00');
  await seeLabel('Savings with Juniper, About $106.00');
  expect(screen.queryByLabelText('Enter your usual price')).toBeNull();
});

test('keeps the fields of a comparison that were not touched after a switch to miles', async () => {
  await givenMonthOf1000Km();
  await chooseUnit('distance', 'mi');
  await openApp('statement');
  await fire(await screen.findByText('Gasoline comparison'), 'press');
  await fill({ 'Price premium (USD)': '100' });
  await press('Save comparison');
  await seeLabel('Gasoline cost, $126.00');
  expect(await loadComparison(ownerScope)).toEqual({
    gasPricePerL: 1.8,
    compareLPer100km: 7,
    premiumMinor: 10_000,
    currency: 'USD',
  });
});

test('opens at the month that Charging showed', async () => {
  await givenPaidPlan();
  await openApp('charging');
  await press('Previous month');
  await press('Statement');
  await seeLabel('Set up comparison');
  await seeText('September 2026');
});
